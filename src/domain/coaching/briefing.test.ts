import { describe, expect, test } from "vitest";
import { buildLog, buildUndoLog } from "../../../dev/seed/logs";
import { buildAssignment, buildPlan } from "../../../dev/seed/records";
import { addDays, listDates } from "../dates";
import { planTasks } from "../day/planTasks";
import type { TrainingSession } from "../records/session";
import type { Outcome, Task } from "../records/task";
import { findSessionForNotes, getBriefingStart } from "./briefingPeriod";
import { groupHomeNotes } from "./homeNotes";
import { buildPracticeGrid } from "./practiceGrid";
import { suggestStep } from "./stepSuggestions";

const TODAY = "2027-03-15";
const assignment = buildAssignment({ frequencyPerDay: 2, currentStepIndex: 1 });
const plan = buildPlan({ assignments: [assignment] });
const [firstTask, secondTask] = planTasks(plan, TODAY);

function buildSession(startText: string, status = "planned") {
  const start = Date.parse(startText);
  return { id: startText, start, end: start + 3_600_000, status } as TrainingSession;
}

describe("getBriefingStart", () => {
  const dog = { timezone: "America/Los_Angeles", joinedOn: "2026-01-01" };

  test("is the household's date of the last session before today", () => {
    const sessions = [buildSession("2027-03-15T17:00Z"), buildSession("2027-03-05T02:00Z")];
    expect(getBriefingStart(sessions, dog, TODAY)).toBe("2027-03-04");
  });

  test("covers a week without an earlier session", () => {
    expect(getBriefingStart([], dog, TODAY)).toBe("2027-03-09");
  });

  test("covers at most 28 days", () => {
    expect(getBriefingStart([buildSession("2026-06-01T17:00Z")], dog, TODAY)).toBe("2027-02-16");
  });

  test("does not precede the day the family joined", () => {
    expect(getBriefingStart([], { ...dog, joinedOn: "2027-03-13" }, TODAY)).toBe("2027-03-13");
  });
});

describe("findSessionForNotes", () => {
  const nowMs = Date.parse("2027-03-15T12:00Z");

  test("picks the planned session nearest in time", () => {
    const sessions = [buildSession("2027-03-15T18:00Z"), buildSession("2027-03-15T10:00Z")];
    expect(findSessionForNotes(sessions, nowMs)).toBe(sessions[1]);
  });

  test("ignores confirmed and long-past sessions", () => {
    const sessions = [buildSession("2027-03-15T10:00Z", "done"), buildSession("2027-03-08T10:00Z")];
    expect(findSessionForNotes(sessions, nowMs)).toBeNull();
  });
});

describe("buildPracticeGrid", () => {
  test.each<[Partial<Task>, Partial<Task>, string]>([
    [{ status: "done" }, { status: "done" }, "done"],
    [{ status: "done" }, { status: "pending" }, "partlyDone"],
    [{ status: "partial" }, { status: "partial" }, "partlyDone"],
    [{ status: "skipped" }, { status: "pending" }, "notDone"],
    [{ status: "done" }, { status: "done", outcome: "tooHard" }, "tooHard"],
  ])("%o and %o make a %s cell", (first, second, expected) => {
    const [block] = buildPracticeGrid(
      [
        { ...firstTask, ...first },
        { ...secondTask, ...second },
      ],
      [TODAY],
    );
    expect(block.rows[0].cells[0].state).toBe(expected);
  });

  test("a date without the exercise is unscheduled", () => {
    const [block] = buildPracticeGrid([firstTask], [addDays(TODAY, -1), TODAY]);
    expect(block.rows[0].cells.map(({ state }) => state)).toEqual(["unscheduled", "notDone"]);
  });

  test("a long period is split into blocks, newest first", () => {
    const dates = listDates("2027-03-01", TODAY);
    const blocks = buildPracticeGrid(
      dates.flatMap((date) => planTasks(plan, date)),
      dates,
    );
    expect(blocks.map((block) => block.dates)).toEqual([dates.slice(7), dates.slice(0, 7)]);
  });
});

describe("suggestStep", () => {
  test.each<[(Outcome | null)[], string | undefined]>([
    [["tooHard", "easy", "easy", "easy"], "ready for step 3"],
    [["easy", "easy", null, "easy"], "ready for step 3"],
    [["easy", "easy"], undefined],
    [["easy", "easy", "easy", "ok"], undefined],
    [["tooHard", "easy", "tooHard"], "try an easier step"],
    [["tooHard", "ok", "ok", "tooHard"], undefined],
  ])("%j suggests %s", (outcomes, expected) => {
    const logs = outcomes.map((outcome, index) => buildLog(firstTask, { outcome, nowMs: index }));
    expect(suggestStep(assignment, logs)?.advice).toBe(expected);
  });

  test("ignores the logs of an earlier step", () => {
    const logs = [0, 1, 2].map((index) =>
      buildLog(firstTask, { outcome: "easy", stepIndex: 0, nowMs: index }),
    );
    expect(suggestStep(assignment, logs)).toBeNull();
  });

  test("names no step beyond the last", () => {
    const logs = [0, 1, 2].map((index) => buildLog(firstTask, { outcome: "easy", nowMs: index }));
    expect(suggestStep({ ...assignment, currentStepIndex: 2 }, logs)?.advice).toBe(
      "ready for something harder",
    );
  });
});

test("an undone flagged log is not among the notes", () => {
  const log = buildLog(firstTask, { isFlagged: true, note: "Growled." });
  expect(groupHomeNotes([log, buildUndoLog(log)], [])).toEqual({
    flagged: [],
    quickEntries: [],
    logNotes: [],
  });
});
