import { addDays, listDates, type LocalDate } from "../dates";
import type { CountsByDate } from "../records/dayCounts";
import { formatCount } from "../text";
import { isStreakDay } from "./streak";

const CHART_DAY_COUNT = 14;

export type ChartDay = {
  date: LocalDate;
  /** The completed share of the day's tasks, from 0 to 1; null for a day without tasks. */
  completedFraction: number | null;
  addsToStreak: boolean;
  isRestDay: boolean;
};

/** The days of the streak chart, oldest first and ending with `today`. */
export function listChartDays(countsByDate: CountsByDate, today: LocalDate): ChartDay[] {
  return listDates(addDays(today, 1 - CHART_DAY_COUNT), today).map((date) => {
    const counts = countsByDate[date];
    return {
      date,
      completedFraction: counts?.taskCount ? counts.completedCount / counts.taskCount : null,
      addsToStreak: counts !== undefined && isStreakDay(counts),
      isRestDay: counts?.isRestDay ?? false,
    };
  });
}

/** The chart's text alternative. */
export function describeChartDays(days: ChartDay[]): string {
  const streakDayCount = days.filter((day) => day.addsToStreak).length;
  const restDayCount = days.filter((day) => day.isRestDay).length;
  const streakText = `Last ${days.length} days: ${formatCount(streakDayCount, "day")} with at least 80% done`;
  return restDayCount === 0 ? `${streakText}.` : `${streakText}, ${formatCount(restDayCount, "rest day")}.`;
}
