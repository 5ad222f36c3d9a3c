import { describe, expect, test } from "vitest";
import { buildLog, buildUndoLog, PILL_FIELDS } from "../../../dev/seed/logs";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import {
  isInfrequentMedication,
  listDoubleDoseLogs,
  selectLatestDoses,
  selectCarriedOverDoses,
} from "./doses";
import { foldTask } from "./foldLogs";
import { planTasks } from "./planTasks";

function buildTask(fields = {}) {
  return planTasks(buildPlan({ routineItems: [buildRoutineItem(fields)] }), "2027-03-01")[0];
}

const pill = buildTask(PILL_FIELDS);

describe("listDoubleDoseLogs", () => {
  const ownerLog = buildLog(pill, { nowMs: Date.parse("2027-03-01T08:02Z") });
  const helperLog = buildLog(pill, { authorName: "Priya", nowMs: Date.parse("2027-03-01T08:10Z") });

  test("case 8: logs by two people who did not see each other's are a double dose", () => {
    expect(listDoubleDoseLogs([helperLog, ownerLog])).toEqual([ownerLog, helperLog]);
  });

  test("case 22: an undone second log is not a double dose", () => {
    expect(listDoubleDoseLogs([ownerLog, helperLog, buildUndoLog(helperLog)])).toEqual([]);
  });

  test("case 22: an undone second log leaves the dose given by the owner", () => {
    expect(foldTask(pill, [ownerLog, helperLog, buildUndoLog(helperLog)]).effectiveLog).toEqual(ownerLog);
  });

  test("ignores a log whose author had seen the first", () => {
    const informedLog = buildLog(pill, { authorName: "Priya", seenLogs: [ownerLog] });
    expect(listDoubleDoseLogs([ownerLog, informedLog])).toEqual([]);
  });

  test("ignores a skipped log", () => {
    expect(listDoubleDoseLogs([ownerLog, { ...helperLog, status: "skipped" }])).toEqual([]);
  });

  test("ignores tasks that are not medication", () => {
    const meal = buildTask();
    expect(listDoubleDoseLogs([buildLog(meal), buildLog(meal, { authorName: "Priya" })])).toEqual([]);
  });
});

test.each([
  [{ type: "daily" }, false],
  [{ type: "weekdays", daysOfWeek: [1, 4] }, false],
  [{ type: "weekdays", daysOfWeek: [1] }, true],
  [{ type: "interval", intervalDays: 6 }, false],
  [{ type: "interval", intervalDays: 7 }, true],
  [{ type: "monthly" }, true],
])("isInfrequentMedication for %j is %s", (recurrence, expected) => {
  expect(isInfrequentMedication(buildRoutineItem({ ...PILL_FIELDS, recurrence }))).toBe(expected);
});

describe("selectLatestDoses", () => {
  const monthlyPill = buildRoutineItem({
    ...PILL_FIELDS,
    recurrence: { type: "monthly" },
    startDate: "2027-01-31",
  });
  const endedPill = { ...monthlyPill, endDate: "2027-02-28" };
  const storedDoses = ["2027-01-31", "2027-02-28"].map((date) => ({ ...pill, date }));

  function listDoseDates(medication: typeof monthlyPill, today: string, storedThrough = today) {
    return selectLatestDoses(medication, storedDoses, { today, storedThrough }).map(({ date }) => date);
  }

  test("returns the earlier dose until the next is due", () => {
    expect(listDoseDates(monthlyPill, "2027-03-30")).toEqual(["2027-02-28"]);
  });

  test("drops the earlier dose on the next one's date", () => {
    expect(listDoseDates(monthlyPill, "2027-03-31")).toEqual([]);
  });

  test("returns the dose that came due while the device was offline", () => {
    expect(listDoseDates(monthlyPill, "2027-04-02", "2027-03-29")).toEqual(["2027-03-31"]);
  });

  test.each(["2027-02-03", "2027-04-01"])(
    "keeps a missed dose after the first day is changed to %s",
    (startDate) => {
      expect(listDoseDates({ ...monthlyPill, startDate }, "2027-03-10")).toEqual(["2027-02-28"]);
    },
  );

  test("keeps the last dose of an ended course", () => {
    expect(listDoseDates(endedPill, "2027-03-10")).toEqual(["2027-02-28"]);
  });

  test("drops an ended course when its next dose would have been due", () => {
    expect(listDoseDates(endedPill, "2027-04-01")).toEqual([]);
  });
});

describe("selectCarriedOverDoses", () => {
  const dog = { joinedOn: "2027-01-01", timezone: "UTC" };
  const lateLog = buildLog(pill, { nowMs: Date.parse("2027-03-04T09:00Z") });

  test("carries a pending dose over", () => {
    expect(selectCarriedOverDoses([foldTask(pill, [])], dog, "2027-03-04")).toMatchObject([{ id: pill.id }]);
  });

  test("omits a dose on its own date", () => {
    expect(selectCarriedOverDoses([foldTask(pill, [])], dog, "2027-03-01")).toEqual([]);
  });

  test("keeps a dose on the day that it is given", () => {
    expect(selectCarriedOverDoses([foldTask(pill, [lateLog])], dog, "2027-03-04")).toMatchObject([
      { status: "done" },
    ]);
  });

  test("drops a dose on the day after it is given", () => {
    expect(selectCarriedOverDoses([foldTask(pill, [lateLog])], dog, "2027-03-05")).toEqual([]);
  });

  test("omits a dose from before the family joined", () => {
    const newDog = { ...dog, joinedOn: "2027-03-02" };
    expect(selectCarriedOverDoses([foldTask(pill, [])], newDog, "2027-03-04")).toEqual([]);
  });
});
