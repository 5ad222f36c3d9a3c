import { getLocalDate, type LocalDate } from "../dates";
import type { Formatter } from "../formatter";
import type { Log, LogStatus, TaskDetails } from "../records/task";
import { formatDuration, getFirstName, joinDetails } from "../text";

export type TimeContext = { formatter: Formatter; timezone: string };

const STATUS_VERBS: Record<LogStatus, string> = { done: "Done", partial: "Partly done", skipped: "Skipped" };
const DOSE_VERBS: Record<LogStatus, string> = { done: "Given", partial: "Partly given", skipped: "Skipped" };

/** Formats "Fluoxetine 20 mg", or the title alone for a task without a dose. */
export function formatTaskTitle({ title, dose }: Pick<TaskDetails, "title" | "dose">): string {
  return dose ? `${title} ${dose}` : title;
}

/** Formats "18:00 · 5 min" or "Any time". */
export function formatTaskTiming({ scheduledTime, durationMin }: TaskDetails, formatter: Formatter): string {
  return joinDetails([
    scheduledTime ? formatter.formatTime(scheduledTime) : "Any time",
    durationMin !== null && formatDuration(durationMin),
  ]);
}

/** Formats "at 08:02", or "on 2 Mar at 00:10" when `epochMs` does not fall on `impliedDate`. */
export function formatTimestamp(
  epochMs: number,
  impliedDate: LocalDate,
  { formatter, timezone }: TimeContext,
): string {
  const date = getLocalDate(epochMs, timezone);
  const timeText = `at ${formatter.formatEpochTime(epochMs, timezone)}`;
  return date === impliedDate ? timeText : `on ${formatter.formatDate(date, "short")} ${timeText}`;
}

/** Formats "Done by Sam" or, for a dose, "Given by Sam". */
export function formatLogStatus(log: Log): string {
  const verbs = log.task.kind === "medication" ? DOSE_VERBS : STATUS_VERBS;
  return `${verbs[log.status]} by ${getFirstName(log.authorName)}`;
}

/** Formats "Given by Sam at 08:02". */
export function formatLogStatusWithTime(log: Log, context: TimeContext): string {
  return `${formatLogStatus(log)} ${formatTimestamp(log.doneAt, log.date, context)}`;
}

/** Names the authors of `doubleDoseLogs`. It gives no dosing advice. */
export function formatDoubleDoseWarning(doubleDoseLogs: Log[]): string {
  const namesById = new Map(doubleDoseLogs.map((log) => [log.authorId, getFirstName(log.authorName)]));
  const names = [...namesById.values()];
  return `${names.slice(0, -1).join(", ")} and ${names.at(-1)} each logged this dose. It may have been given more than once.`;
}

/** The label of a pending, carried-over dose. A device that is out of sync cannot know that nobody gave it. */
export function formatOverdueLabel({ isInSync }: { isInSync: boolean }): string {
  return isInSync ? "Overdue" : "Check if anyone gave this";
}

/** The label of the button that opens the log sheet of a task which is already logged. */
export function formatNextLogLabel(activeLogs: Log[], userId: string): string {
  return activeLogs.some(({ authorId }) => authorId === userId) ? "Edit my log" : "Add a log";
}
