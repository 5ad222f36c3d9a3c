import { addDays, type LocalDate } from "../dates";
import type { CountsByDate, DayCounts } from "../records/dayCounts";
import type { Summary } from "../records/progress";

const STREAK_THRESHOLD_PERCENT = 80;
/** The number of days of counts that a summary holds. */
const SUMMARY_WINDOW_DAYS = 35;

export type Streak = { current: number; best: number };

export function isStreakDay({ taskCount, completedCount }: DayCounts): boolean {
  return taskCount > 0 && completedCount * 100 >= taskCount * STREAK_THRESHOLD_PERCENT;
}

/** Both ends are inclusive. */
export function sliceCounts(
  countsByDate: CountsByDate,
  startDate: LocalDate,
  endDate: LocalDate,
): CountsByDate {
  // Trainer Home calls this several times per client, and Object.entries allocates an array per day.
  const slice: CountsByDate = {};
  for (const date in countsByDate) {
    const counts = date >= startDate && date <= endDate && countsByDate[date];
    if (counts) slice[date] = counts;
  }
  return slice;
}

function listDaysInOrder(countsByDate: CountsByDate): [LocalDate, DayCounts][] {
  return Object.entries(countsByDate).sort(([first], [second]) => (first < second ? -1 : 1));
}

/**
 * Days without tasks are neutral, and `today` can extend the streak but not break it.
 * `initialStreak` is the streak before the earliest date in `countsByDate`.
 */
export function computeStreak(countsByDate: CountsByDate, today: LocalDate, initialStreak = 0): Streak {
  let current = initialStreak;
  let best = initialStreak;
  for (const [date, counts] of listDaysInOrder(countsByDate)) {
    if (date > today || counts.taskCount === 0) continue;
    if (isStreakDay(counts)) current += 1;
    else if (date < today) current = 0;
    best = Math.max(best, current);
  }
  return { current, best };
}

export type HistorySummary = Pick<
  Summary,
  "countsByDate" | "windowStart" | "streakBeforeWindow" | "bestStreak" | "lastLoggedDate"
>;

/** Reduces a dog's whole history to the fields of its summary. Days before `joinedOn` do not count. */
export function summarizeHistory(
  history: CountsByDate,
  joinedOn: LocalDate | null,
  today: LocalDate,
): HistorySummary {
  const windowStart = addDays(today, 1 - SUMMARY_WINDOW_DAYS);
  const countedDays = joinedOn === null ? {} : sliceCounts(history, joinedOn, today);
  const daysBeforeWindow = sliceCounts(countedDays, joinedOn ?? today, addDays(windowStart, -1));
  return {
    countsByDate: sliceCounts(countedDays, windowStart, today),
    windowStart,
    streakBeforeWindow: computeStreak(daysBeforeWindow, today).current,
    bestStreak: computeStreak(countedDays, today).best,
    lastLoggedDate:
      listDaysInOrder(countedDays).findLast(([, counts]) => counts.loggedCount > 0)?.[0] ?? null,
  };
}
