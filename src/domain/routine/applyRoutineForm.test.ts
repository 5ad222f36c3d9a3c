import fc from "fast-check";
import { expect, test } from "vitest";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { convertMinutesToTime, listDates } from "../dates";
import { createLog } from "../day/createLog";
import { foldDay } from "../day/foldLogs";
import { planTasks } from "../day/planTasks";
import { createFormatter } from "../formatter";
import { routineItemSchema, type RoutineItem } from "../records/plan";
import type { Log } from "../records/task";
import { planReminders } from "../reminders/planReminders";
import { applyRoutineForm, previewDueDates } from "./applyRoutineForm";
import { createRoutineFormValues, type RoutineFormValues } from "./routineForm";

const TODAY = "2027-03-01";
const TOMORROW = "2027-03-02";

function buildMedication(...times: (string | null)[]) {
  return buildRoutineItem({ id: "pill", kind: "medication", title: "Fluoxetine", dose: "20 mg", times });
}

function listTasks(item: RoutineItem, date: string) {
  return planTasks(buildPlan({ routineItems: [item] }), date);
}

function logFirstDose(item: RoutineItem) {
  const context = { logId: "log", author: { authorId: "sam", authorName: "Sam" }, nowMs: 0, seenLogs: [] };
  return [createLog(listTasks(item, TODAY)[0]!, {}, context)];
}

function editItem(item: RoutineItem, changes: Partial<RoutineFormValues>, todayLogs: Log[] = []) {
  let slotCount = 0;
  const values = { ...createRoutineFormValues(item, TODAY), ...changes };
  return applyRoutineForm(item, values, { today: TODAY, todayLogs, createSlotId: () => `new${++slotCount}` });
}

/** A field is its time and the slot that it was opened with; an added field has no slot. */
function editTimes(item: RoutineItem, fields: [string | null, string?][], todayLogs: Log[] = []) {
  return editItem(item, { slots: fields.map(([time, slotId = null]) => ({ time, slotId })) }, todayLogs);
}

function listDoses(item: RoutineItem, logs: Log[], date = TODAY) {
  return foldDay(listTasks(item, date), logs).map((task) => `${task.scheduledTime} ${task.status}`);
}

function listDueDates(item: RoutineItem, startDate: string, endDate: string) {
  return listDates(startDate, endDate).flatMap((date) => listTasks(item, date).map((task) => task.date));
}

test("case 5: a pending 16:00 dose moved to 17:50 is one task and one reminder, at 17:50", () => {
  const edited = editTimes(buildMedication("16:00"), [["17:50", "slot1"]]);
  const dog = { id: "biscuit", name: "Biscuit", timezone: "UTC" };
  const { upcoming } = planReminders([{ dog, plan: buildPlan({ routineItems: [edited] }), logs: [] }], {
    kinds: ["medication"],
    nowMs: Date.parse(`${TODAY}T12:00Z`),
    formatter: createFormatter({ locale: "en-GB", uses24HourClock: true, firstWeekday: 1, weightUnit: "kg" }),
  });

  expect(listDoses(edited, [])).toEqual(["17:50 pending"]);
  expect(upcoming.filter(({ taskId }) => taskId.startsWith(TODAY))).toMatchObject([
    { dueAt: Date.parse(`${TODAY}T17:50Z`) },
  ]);
});

test("case 6: a logged 08:00 dose changed to 09:00 gives no second dose today, and 09:00 from tomorrow", () => {
  const item = buildMedication("08:00");
  const logs = logFirstDose(item);
  const edited = editTimes(item, [["09:00", "slot1"]], logs);

  expect(listDoses(edited, logs)).toEqual(["08:00 done"]);
  expect(listDoses(edited, [], TOMORROW)).toEqual(["09:00 pending"]);
});

test("case 7: removing the logged 08:00 time leaves the 20:00 dose pending", () => {
  const item = buildMedication("08:00", "20:00");
  const logs = logFirstDose(item);

  expect(listDoses(editTimes(item, [["20:00", "slot2"]], logs), logs)).toEqual([
    "08:00 done",
    "20:00 pending",
  ]);
});

test.each<[string, [string, string?][], string[]]>([
  ["08:00 is removed and 09:00 added", [["20:00", "slot2"], ["09:00"]], ["20:00"]],
  ["20:00 is removed and 21:00 added", [["08:00", "slot1"], ["21:00"]], ["21:00"]],
  ["both times are removed and added in reverse", [["21:00"], ["09:00"]], ["21:00"]],
  [
    "the fields are retyped in reverse",
    [
      ["19:00", "slot1"],
      ["07:00", "slot2"],
    ],
    ["19:00"],
  ],
  ["08:00 is retyped as 20:00 and the second field removed", [["20:00", "slot1"]], ["20:00"]],
  ["08:00 is removed and 20:00 moved to 13:00", [["13:00", "slot2"]], ["13:00"]],
  ["20:00 is removed and 08:00 moved to 18:00", [["18:00", "slot1"]], []],
  ["a third time is added", [["08:00", "slot1"], ["14:00", "slot2"], ["20:00"]], ["14:00", "20:00"]],
])("with 08:00 given and 20:00 due, when %s", (_, fields, expectedPendingTimes) => {
  const item = buildMedication("08:00", "20:00");
  const logs = logFirstDose(item);

  expect(listDoses(editTimes(item, fields, logs), logs)).toEqual([
    "08:00 done",
    ...expectedPendingTimes.map((time) => `${time} pending`),
  ]);
});

