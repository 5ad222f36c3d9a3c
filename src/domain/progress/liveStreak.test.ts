import { expect, test } from "vitest";
import { computeLiveStreak } from "./liveStreak";

const COMPLETE = { taskCount: 1, completedCount: 1 };
const MISSED = { taskCount: 1, completedCount: 0 };
const summary = {
  countsByDate: { "2027-03-01": COMPLETE, "2027-03-02": MISSED },
  windowStart: "2027-03-01",
  streakBeforeWindow: 10,
  joinedOn: "2027-01-01",
};

test("the device's counts replace the server's", () => {
  expect(computeLiveStreak(summary, { "2027-03-02": COMPLETE }, "2027-03-02")).toBe(12);
});

test("a date before the summary's window is not counted twice", () => {
  expect(computeLiveStreak(summary, { "2027-02-28": COMPLETE }, "2027-03-02")).toBe(11);
});

test("a date before the family joined does not count", () => {
  const newSummary = { ...summary, windowStart: "2027-02-01", streakBeforeWindow: 0, joinedOn: "2027-03-01" };
  expect(computeLiveStreak(newSummary, { "2027-02-28": COMPLETE }, "2027-03-02")).toBe(1);
});
