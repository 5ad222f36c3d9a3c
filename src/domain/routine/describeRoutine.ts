import type { LocalDate } from "../dates";
import type { Formatter } from "../formatter";
import type { RoutineItem, Slot } from "../records/plan";
import { formatDuration, formatFrequency, joinDetails } from "../text";

function describeSlots(slots: Slot[], { formatTime }: Formatter): string {
  if (slots.every(({ time }) => time === null)) {
    return slots.length === 1 ? "Any time" : formatFrequency(slots.length);
  }
  return slots.map(({ time }) => (time === null ? "any time" : formatTime(time))).join(", ");
}

function describeRecurrence({ recurrence, startDate }: RoutineItem, formatter: Formatter): string {
  switch (recurrence.type) {
    case "once":
      return `Only on ${formatter.formatDate(startDate, "medium")}`;
    case "daily":
      return "Every day";
    case "weekdays":
      return formatter.formatWeekdays(recurrence.daysOfWeek);
    case "interval":
      return `Every ${recurrence.intervalDays} days`;
    case "monthly":
      return `Monthly on day ${Number(startDate.slice(8))}`;
  }
}

/** Formats "20 mg · 08:00, 20:00 · Every day · Until Mar 10". */
export function describeRoutineItem(item: RoutineItem, today: LocalDate, formatter: Formatter): string {
  const { dose, slots, durationMin, recurrence, startDate, endDate } = item;
  const isRecurring = recurrence.type !== "once";
  return joinDetails([
    dose,
    describeSlots(slots, formatter),
    durationMin !== null && formatDuration(durationMin),
    describeRecurrence(item, formatter),
    isRecurring && startDate > today && `From ${formatter.formatDate(startDate, "short")}`,
    isRecurring && endDate !== null && `Until ${formatter.formatDate(endDate, "short")}`,
  ]);
}