test("a given dose stays given when its time is removed in one edit and added back in the next", () => {
  const item = buildMedication("08:00", "20:00");
  const logs = logFirstDose(item);
  const reduced = editTimes(item, [["20:00", "slot2"]], logs);
  const restored = editTimes(reduced, [["20:00", "slot2"], ["08:30"]], logs);

  expect(listDoses(restored, logs)).toEqual(["08:00 done", "20:00 pending"]);
});

test("a given dose stays given when its time is moved in one edit and added back in the next", () => {
  const item = buildMedication("08:00");
  const logs = logFirstDose(item);
  const moved = editTimes(item, [["20:00", "slot1"]], logs);
  const restored = editTimes(moved, [["20:00", "slot1"], ["08:00"]], logs);

  expect(listDoses(restored, logs)).toEqual(["08:00 done", "20:00 pending"]);
});

test("a given untimed dose stays given when one edit times it and the next adds a second", () => {
  const item = buildMedication(null);
  const logs = logFirstDose(item);
  const timed = editTimes(item, [["08:00", "slot1"]], logs);
  const doubled = editTimes(timed, [["08:00", "slot1"], ["20:00"]], logs);

  expect(listDoses(doubled, logs)).toEqual(["null done", "20:00 pending"]);
});

test("an edit gives distinct slot ids, and new ones only for additional times", () => {
  const timesArbitrary = fc
    .tuple(fc.uniqueArray(fc.nat(23), { minLength: 1, maxLength: 9 }), fc.nat(3))
    .map(([hours, untimedCount]) => [
      ...hours.map((hour) => convertMinutesToTime(hour * 60)),
      ...Array<null>(untimedCount).fill(null),
    ]);
  fc.assert(
    fc.property(timesArbitrary, timesArbitrary, fc.nat(12), (oldTimes, newTimes, removedCount) => {
      const item = buildMedication(...oldTimes);
      const fields = newTimes.map((time, index): [string | null, string?] => [
        time,
        item.slots[index + removedCount]?.id,
      ]);
      const slotIds = editTimes(item, fields).slots.map(({ id }) => id);

      expect(new Set(slotIds).size).toBe(newTimes.length);
      expect(slotIds.filter((id) => id.startsWith("new"))).toHaveLength(
        Math.max(0, newTimes.length - oldTimes.length),
      );
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test("case 16: a course at 08:00 and 20:00 from 1 to 10 March has 20 doses and none on the 11th", () => {
  const course = editItem(buildMedication("08:00", "20:00"), {
    startDate: "2027-03-01",
    endDate: "2027-03-10",
  });
  const dueDates = listDueDates(course, "2027-02-01", "2027-03-31");

  expect(dueDates).toHaveLength(20);
  expect([dueDates[0], dueDates.at(-1)]).toEqual(["2027-03-01", "2027-03-10"]);
});

test("case 17: monthly from 31 January is due on 28 February, 31 March and 30 April", () => {
  const monthly = editItem(buildMedication("08:00"), { recurrenceType: "monthly", startDate: "2027-01-31" });

  expect(listDueDates(monthly, "2027-02-01", "2027-04-30")).toEqual([
    "2027-02-28",
    "2027-03-31",
    "2027-04-30",
  ]);
});

test("editing the dose of a monthly medication keeps its day of the month", () => {
  const item: RoutineItem = {
    ...buildMedication("08:00"),
    recurrence: { type: "monthly" },
    startDate: "2027-01-31",
  };

  expect(listDueDates(editItem(item, { dose: "40 mg" }), TODAY, "2027-03-31")).toEqual(["2027-03-31"]);
});

test("changing daily to every three days keeps today's dose", () => {
  const edited = editItem(buildMedication("08:00"), { recurrenceType: "interval", intervalDays: "3" });

  expect(listDueDates(edited, TODAY, "2027-03-05")).toEqual([TODAY, "2027-03-04"]);
});

test("a new interval counts from the latest dose", () => {
  // Every 7 days from 1 January was last due on 26 February.
  const item: RoutineItem = {
    ...buildMedication("08:00"),
    recurrence: { type: "interval", intervalDays: 7 },
  };

  expect(listDueDates(editItem(item, { intervalDays: "10" }), TODAY, "2027-03-10")).toEqual(["2027-03-08"]);
});

test("a one-off task ends on its own date", () => {
  const edited = editItem(buildRoutineItem(), {
    recurrenceType: "once",
    date: TOMORROW,
    endDate: "2027-04-01",
  });

  expect(routineItemSchema.parse(edited)).toMatchObject({ startDate: TOMORROW, endDate: TOMORROW });
});

test("the preview lists the next two due dates", () => {
  const item = buildMedication("08:00");
  const values = {
    ...createRoutineFormValues(item, TODAY),
    recurrenceType: "monthly" as const,
    startDate: "2027-01-31",
  };

  expect(previewDueDates(item, values, TODAY)).toEqual(["2027-03-31", "2027-04-30"]);
});
