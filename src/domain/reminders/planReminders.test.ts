import { expect, test } from "vitest";
import { buildLog, buildUndoLog, PILL_FIELDS } from "../../../dev/seed/logs";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { planTasks } from "../day/planTasks";
import { createFormatter } from "../formatter";
import { taskKindSchema } from "../records/task";
import { planReminders, selectInAppReminders } from "./planReminders";

const formatter = createFormatter({
  locale: "en-GB",
  uses24HourClock: true,
  firstWeekday: 1,
  weightUnit: "kg",
});
const pill = buildRoutineItem(PILL_FIELDS);
const [pillTask] = planTasks(buildPlan({ routineItems: [pill] }), "2027-03-01");

function buildSource(routineItems, { logs = [], ...dogFields } = {}) {
  return {
    dog: { id: "biscuit", name: "Biscuit", timezone: "UTC", ...dogFields },
    plan: buildPlan({ routineItems }),
    logs,
  };
}

function planRemindersAt(isoTime, sources, kinds = taskKindSchema.options) {
  return planReminders(sources, { kinds, formatter, nowMs: Date.parse(isoTime) });
}

function listDueTimes({ upcoming }, date) {
  return upcoming
    .filter(({ taskId }) => taskId.startsWith(date))
    .map(({ dueAt }) => new Date(dueAt).toISOString().slice(11, 16));
}

test("case 1: an 08:00 pill in New York has one reminder a day, at 13:00Z and then 12:00Z", () => {
  const plan = planRemindersAt("2027-03-13T06:00Z", [buildSource([pill], { timezone: "America/New_York" })]);
  expect(listDueTimes(plan, "2027-03-13")).toEqual(["13:00"]);
  expect(listDueTimes(plan, "2027-03-14")).toEqual(["12:00"]);
});

test("case 4: at 00:10 the due reminder is for the previous date's 23:30 dose", () => {
  const latePill = buildRoutineItem({ ...PILL_FIELDS, times: ["23:30"] });
  const plan = planRemindersAt("2027-03-02T00:10Z", [buildSource([latePill])]);
  expect(plan.due).toMatchObject([{ taskId: "2027-03-01_pill_slot1" }]);
});

test("case 10: the reminder is back after an undo, even if the first log is delivered again", () => {
  const log = buildLog(pillTask);
  const plan = planRemindersAt("2027-03-01T07:00Z", [
    buildSource([pill], { logs: [log, buildUndoLog(log), log] }),
  ]);
  expect(listDueTimes(plan, "2027-03-01")).toEqual(["08:00"]);
});

test("case 22: a helper's undo does not bring back the reminder of a dose that the owner gave", () => {
  const helperLog = buildLog(pillTask, { authorName: "Priya" });
  const logs = [buildLog(pillTask), helperLog, buildUndoLog(helperLog)];
  expect(
    listDueTimes(planRemindersAt("2027-03-01T07:00Z", [buildSource([pill], { logs })]), "2027-03-01"),
  ).toEqual([]);
});

test("a dose's reminder asks to check it", () => {
  expect(planRemindersAt("2027-03-01T07:00Z", [buildSource([pill])]).upcoming[0]).toMatchObject({
    title: "Check Biscuit's 08:00 dose",
    body: "See if anyone has logged Fluoxetine 20 mg.",
  });
});

test("only the chosen kinds have reminders", () => {
  const { upcoming } = planRemindersAt(
    "2027-03-01T07:00Z",
    [buildSource([pill, buildRoutineItem()])],
    ["meal"],
  );
  expect(new Set(upcoming.map(({ kind }) => kind))).toEqual(new Set(["meal"]));
});

test("an untimed task has no reminder", () => {
  expect(
    planRemindersAt("2027-03-01T07:00Z", [buildSource([buildRoutineItem({ times: [null] })])]).upcoming,
  ).toEqual([]);
});

test("a full window keeps every dog's medication and stays under 64", () => {
  const meals = buildRoutineItem({ times: Array.from({ length: 12 }, (_, index) => `${10 + index}:00`) });
  const { upcoming } = planRemindersAt("2027-03-01T07:00Z", [
    buildSource([meals]),
    buildSource([pill], { id: "juno" }),
  ]);
  expect(upcoming).toHaveLength(60);
  expect(upcoming.filter(({ dogId }) => dogId === "juno")).toHaveLength(8);
});

test("nine daily doses leave room for today's meal", () => {
  const times = Array.from({ length: 9 }, (_, index) => `${10 + index}:00`);
  const items = [buildRoutineItem({ ...PILL_FIELDS, times }), buildRoutineItem({ times: ["19:00"] })];
  const { upcoming } = planRemindersAt("2027-03-01T06:00Z", [buildSource(items)]);
  expect(upcoming.filter(({ kind }) => kind === "meal")).toMatchObject([
    { dueAt: Date.parse("2027-03-01T19:00Z") },
  ]);
});

test("a monthly dose has a reminder a month ahead", () => {
  const monthlyPill = { ...pill, recurrence: { type: "monthly" } };
  expect(planRemindersAt("2027-03-01T09:00Z", [buildSource([monthlyPill])]).upcoming).toMatchObject([
    { taskId: "2027-04-01_pill_slot1" },
  ]);
});

test.each([
  ["07:59", 0],
  ["08:00", 1],
  ["08:59", 1],
  ["09:00", 0],
])("at %s an 08:00 task has %i in-app reminders", (time, expectedCount) => {
  const isoTime = `2027-03-01T${time}Z`;
  const plan = planRemindersAt(isoTime, [buildSource([pill])]);
  expect(selectInAppReminders(plan, Date.parse(isoTime))).toHaveLength(expectedCount);
});
