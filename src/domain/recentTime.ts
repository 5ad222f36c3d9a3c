import { countDaysBetween, getLocalDate, type LocalDate } from "./dates";
import type { Formatter } from "./formatter";

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;

type RecentTimeContext = { today: LocalDate; timezone: string; formatter: Formatter };

/** Formats "14:05", "Tue", "Jan 7" or "January 7, 2025" by age. A future date, from a wrong clock, gives "". */
export function formatRecentTime(epochMs: number, { today, timezone, formatter }: RecentTimeContext): string {
  const date = getLocalDate(epochMs, timezone);
  const ageDays = countDaysBetween(date, today);
  if (ageDays < 0) return "";
  if (ageDays === 0) return formatter.formatEpochTime(epochMs, timezone);
  if (ageDays < DAYS_PER_WEEK) return formatter.formatDate(date, "weekdayShort");
  return formatter.formatDate(date, ageDays < DAYS_PER_YEAR ? "short" : "withYear");
}
