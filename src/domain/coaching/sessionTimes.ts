import { getLocalDate } from "../dates";
import type { Formatter } from "../formatter";
import type { TrainingSession } from "../records/session";

export type SessionTimes = Pick<TrainingSession, "start" | "end">;

export const DEFAULT_SESSION_DURATION_MIN = 60;

/** Formats "Thu, Jan 7 at 2:00 PM". */
export function formatSessionStart(startMs: number, timezone: string, formatter: Formatter): string {
  const date = formatter.formatDate(getLocalDate(startMs, timezone), "medium");
  return `${date} at ${formatter.formatEpochTime(startMs, timezone)}`;
}

/** Formats "14:00–15:00". */
export function formatSessionTimes(
  { start, end }: SessionTimes,
  timezone: string,
  formatter: Formatter,
): string {
  return `${formatter.formatEpochTime(start, timezone)}–${formatter.formatEpochTime(end, timezone)}`;
}
