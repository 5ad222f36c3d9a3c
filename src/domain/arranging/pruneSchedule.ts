import type { LocalDate } from "../dates";
import type { Schedule } from "../records/plan";

/** Removes the dates before `today`, whose tasks are already stored, so that the document stays small. */
export function pruneSchedule(schedule: Schedule, today: LocalDate): Schedule {
  return {
    placementsByWeekday: schedule.placementsByWeekday,
    placementsByDate: Object.fromEntries(
      Object.entries(schedule.placementsByDate).filter(([date]) => date >= today),
    ),
    restDates: schedule.restDates.filter((date) => date >= today),
  };
}
