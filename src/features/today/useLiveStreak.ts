import { useIsOnline } from "@/data/connectivity";
import { useToday } from "@/device/clock";
import { listDates, type LocalDate } from "@/domain/dates";
import { countDay } from "@/domain/progress/dayCounts";
import { computeLiveStreak } from "@/domain/progress/liveStreak";
import type { Dog } from "@/domain/records/dog";
import type { Summary } from "@/domain/records/progress";
import { useDays } from "../tasks/useDays";

const MAX_OFFLINE_DAY_COUNT = 7;

/** The streak from `summary`, with today, `selectedDate` and the days spent offline counted on this device. */
export function useLiveStreak(dog: Dog, summary: Summary | null, selectedDate: LocalDate): number {
  const today = useToday(dog.timezone);
  const isOnline = useIsOnline();
  const offlineDates =
    summary && !isOnline ? listDates(summary.generatedThrough, today).slice(-MAX_OFFLINE_DAY_COUNT) : [];
  const days = useDays(dog, [...new Set([today, selectedDate, ...offlineDates])]);
  if (!summary) return 0;
  // Without a date's logs, the server's counts for it are the better source.
  const countableDays = days.filter(
    ({ date, status, hasSyncedLogs }) =>
      status === "ready" && (hasSyncedLogs || date > summary.generatedThrough),
  );
  const deviceCounts = Object.fromEntries(
    countableDays.map((day) => [day.date, countDay(day.tasks, day.isRestDay)]),
  );
  return computeLiveStreak(summary, deviceCounts, today);
}
