import { expect, test } from "vitest";
import { summarizePractice } from "./practice";

test.each([
  [5, 0, "easy"],
  [4, 1, "easy"],
  [3, 2, "ok"],
  [2, 3, "tooHard"],
  [4, 0, "easy"],
  [0, 3, "tooHard"],
  [2, 0, null],
  [0, 0, null],
])("%i successes and %i misses suggest %s", (successCount, missCount, expectedOutcome) => {
  const tries = [...Array(successCount).fill(true), ...Array(missCount).fill(false)];
  expect(summarizePractice(tries, 0).outcome).toBe(expectedOutcome);
});

test.each([
  [10_000, 1],
  [170_000, 3],
  [86_400_000, 720],
])("%i ms of practice is logged as %i min", (elapsedMs, expectedDurationMin) => {
  expect(summarizePractice([], elapsedMs).durationMin).toBe(expectedDurationMin);
});
