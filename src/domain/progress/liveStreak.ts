import type { LocalDate } from "../dates";
import type { CountsByDate } from "../records/dayCounts";
import type { Summary } from "../records/progress";
import { computeStreak, sliceCounts } from "./streak";

type StreakFields = Pick<Summary, "countsByDate" | "windowStart" | "streakBeforeWindow" | "joinedOn">;

/** The current streak with `deviceCounts` in place of the server's, so that an unsent log counts at once. */
export function computeLiveStreak(
  summary: StreakFields,
  deviceCounts: CountsByDate,
  today: LocalDate,
): number {
  const { countsByDate, windowStart, streakBeforeWindow, joinedOn } = summary;
  const firstCountedDate = joinedOn !== null && joinedOn > windowStart ? joinedOn : windowStart;
  const mergedCounts = { ...countsByDate, ...sliceCounts(deviceCounts, firstCountedDate, today) };
  return computeStreak(mergedCounts, today, streakBeforeWindow).current;
}
