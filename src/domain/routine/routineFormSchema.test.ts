import { describe, expect, test } from "vitest";
import { PILL_FIELDS } from "../../../dev/seed/logs";
import { buildRoutineItem } from "../../../dev/seed/records";
import { createRoutineFormValues } from "./routineForm";
import { createRoutineFormSchema } from "./routineFormSchema";

describe("after Monday's weekly dose is given on Wednesday", () => {
  const WEDNESDAY = "2027-03-03";
  const pill = buildRoutineItem({ ...PILL_FIELDS, recurrence: { type: "weekdays", daysOfWeek: [1] } });

  function listInvalidFields(changes) {
    const schema = createRoutineFormSchema(pill, { today: WEDNESDAY, isLateDoseGivenToday: true });
    const { error } = schema.safeParse({ ...createRoutineFormValues(pill, WEDNESDAY), ...changes });
    return error?.issues.flatMap(({ path }) => path) ?? [];
  }

  test.each([
    [{ daysOfWeek: [3] }, "startDate"],
    [{ recurrenceType: "monthly", startDate: WEDNESDAY }, "startDate"],
    [{ recurrenceType: "daily" }, "startDate"],
    [{ recurrenceType: "once" }, "date"],
  ])("the edit %j is refused, because it makes a second dose due today", (changes, expectedField) => {
    expect(listInvalidFields(changes)).toEqual([expectedField]);
  });

  test.each([{ daysOfWeek: [3], startDate: "2027-03-10" }, { dose: "40 mg" }])(
    "the edit %j is accepted",
    (changes) => {
      expect(listInvalidFields(changes)).toEqual([]);
    },
  );
});
