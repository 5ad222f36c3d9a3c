import type { LocalDate } from "../dates";
import { dateSchema } from "../records/fields";

/** Parses a date for a plan change. A past or malformed date gives `today`, the first date that can change. */
export function parseUpcomingDate(text: string | undefined, today: LocalDate): LocalDate {
  const date = dateSchema.catch(today).parse(text);
  return date > today ? date : today;
}
