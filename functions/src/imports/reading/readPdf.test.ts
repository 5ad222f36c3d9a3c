import { expect, test } from "vitest";
import { createPdf, createTwoPagePdf, MAT_STEPS } from "../../../../test/support/handoutFiles";
import { proposeFromFile } from "../../../../test/support/proposeFromFile";
import { readHandout } from "./readHandout";

test("a 2-page PDF gives each exercise in the author's words", async () => {
  expect(await proposeFromFile("handout.pdf", await createTwoPagePdf())).toEqual([
    {
      type: "activity",
      title: "Settle on a mat",
      body: "A mat gives your dog a place to switch off.",
      steps: MAT_STEPS,
      successCriteria: "Lies down on the mat in 4 of 5 tries.",
    },
    {
      type: "activity",
      title: "Hand touch",
      body: "",
      steps: ["Hold out your palm.", "Mark the nose touch and feed."],
      successCriteria: "",
    },
  ]);
});

test("similar titles and identical steps on every page are not mistaken for a header", async () => {
  const pages = [1, 2].map((number) => [
    `! Exercise ${number}`,
    "1. Get your treats.",
    "2. Repeat five times.",
  ]);
  const steps = ["Get your treats.", "Repeat five times."];
  expect(await proposeFromFile("handout.pdf", await createPdf(pages))).toMatchObject([
    { title: "Exercise 1", steps },
    { title: "Exercise 2", steps },
  ]);
});

test("the header and footer of a single page are dropped", async () => {
  const pdf = await createPdf(
    [["# Sit", "", "1. Hold a treat at your dog's nose and lift it slowly.", "2. Feed."]],
    {
      header: "Good Dog Studio",
      footer: () => "© 2027 Good Dog Studio.",
    },
  );
  expect(await proposeFromFile("handout.pdf", pdf)).toMatchObject([{ title: "Sit", body: "" }]);
});

test("an indented list whose bullets are shapes becomes steps", async () => {
  const pdf = await createPdf([
    ["# Sit", "", "Use a quiet room.", "", "  Lift a treat.", "  Mark and feed."],
  ]);
  expect(await proposeFromFile("handout.pdf", pdf)).toMatchObject([
    { steps: ["Lift a treat.", "Mark and feed."] },
  ]);
});

test("a page without text is reported", async () => {
  const { textlessPageNumbers } = await readHandout(
    "handout.pdf",
    await createPdf([["Keep sessions short."], []]),
  );
  expect(textlessPageNumbers).toEqual([2]);
});
