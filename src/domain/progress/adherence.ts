import { addDays, type LocalDate } from "../dates";
import type { CountsByDate } from "../records/dayCounts";
import type { Summary } from "../records/progress";
import { sliceCounts } from "./streak";

export type PracticeTotals = {
  completedCount: number;
  scheduledCount: number;
  /** Null when no exercise was scheduled. */
  percent: number | null;
};

export type Adherence = PracticeTotals & { isOnPaper: boolean; remainingTodayCount: number };

/** Totals the exercise tasks from `startDate` to `endDate`, both inclusive. */
export function sumPractice(
  countsByDate: CountsByDate,
  startDate: LocalDate,
  endDate: LocalDate,
): PracticeTotals {
  const days = Object.values(sliceCounts(countsByDate, startDate, endDate));
  const completedCount = days.reduce((sum, day) => sum + day.completedExerciseCount, 0);
  const scheduledCount = days.reduce((sum, day) => sum + day.exerciseCount, 0);
  const percent = scheduledCount === 0 ? null : Math.round((completedCount / scheduledCount) * 100);
  return { completedCount, scheduledCount, percent };
}

/** Covers `today` and the six days before it. */
export function computeAdherence(
  summary: Pick<Summary, "countsByDate" | "joinedOn">,
  today: LocalDate,
): Adherence {
  return {
    ...sumPractice(summary.countsByDate, addDays(today, -6), today),
    isOnPaper: summary.joinedOn === null,
    remainingTodayCount: summary.countsByDate[today]?.pendingExerciseCount ?? 0,
  };
}

/** Formats "12 of 14, 2 still to do today". */
export function formatAdherenceCounts(adherence: Adherence): string {
  if (adherence.isOnPaper) return "not on the app yet";
  if (adherence.scheduledCount === 0) return "no practice scheduled";
  const counts = `${adherence.completedCount} of ${adherence.scheduledCount}`;
  return adherence.remainingTodayCount === 0
    ? counts
    : `${counts}, ${adherence.remainingTodayCount} still to do today`;
}
