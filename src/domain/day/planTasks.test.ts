import { expect, test } from "vitest";
import { buildAssignment, buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { EMPTY_SCHEDULE } from "../records/plan";
import { planTasks } from "./planTasks";

const MONDAY = "2027-03-01";

test("timed tasks come first, in time order", () => {
  const plan = buildPlan({
    routineItems: [buildRoutineItem({ id: "dinner", title: "Dinner", times: ["19:00"] }), buildRoutineItem()],
    assignments: [buildAssignment()],
  });
  expect(planTasks(plan, MONDAY).map((task) => task.title)).toEqual(["Breakfast", "Dinner", "Settle on mat"]);
});

test("a task keeps its id when its time is edited", () => {
  const [before] = planTasks(buildPlan({ routineItems: [buildRoutineItem({ times: ["07:30"] })] }), MONDAY);
  const [after] = planTasks(buildPlan({ routineItems: [buildRoutineItem({ times: ["09:00"] })] }), MONDAY);
  expect(after.id).toBe(before.id);
});

test.each([
  ["paused", { active: false }],
  ["not started", { startDate: "2027-03-02" }],
  ["ended", { endDate: "2027-02-28" }],
  ["for other weekdays", { daysOfWeek: [0, 2] }],
])("an assignment that is %s gives no task", (_, overrides) => {
  expect(planTasks(buildPlan({ assignments: [buildAssignment(overrides)] }), MONDAY)).toEqual([]);
});

test("a date's placements replace its weekday's on that date only", () => {
  const schedule = {
    ...EMPTY_SCHEDULE,
    placementsByWeekday: { 1: { settle_1: { time: "18:00", isHandPlaced: false } } },
    placementsByDate: { [MONDAY]: { settle_1: { time: "12:00", isHandPlaced: true } } },
  };
  const plan = buildPlan({ assignments: [buildAssignment()], schedule });
  expect([MONDAY, "2027-03-08"].map((date) => planTasks(plan, date)[0].scheduledTime)).toEqual([
    "12:00",
    "18:00",
  ]);
});
