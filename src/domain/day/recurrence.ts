import { addMonths, countDaysBetween, countMonthsBetween, getWeekday, type LocalDate } from "../dates";
import type { Recurrence } from "../records/plan";

export type RecurringItem = { recurrence: Recurrence; startDate: LocalDate; endDate: LocalDate | null };

export function isDueOn({ recurrence, startDate, endDate }: RecurringItem, date: LocalDate): boolean {
  if (date < startDate || (endDate !== null && date > endDate)) return false;
  switch (recurrence.type) {
    case "once":
      return date === startDate;
    case "daily":
      return true;
    case "weekdays":
      return recurrence.daysOfWeek.includes(getWeekday(date));
    case "interval":
      return countDaysBetween(startDate, date) % recurrence.intervalDays === 0;
    case "monthly":
      // Counted from startDate each time, so that a short month does not shift later ones.
      return date === addMonths(startDate, countMonthsBetween(startDate, date));
  }
}
