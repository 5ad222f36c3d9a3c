import { expect, test } from "vitest";
import { splitSteps } from "./splitSteps";

test.each([
  ["a numbered list", "1. Lift the treat.\r\n2) Feed."],
  ["wrapped items", "Step 1: Lift the\n  treat.\n\nStep 2: Feed."],
  ["bullets", "• Lift the treat.\n- Feed.\n"],
  ["unmarked lines", "Lift the treat.\nFeed."],
])("splits %s into steps", (_, text) => {
  expect(splitSteps(text)).toEqual(["Lift the treat.", "Feed."]);
});

test.each([
  "1.5 cups is plenty.",
  "10:30 is nap time.",
  "2 - 3 tries are enough.",
  "Step 3 is the hardest.",
  "Step back. Feed.",
  "J. Smith calls.",
])("keeps the start of %j", (line) => {
  expect(splitSteps(line)).toEqual([line]);
});
