import { addMonths, countDaysBetween, countMonthsBetween, type LocalDate } from "../dates";
import { formatCount } from "../text";

/** A puppy's age is given in weeks until it is this many months old. */
const MIN_AGE_IN_MONTHS = 4;

/** Formats "10 weeks", "18 months" or "3 years". */
export function formatAge(birthDate: LocalDate, today: LocalDate): string {
  const boundaryCount = countMonthsBetween(birthDate, today);
  const monthCount = addMonths(birthDate, boundaryCount) > today ? boundaryCount - 1 : boundaryCount;
  if (monthCount >= 24) return formatCount(Math.floor(monthCount / 12), "year");
  if (monthCount >= MIN_AGE_IN_MONTHS) return formatCount(monthCount, "month");
  const weekCount = Math.floor(countDaysBetween(birthDate, today) / 7);
  return weekCount > 0 ? formatCount(weekCount, "week") : "Newborn";
}
