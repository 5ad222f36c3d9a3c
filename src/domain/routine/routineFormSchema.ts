import type { z } from "zod";
import type { LocalDate } from "../dates";
import { isDueOn } from "../day/recurrence";
import { weekdaysSchema } from "../records/fields";
import { recurrenceSchema, type RoutineItem } from "../records/plan";
import { previewDueDates } from "./applyRoutineForm";
import { parseRecurrence, routineFieldsSchema, type RoutineFormValues } from "./routineForm";

type Issue = { path: (string | number)[]; message: string };

function listDuplicateTimeIssues({ slots }: RoutineFormValues): Issue[] {
  return slots.flatMap(({ time }, index) =>
    time !== null && slots.slice(0, index).some((slot) => slot.time === time)
      ? [{ path: ["slots", index, "time"], message: "This time is already listed." }]
      : [],
  );
}

function listRecurrenceIssues(values: RoutineFormValues): Issue[] {
  if (recurrenceSchema.safeParse(parseRecurrence(values)).success) return [];
  if (values.recurrenceType === "interval") {
    return [{ path: ["intervalDays"], message: "Enter a whole number from 2 to 366." }];
  }
  const issues = weekdaysSchema.safeParse(values.daysOfWeek).error?.issues ?? [];
  return issues.map(({ message }) => ({ path: ["daysOfWeek"], message }));
}

function listDateIssues(
  { recurrenceType, date, startDate, endDate }: RoutineFormValues,
  minLastDate: LocalDate,
): Issue[] {
  const pastDateMessage = "Choose today or a later day.";
  if (recurrenceType === "once") {
    return date === null || date < minLastDate ? [{ path: ["date"], message: pastDateMessage }] : [];
  }
  if (startDate === null) return [{ path: ["startDate"], message: "Choose a date." }];
  if (endDate === null) return [];
  if (endDate < startDate)
    return [{ path: ["endDate"], message: "The last day can't be before the first day." }];
  return endDate < minLastDate ? [{ path: ["endDate"], message: pastDateMessage }] : [];
}

/** The late dose belongs to an earlier date, so a dose that becomes due today would be pending beside it. */
function listRepeatedDoseIssues(original: RoutineItem, values: RoutineFormValues, today: LocalDate): Issue[] {
  if (isDueOn(original, today) || !previewDueDates(original, values, today).includes(today)) return [];
  return [
    {
      path: [values.recurrenceType === "once" ? "date" : "startDate"],
      message: "A late dose was given today, and this would add a second. Start on the day of the next dose.",
    },
  ];
}

/** A plan change affects no date before `today`, so only an item that has already ended can end before it. */
export function createRoutineFormSchema(
  original: RoutineItem,
  { today, isLateDoseGivenToday }: { today: LocalDate; isLateDoseGivenToday: boolean },
): z.ZodType<RoutineFormValues, RoutineFormValues> {
  const minLastDate = original.endDate !== null && original.endDate < today ? original.endDate : today;
  return routineFieldsSchema.superRefine((values, context) => {
    const issues = [
      ...listDuplicateTimeIssues(values),
      ...listRecurrenceIssues(values),
      ...listDateIssues(values, minLastDate),
      ...(isLateDoseGivenToday ? listRepeatedDoseIssues(original, values, today) : []),
    ];
    if (values.kind === "medication" && values.dose === "") {
      issues.push({ path: ["dose"], message: "Enter the dose, as the label gives it." });
    }
    issues.forEach((issue) => context.addIssue({ code: "custom", ...issue }));
  });
}
