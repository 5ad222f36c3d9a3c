import { countDaysBetween, type LocalDate } from "@/domain/dates";
import { dateSchema } from "@/domain/records/fields";

const MAX_DISTANCE_DAYS = 30 * 365;

/** Reads a date from a route parameter. A missing, malformed or implausible value gives `today`. */
export function parseDateParam(value: unknown, today: LocalDate): LocalDate {
  const { data: date } = dateSchema.safeParse(value);
  return date && Math.abs(countDaysBetween(today, date)) <= MAX_DISTANCE_DAYS ? date : today;
}
