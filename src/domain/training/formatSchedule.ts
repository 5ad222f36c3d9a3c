import { ALL_WEEKDAYS } from "../dates";
import type { Formatter } from "../formatter";
import type { AssignmentSchedule } from "../records/plan";
import { formatDuration, formatFrequency, joinDetails } from "../text";

/** Formats "Twice a day · Mon, Wed, Fri · 5 min". The days are omitted from a daily schedule. */
export function formatSchedule(
  { frequencyPerDay, daysOfWeek, durationMin }: AssignmentSchedule,
  formatter: Formatter,
  { hasDuration }: { hasDuration: boolean },
): string {
  return joinDetails([
    formatFrequency(frequencyPerDay),
    daysOfWeek.length < ALL_WEEKDAYS.length && formatter.formatWeekdays(daysOfWeek),
    hasDuration && formatDuration(durationMin),
  ]);
}
