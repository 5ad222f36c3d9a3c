import { z } from "zod";
import { getWeekday, type LocalDate } from "../dates";
import { dateSchema, shortTextSchema, weekdaysSchema } from "../records/fields";
import {
  recurrenceSchema,
  routineItemSchema,
  slotSchema,
  type Recurrence,
  type RoutineItem,
} from "../records/plan";

const itemShape = routineItemSchema.shape;

/** The form keeps the fields of every recurrence type, so that switching between types loses nothing. */
const routineFieldsSchema = z.object({
  kind: itemShape.kind,
  title: shortTextSchema.min(1, "Enter a name."),
  dose: shortTextSchema,
  note: itemShape.note,
  slots: z.array(z.object({ slotId: z.string().nullable(), time: slotSchema.shape.time })),
  durationMin: itemShape.durationMin,
  recurrenceType: z.enum(["daily", "weekdays", "interval", "monthly", "once"]),
  daysOfWeek: z.array(z.number()),
  intervalDays: z.string(),
  /** The date of a one-off task. */
  date: dateSchema.nullable(),
  startDate: dateSchema.nullable(),
  endDate: dateSchema.nullable(),
});
export type RoutineFormValues = z.infer<typeof routineFieldsSchema>;

function createSlotInputs({ slots }: RoutineItem): RoutineFormValues["slots"] {
  return slots.map(({ id, time }) => ({ slotId: id, time }));
}

export function createRoutineFormValues(item: RoutineItem, today: LocalDate): RoutineFormValues {
  const { kind, title, note, durationMin, recurrence, startDate } = item;
  const isOnce = recurrence.type === "once";
  return {
    kind,
    title,
    dose: item.dose ?? "",
    note,
    slots: createSlotInputs(item),
    durationMin,
    recurrenceType: recurrence.type,
    daysOfWeek: recurrence.type === "weekdays" ? recurrence.daysOfWeek : [getWeekday(today)],
    intervalDays: String(recurrence.type === "interval" ? recurrence.intervalDays : 2),
    date: isOnce ? startDate : today,
    startDate,
    endDate: isOnce ? null : item.endDate,
  };
}

/** Switches a new item's form to the defaults of another kind, and keeps whatever the user has changed. */
export function changeFormKind(
  values: RoutineFormValues,
  previousDefaults: RoutineItem,
  nextDefaults: RoutineItem,
): RoutineFormValues {
  if (nextDefaults.kind === values.kind) return values;
  const hasDefaultSlots =
    values.slots.length === 1 && values.slots[0]?.time === previousDefaults.slots[0]?.time;
  return {
    ...values,
    kind: nextDefaults.kind,
    title: values.title === previousDefaults.title ? nextDefaults.title : values.title,
    slots: hasDefaultSlots ? createSlotInputs(nextDefaults) : values.slots,
    durationMin: nextDefaults.durationMin,
  };
}

export function parseRecurrence({ recurrenceType: type, ...values }: RoutineFormValues): Recurrence {
  if (type === "weekdays") return { type, daysOfWeek: [...values.daysOfWeek].sort() };
  if (type === "interval") return { type, intervalDays: Number(values.intervalDays.normalize("NFKC")) };
  return { type };
}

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

/** A plan change affects no date before `today`, so only an item that has already ended can end before it. */
export function createRoutineFormSchema(
  original: RoutineItem,
  today: LocalDate,
): z.ZodType<RoutineFormValues, RoutineFormValues> {
  const minLastDate = original.endDate !== null && original.endDate < today ? original.endDate : today;
  return routineFieldsSchema.superRefine((values, context) => {
    const issues = [
      ...listDuplicateTimeIssues(values),
      ...listRecurrenceIssues(values),
      ...listDateIssues(values, minLastDate),
    ];
    if (values.kind === "medication" && values.dose === "") {
      issues.push({ path: ["dose"], message: "Enter the dose, as the label gives it." });
    }
    issues.forEach((issue) => context.addIssue({ code: "custom", ...issue }));
  });
}
