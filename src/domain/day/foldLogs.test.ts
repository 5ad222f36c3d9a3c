import fc from "fast-check";
import { expect, test } from "vitest";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import type { Log } from "../records/task";
import { createLog, createUndoLog } from "./createLog";
import { foldDay, foldTask } from "./foldLogs";
import { planTasks } from "./planTasks";

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const [meal] = planTasks(buildPlan({ routineItems: [buildRoutineItem()] }), "2027-03-01");
const pill = { ...meal, kind: "medication" as const, dose: "20 mg" };

function createContext(logId: string, authorId: string, nowMs: number, seenLogs: Log[] = []) {
  return { logId, author: { authorId, authorName: authorId }, nowMs, seenLogs };
}

const logsArbitrary = fc
  .array(fc.record({ status: fc.constantFrom("done", "partial", "skipped"), nowMs: fc.nat(5) }), {
    minLength: 1,
  })
  .map((entries) =>
    entries.map(({ status, nowMs }, index) =>
      createLog(meal, { status }, createContext(`log${index}`, "sam", nowMs)),
    ),
  );

test("the fold does not depend on the order of the logs", () => {
  const permutations = logsArbitrary.chain((logs) =>
    fc.tuple(fc.constant(logs), fc.shuffledSubarray(logs, { minLength: logs.length })),
  );
  fc.assert(
    fc.property(permutations, ([logs, shuffledLogs]) => {
      expect(foldTask(meal, shuffledLogs)).toEqual(foldTask(meal, logs));
    }),
    PROPERTY_OPTIONS,
  );
});

test("a log outranks every log that its author had seen, whatever the clock says", () => {
  fc.assert(
    fc.property(logsArbitrary, fc.nat(10), (seenLogs, nowMs) => {
      const correction = createLog(
        meal,
        { status: "skipped" },
        createContext("correction", "priya", nowMs, seenLogs),
      );
      expect(foldTask(meal, [...seenLogs, correction]).effectiveLog).toBe(correction);
    }),
    PROPERTY_OPTIONS,
  );
});

test("an undo does not take back another author's log", () => {
  const log = createLog(meal, {}, createContext("log1", "sam", 1));
  expect(foldTask(meal, [log, createUndoLog(log, createContext("log2", "priya", 2))]).status).toBe("done");
});

test("a given dose stays given after a later skip", () => {
  const given = createLog(pill, {}, createContext("log1", "sam", 1));
  const skipped = createLog(pill, { status: "skipped" }, createContext("log2", "priya", 2, [given]));
  expect(foldTask(pill, [given, skipped])).toMatchObject({ status: "done", loggedBy: "sam" });
});

test("a logged task keeps the dose that it had when it was logged", () => {
  const log = createLog(pill, {}, createContext("log1", "sam", 1));
  expect(foldTask({ ...pill, dose: "40 mg" }, [log]).dose).toBe("20 mg");
});

test("a logged task stands after the plan drops it", () => {
  expect(foldDay([], [createLog(meal, {}, createContext("log1", "sam", 1))])).toMatchObject([
    { id: meal.id, status: "done" },
  ]);
});

test("a dropped task disappears when its only log is undone", () => {
  const log = createLog(meal, {}, createContext("log1", "sam", 1));
  expect(foldDay([], [log, createUndoLog(log, createContext("log2", "sam", 2))])).toEqual([]);
});
