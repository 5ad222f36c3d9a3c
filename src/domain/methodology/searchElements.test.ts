import { expect, test } from "vitest";
import { buildElement } from "../../../dev/seed/records";
import { createElementSearch } from "./searchElements";

const cafe = buildElement({ title: "Café manners", steps: ["Bring the mat."] });
const settle = buildElement({ title: "Settle on a mat", steps: [] });
const searchElements = createElementSearch([cafe, settle, buildElement({ title: "Recall", steps: [] })]);

test("a match in the title comes before a match in the steps", () => {
  expect(searchElements("mat")).toEqual([settle, cafe]);
});

test("case, accents and word order are ignored", () => {
  expect(searchElements(" MANNERS  cafe")).toEqual([cafe]);
});
