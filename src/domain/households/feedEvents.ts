import { addDays, getEpochMs, MINUTE_MS, type LocalDate } from "../dates";
import type { Dog } from "../records/dog";
import type { Task } from "../records/task";

/** The length of the event for a timed task that has no duration, such as a meal. */
const DEFAULT_EVENT_MINUTES = 10;

type EventSpan = { isAllDay: boolean; startMs: number; endMs: number };
export type EventContent = EventSpan & { summary: string; description: string };

/** The bounds are midnights in UTC, and the end is exclusive. */
export function getAllDaySpan(date: LocalDate): EventSpan {
  return { isAllDay: true, startMs: Date.parse(date), endMs: Date.parse(addDays(date, 1)) };
}

function getTaskSpan({ date, scheduledTime, durationMin }: Task, timezone: string): EventSpan {
  if (scheduledTime === null) return getAllDaySpan(date);
  const startMs = getEpochMs(date, scheduledTime, timezone);
  return { isAllDay: false, startMs, endMs: startMs + (durationMin ?? DEFAULT_EVENT_MINUTES) * MINUTE_MS };
}

function describeTask({ kind, dose }: Task): string {
  if (kind !== "medication") return "Open Treatpouch to log this.";
  // A calendar cannot learn that someone gave a dose, so it never tells the reader to give one.
  return [dose, "Check this dose in Treatpouch first. Someone may have given it already."]
    .filter(Boolean)
    .join("\n");
}

export function buildEventContent(task: Task, dog: Pick<Dog, "name" | "timezone">): EventContent {
  return {
    ...getTaskSpan(task, dog.timezone),
    summary: `${dog.name}: ${task.title}`,
    description: describeTask(task),
  };
}
