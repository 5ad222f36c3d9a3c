import { expect, test } from "vitest";
import { addDays } from "../dates";
import type { Summary } from "../records/progress";
import { computeClientNeeds, sortClientsByNeed } from "./clientNeeds";

const TODAY = "2027-03-15";

/** `completedCounts` are out of five exercises a day, and the last one is today's. */
function buildSummary(completedCounts: number[], overrides: Partial<Summary> = {}) {
  const days = completedCounts.map((count, index) => [
    addDays(TODAY, index + 1 - completedCounts.length),
    { taskCount: 5, exerciseCount: 5, completedExerciseCount: count },
  ]);
  return {
    dogName: "Biscuit",
    timezone: "UTC",
    joinedOn: "2027-01-01",
    lastLoggedDate: TODAY,
    flags: [],
    unansweredThreadIds: [],
    countsByDate: Object.fromEntries(days),
    ...overrides,
  } as Summary;
}

function buildWeeks(previousCount: number, currentCount: number, todayCount = 0) {
  return [...Array(7).fill(previousCount), ...Array(7).fill(currentCount), todayCount];
}

test.each([
  { lastLoggedDate: "2027-03-12", expected: 0 },
  { lastLoggedDate: "2027-03-11", expected: 3 },
])("a last log on $lastLoggedDate gives $expected quiet days", ({ lastLoggedDate, expected }) => {
  expect(computeClientNeeds(buildSummary([0, 0, 0, 0], { lastLoggedDate }), TODAY).quietDayCount).toBe(
    expected,
  );
});

test("a family that never logged is quiet since it joined", () => {
  const summary = buildSummary([0, 0, 0, 0, 0], { lastLoggedDate: null, joinedOn: "2027-03-11" });
  expect(computeClientNeeds(summary, TODAY).quietDayCount).toBe(4);
});

test("days without tasks are not silence", () => {
  expect(computeClientNeeds(buildSummary([], { lastLoggedDate: null }), TODAY).quietDayCount).toBe(0);
});

test("a fall of exactly 20 points is a decline", () => {
  expect(computeClientNeeds(buildSummary(buildWeeks(5, 4)), TODAY).declinePoints).toBe(20);
});

test("today's unfinished tasks do not count toward a decline", () => {
  const summary = buildSummary([...Array(13).fill(5), 0, 0]);
  expect(computeClientNeeds(summary, TODAY).declinePoints).toBe(0);
});

test("clients are sorted by flags, questions, silence and decline, with those on paper last", () => {
  const summaries = [
    buildSummary([], { dogName: "A, on paper", joinedOn: null, lastLoggedDate: null }),
    buildSummary(buildWeeks(5, 5), { dogName: "B, fine" }),
    buildSummary(buildWeeks(5, 2), { dogName: "C, declining" }),
    buildSummary([0, 0, 0, 0, 0], { dogName: "D, quiet", lastLoggedDate: "2027-03-10" }),
    buildSummary([], { dogName: "E, question", unansweredThreadIds: ["settle"] }),
    buildSummary([], { dogName: "F, flag", flags: [{ id: "log", createdAt: 1 }] }),
  ];
  expect(sortClientsByNeed(summaries, Date.parse(TODAY))).toEqual([...summaries].reverse());
});

test("clients with equal needs are ordered by name, ignoring case and accents", () => {
  const summaries = ["Rex", "Éclair", "bao"].map((dogName) => buildSummary([], { dogName }));
  const sortedNames = sortClientsByNeed(summaries, Date.parse(TODAY)).map(({ dogName }) => dogName);
  expect(sortedNames).toEqual(["bao", "Éclair", "Rex"]);
});
