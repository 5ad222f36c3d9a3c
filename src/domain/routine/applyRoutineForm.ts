import { addDays, type LocalDate } from "../dates";
import { findCurrentDoseDate } from "../day/doses";
import { isDueOn, type RecurringItem } from "../day/recurrence";
import { recurrenceSchema, type Recurrence, type RoutineItem } from "../records/plan";
import type { Log } from "../records/task";
import { assignSlotIds, listReusableSlots } from "./assignSlotIds";
import { parseRecurrence, type RoutineFormValues } from "./routineForm";

const PREVIEW_DATE_COUNT = 2;
const PREVIEW_HORIZON_DAYS = 366;

/** True when `recurrence` counts from the start date and its period differs from that of `previous`. */
function hasNewPeriod(recurrence: Recurrence, previous: Recurrence): boolean {
  if (recurrence.type === "monthly") return previous.type !== "monthly";
  if (recurrence.type !== "interval") return false;
  return previous.type !== "interval" || previous.intervalDays !== recurrence.intervalDays;
}

/**
 * Unless the user changed the first day, a new period counts from the latest due date of `original`. Counting
 * from the old first day could hide a dose that is due, or make one due right after the last.
 */
function resolveRecurrence(
  original: RoutineItem,
  values: RoutineFormValues,
  today: LocalDate,
): RecurringItem {
  const recurrence = parseRecurrence(values);
  if (recurrence.type === "once") {
    // With an end date, a past one-off task leaves the plan queries.
    const date = values.date ?? today;
    return { recurrence, startDate: date, endDate: date };
  }
  const startDate = values.startDate ?? today;
  const shouldRestart = startDate === original.startDate && hasNewPeriod(recurrence, original.recurrence);
  const restartDate = shouldRestart ? findCurrentDoseDate(original, today) : null;
  return { recurrence, startDate: restartDate ?? startDate, endDate: values.endDate };
}

/** The next due dates that saving `values` would give. Empty while their recurrence is invalid. */
export function previewDueDates(
  original: RoutineItem,
  values: RoutineFormValues,
  today: LocalDate,
): LocalDate[] {
  const item = resolveRecurrence(original, values, today);
  if (!recurrenceSchema.safeParse(item.recurrence).success) return [];
  const dueDates: LocalDate[] = [];
  for (let offset = 0; offset <= PREVIEW_HORIZON_DAYS && dueDates.length < PREVIEW_DATE_COUNT; offset += 1) {
    const date = addDays(today, offset);
    if (isDueOn(item, date)) dueDates.push(date);
  }
  return dueDates;
}

type EditContext = { today: LocalDate; todayLogs: Log[]; createSlotId: () => string };

/** Returns `original` with the validated `values` applied. */
export function applyRoutineForm(
  original: RoutineItem,
  values: RoutineFormValues,
  { today, todayLogs, createSlotId }: EditContext,
): RoutineItem {
  const { kind, title, note, durationMin } = values;
  return {
    id: original.id,
    kind,
    title,
    dose: kind === "medication" ? values.dose : null,
    note,
    slots: assignSlotIds(values.slots, listReusableSlots(original, todayLogs), createSlotId),
    durationMin,
    ...resolveRecurrence(original, values, today),
  };
}
