import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { proposeFromFile } from "../../../../test/support/proposeFromFile";

const STEPS = ["Hold a treat at the nose.", "Lift it slowly.", "Mark and feed."];

function createHandout(formatMarker = (index) => `${index + 1}. `) {
  const list = STEPS.map((step, index) => `${formatMarker(index)}${step}`).join("\n");
  return `Sit\n\nA first skill.\n\n${list}\n\nSuccess criteria: Sits in 4 of 5 tries.\n\nDown\n\n${list}\n`;
}

const EXPECTED_PROPOSALS = [
  {
    type: "activity",
    title: "Sit",
    body: "A first skill.",
    steps: STEPS,
    successCriteria: "Sits in 4 of 5 tries.",
  },
  { type: "activity", title: "Down", body: "", steps: STEPS, successCriteria: "" },
];

function proposeFromLines(...lines) {
  return proposeFromFile("puppy_notes.txt", lines.join("\n"));
}

describe("the same handout, saved differently", () => {
  test.each([
    ["LF", createHandout()],
    ["a byte order mark", `\uFEFF${createHandout()}`],
    ["CRLF", createHandout().replaceAll("\n", "\r\n")],
    ["CR", createHandout().replaceAll("\n", "\r")],
    ["no blank lines", createHandout().replaceAll("\n\n", "\n")],
    ["double spacing", createHandout().replaceAll("\n", "\n\n")],
    ["trailing spaces", createHandout().replaceAll("\n", "  \n")],
    ["no-break spaces", createHandout().replaceAll(" ", "\u00A0")],
    ["Markdown headings", createHandout().replace(/^(Sit|Down)$/gm, "## $1")],
    ["underlined headings", createHandout().replace(/^(Sit|Down)$/gm, "$1\n=====")],
  ])("gives the same proposals with %s", async (_, text) => {
    expect(await proposeFromLines(text)).toEqual(EXPECTED_PROPOSALS);
  });

  test.each([
    "#) ",
    "# ",
    "(#) ",
    "#: ",
    "# - ",
    "#.",
    "#.\t",
    "  #. ",
    "Step #: ",
    "STEP # - ",
    "Step #\n",
    "1. ",
    "- ",
    "* ",
    "• ",
    "– ",
    "\uF0B7\t",
    "[ ] ",
  ])("gives the same proposals with the marker %j", async (marker) => {
    const text = createHandout((index) => marker.replace("#", String(index + 1)));
    expect(await proposeFromLines(text)).toEqual(EXPECTED_PROPOSALS);
  });

  test.each([
    [["a) ", "b) ", "c) "]],
    [["i. ", "ii. ", "iii. "]],
    [["Step one: ", "Step two: ", "Step three: "]],
  ])("gives the same proposals with the markers %j", async (markers) => {
    expect(await proposeFromLines(createHandout((index) => markers[index]))).toEqual(EXPECTED_PROPOSALS);
  });
});

describe("wrapped lines", () => {
  test.each([
    [
      "a hanging indent",
      "1. Put the mat down and wait.\n   Feed any look at it.",
      "Put the mat down and wait. Feed any look at it.",
    ],
    ["no indent", "1. Put the mat down and\nwait.", "Put the mat down and wait."],
    ["a compound word", "1. Feed a high-\nvalue treat.", "Feed a high-value treat."],
    ["a divided word", "1. Keep train-\ning short.", "Keep training short."],
    ["a decimal number", "1. Stand about\n1.5 meters away.", "Stand about 1.5 meters away."],
    [
      "a number that ends a sentence",
      "1. Hold still and count to\n   5. Then feed.",
      "Hold still and count to 5. Then feed.",
    ],
  ])("are joined across %s", async (_, item, expectedStep) => {
    const [proposal] = await proposeFromLines("Settle", "", item, "2. Release.");
    expect(proposal.steps).toEqual([expectedStep, "Release."]);
  });
});

test("a list continues across a page break, without the header and footer", async () => {
  const proposals = await proposeFromLines(
    "Good Dog Studio\n\nSit\n\n1. Lure.\n\nPage 1 of 2\n\fGood Dog Studio\n\n2. Feed.\n\nPage 2 of 2",
  );
  expect(proposals).toMatchObject([{ title: "Sit", body: "", steps: ["Lure.", "Feed."] }]);
});

