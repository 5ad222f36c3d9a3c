import { describe, expect, test } from "vitest";
import { buildLog } from "../../../dev/seed/logs";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { getDefaultDoneAt } from "./doneAt";
import { foldTask } from "./foldLogs";
import { createLogFormSchema, getReusableInput } from "./logForm";
import { planTasks } from "./planTasks";

const [lateMeal] = planTasks(
  buildPlan({ routineItems: [buildRoutineItem({ times: ["23:30"] })] }),
  "2027-03-01",
);

test("case 11: a correction outranks a log from a clock that runs five minutes fast", () => {
  const fastLog = buildLog(lateMeal, { authorName: "Priya", nowMs: Date.parse("2027-03-01T12:05Z") });
  const correction = buildLog(lateMeal, {
    status: "skipped",
    nowMs: Date.parse("2027-03-01T12:01Z"),
    seenLogs: [fastLog],
  });
  expect(foldTask(lateMeal, [correction, fastLog])).toMatchObject({
    status: "skipped",
    activeLogs: [fastLog, correction],
  });
});

describe("getDefaultDoneAt", () => {
  const task = foldTask(lateMeal, []);
  const threeDaysLaterMs = Date.parse("2027-03-04T10:00Z");

  test("case 4: a 23:30 task that is logged at 00:10 was done at 00:10", () => {
    const nowMs = Date.parse("2027-03-02T00:10Z");
    expect(getDefaultDoneAt(task, nowMs, "UTC")).toBe(nowMs);
  });

  test("a late log defaults to the task's own time", () => {
    expect(getDefaultDoneAt(task, threeDaysLaterMs, "UTC")).toBe(Date.parse("2027-03-01T23:30Z"));
  });

  test("an overdue dose defaults to now", () => {
    expect(getDefaultDoneAt({ ...task, isCarriedOver: true }, threeDaysLaterMs, "UTC")).toBe(
      threeDaysLaterMs,
    );
  });
});

describe("getReusableInput", () => {
  test("keeps the time of a completed log", () => {
    expect(getReusableInput(buildLog(lateMeal, { doneAt: 1_000 }))).toHaveProperty("doneAt", 1_000);
  });

  test("drops the time of a skipped log", () => {
    expect(getReusableInput(buildLog(lateMeal, { status: "skipped" }))).not.toHaveProperty("doneAt");
  });
});

describe("createLogFormSchema", () => {
  // 09:00 in New York.
  const nowMs = Date.parse("2027-03-04T14:00Z");
  const schema = createLogFormSchema({ taskDate: "2027-03-03", timezone: "America/New_York", nowMs });
  const values = {
    status: "done",
    note: "",
    durationMin: 5,
    outcome: "easy",
    isFlagged: false,
    stepIndex: null,
    doneDate: "2027-03-04",
    doneTime: "09:00",
  };

  test("reads the time in the dog's zone", () => {
    expect(schema.parse(values).doneAt).toBe(nowMs);
  });

  test("drops the outcome and duration of a skipped task", () => {
    expect(schema.parse({ ...values, status: "skipped" })).toMatchObject({
      outcome: null,
      durationMin: null,
    });
  });

  test.each([
    ["doneTime", "09:01", "That time hasn't come yet."],
    ["doneTime", "soon", "Enter a time like 7:30."],
    ["doneDate", "2027-03-05", "That day hasn't come yet."],
    ["doneDate", "2027-03-01", "That's more than a day before this was planned."],
    ["doneDate", null, "Choose a date."],
  ])("rejects %s %s", (field, value, message) => {
    expect(schema.safeParse({ ...values, [field]: value }).error.issues[0]).toMatchObject({
      path: [field],
      message,
    });
  });
});
