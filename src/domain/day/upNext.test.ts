import { expect, test } from "vitest";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { planTasks } from "./planTasks";
import { findUpNextTask } from "./upNext";

const plan = buildPlan({ routineItems: [buildRoutineItem({ times: ["07:30", "18:00", null] })] });
const tasks = planTasks(plan, "2027-03-01");

test.each([
  ["06:00", "07:30"],
  ["08:30", "07:30"],
  ["08:31", "18:00"],
  ["22:00", null],
])("at %s the task that is up next has the time %s", (currentTime, expectedTime) => {
  expect(findUpNextTask(tasks, currentTime).scheduledTime).toBe(expectedTime);
});

test("a logged task is not up next", () => {
  expect(findUpNextTask([{ ...tasks[0], status: "skipped" }], "07:00")).toBeNull();
});