test("sub-headings stay in their exercise, and only its own list becomes steps", async () => {
  const proposals = await proposeFromLines(
    "RECALL\n\nYou will need\n- A long line\n- Cheese\n\nSteps\n1. Call once.\n2. Feed.\n",
    "Success criteria\nComes on the first call.\n\nCommon mistakes\n1. Calling twice.\n2. Chasing.",
  );
  expect(proposals).toEqual([
    {
      type: "activity",
      title: "RECALL",
      body: "You will need\n\n• A long line\n• Cheese\n\nCommon mistakes\n\n• Calling twice.\n• Chasing.",
      steps: ["Call once.", "Feed."],
      successCriteria: "Comes on the first call.",
    },
  ]);
});

test("a nested list stays inside its step", async () => {
  const [proposal] = await proposeFromLines(
    "Stay",
    "1. Add time:",
    "   a) two seconds",
    "   b) five seconds",
    "2. Release.",
  );
  expect(proposal.steps).toEqual(["Add time:\n• two seconds\n• five seconds", "Release."]);
});

test("a step caption keeps the paragraph that describes it", async () => {
  const [proposal] = await proposeFromLines(
    "Crate\n\nStep 1: Open door\n\nToss a treat in.\n\nStep 2: Closed door\n\nFeed through it.",
  );
  expect(proposal.steps).toEqual(["Open door\nToss a treat in.", "Closed door\nFeed through it."]);
});

test("numbered exercise titles are not steps", async () => {
  const proposals = await proposeFromLines("1. Sit\n\n1. Lure.\n2. Feed.\n\n2. Down\n\n1. Lower.\n2. Mark.");
  expect(proposals).toMatchObject([
    { title: "Sit", steps: ["Lure.", "Feed."] },
    { title: "Down", steps: ["Lower.", "Mark."] },
  ]);
});

test.each([
  ["prose", "Baby gates\n\nPut a gate in the hall. Close it before guests arrive."],
  ["a list of things", "Worry\n\nSigns of worry include:\n- Yawning\n- Lip licking"],
])("no step is invented from %s", async (_, text) => {
  expect(await proposeFromLines(text)).toMatchObject([{ steps: [] }]);
});

test.each([
  ["an exclamation mark", "Leave it!\n\nA safety cue.", "Leave it!"],
  ["a colon", "Leave it:", "Leave it"],
  ["no capital", "leave it", "leave it"],
  ["a prefix", "Exercise 2: Leave it", "Exercise 2: Leave it"],
])("a title with %s starts a new exercise", async (_, heading, expectedTitle) => {
  const proposals = await proposeFromLines("Sit\n1. Lure.\n2. Feed.\n", heading, "1. Wait.\n2. Mark.");
  expect(proposals.map(({ title }) => title)).toEqual(["Sit", expectedTitle]);
});

test.each([
  ["a letterhead", "GOOD DOG STUDIO\nwww.gooddog.example\n\nSit"],
  ["a byline", "Sit\n\nBy Dana Whitfield"],
])("%s does not replace the title", async (_, heading) => {
  expect(await proposeFromLines(heading, "", "1. Lure.")).toMatchObject([{ title: "Sit" }]);
});

test("the last step keeps its further lines when earlier steps have them too", async () => {
  const [proposal] = await proposeFromLines("Muzzle\n\nStep 1\nShow it.\nFeed.\n\nStep 2\nHold it.\nWait.");
  expect(proposal.steps).toEqual(["Show it. Feed.", "Hold it. Wait."]);
});

test("a handout without headings is named after its file", async () => {
  expect(await proposeFromLines("1. Lure.", "2. Feed.")).toMatchObject([{ title: "Puppy notes" }]);
});

test("a list of more than 100 steps continues in a second part", async () => {
  const proposals = await proposeFromLines(
    "Long stay",
    ...Array.from({ length: 130 }, (_, index) => `${index + 1}. Sit.`),
  );
  expect(proposals.map(({ title, steps }) => [title, steps.length])).toEqual([
    ["Long stay", 100],
    ["Long stay (part 2)", 30],
  ]);
});

test("every word of a handout is in its proposals", async () => {
  const templates = [
    "",
    "W",
    "# W",
    "W:",
    "W is fine.",
    "w and",
    "1. W",
    "2. W.",
    "  - W",
    "Step 1: W",
    "Stage 1: W",
    "Steps",
    "Success criteria",
    "Success: W",
    "Tip: W",
  ];
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...templates), { maxLength: 25, size: "max" }),
    async (chosen) => {
      const text = ["Start.", ...chosen]
        .map((template, index) => template.replace(/\b[Ww]\b/, `$&ord${index}x`))
        .join("\n");
      const output = JSON.stringify(await proposeFromLines(text));
      expect((text.match(/ord\d+x/g) ?? []).filter((word) => !output.includes(word))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 1_000 });
});
