import { z } from "zod";
import { getWeekday, type LocalDate } from "../dates";
import { dateSchema, shortTextSchema } from "../records/fields";
import { routineItemSchema, slotSchema, type Recurrence, type RoutineItem } from "../records/plan";

const itemShape = routineItemSchema.shape;

/** The form keeps the fields of every recurrence type, so that switching between types loses nothing. */
export const routineFieldsSchema = z.object({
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
