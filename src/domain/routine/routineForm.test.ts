import { expect, test } from "vitest";
import { buildRoutineItem } from "../../../dev/seed/records";
import { choosePreset, createDailyItem, type RoutineKind } from "./routineDefaults";
import { changeFormKind, createRoutineFormValues, type RoutineFormValues } from "./routineForm";
import { createRoutineFormSchema } from "./routineFormSchema";

const TODAY = "2027-03-01";

function createDefaultItem(kind: RoutineKind) {
  return createDailyItem("item", choosePreset(kind, []), TODAY);
}

const MEAL = createDefaultItem("meal");
const MEAL_VALUES = createRoutineFormValues(MEAL, TODAY);

function listErrorPaths(changes: Partial<RoutineFormValues>) {
  const schema = createRoutineFormSchema(MEAL, { today: TODAY, isLateDoseGivenToday: false });
  const result = schema.safeParse({ ...MEAL_VALUES, ...changes });
  return result.error?.issues.map((issue) => issue.path.join(".")) ?? [];
}

function createSlots(...times: (string | null)[]) {
  return times.map((time) => ({ slotId: null, time }));
}

test.each<[string, Partial<RoutineFormValues>, string]>([
  ["a blank name", { title: "  " }, "title"],
  ["a medication without a dose", { kind: "medication" }, "dose"],
  ["a malformed time", { slots: createSlots("noonish") }, "slots.0.time"],
  ["a repeated time", { slots: createSlots("08:00", "08:00") }, "slots.1.time"],
  ["no weekday", { recurrenceType: "weekdays", daysOfWeek: [] }, "daysOfWeek"],
  ["a fractional interval", { recurrenceType: "interval", intervalDays: "2,5" }, "intervalDays"],
  ["no first day", { startDate: null }, "startDate"],
  ["a course that ends before it begins", { startDate: "2027-03-10", endDate: "2027-03-09" }, "endDate"],
  ["a course that is already over", { startDate: "2027-02-01", endDate: "2027-02-28" }, "endDate"],
  ["a one-off task in the past", { recurrenceType: "once", date: "2027-02-28" }, "date"],
])("reports %s at its field", (_, changes, expectedPath) => {
  expect(listErrorPaths(changes)).toEqual([expectedPath]);
});

test("accepts several untimed occurrences", () => {
  expect(listErrorPaths({ slots: createSlots(null, null) })).toEqual([]);
});

test("ignores the hidden fields of other recurrence types", () => {
  expect(listErrorPaths({ daysOfWeek: [], intervalDays: "", date: null })).toEqual([]);
});

test("the second meal defaults to dinner", () => {
  expect(choosePreset("meal", [buildRoutineItem()])).toMatchObject({ title: "Dinner", time: "18:00" });
});

test("changing the kind replaces untouched defaults", () => {
  expect(changeFormKind(MEAL_VALUES, MEAL, createDefaultItem("walk"))).toMatchObject({
    title: "Walk",
    slots: [{ time: null }],
    durationMin: 30,
  });
});

test("changing the kind keeps typed values", () => {
  const values = { ...MEAL_VALUES, title: "Beach", slots: createSlots("09:15") };
  expect(changeFormKind(values, MEAL, createDefaultItem("walk"))).toMatchObject({
    title: "Beach",
    slots: [{ time: "09:15" }],
  });
});
