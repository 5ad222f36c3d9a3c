import { z } from "zod";
import { addDays, listDates, type LocalDate } from "../dates";
import { LIMITS } from "../limits";
import { dateSchema } from "../records/fields";
import type { Schedule } from "../records/plan";

/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export function createRestRangeSchema(today: LocalDate): z.ZodType<DateRange, DateRange> {
  // Past dates are pruned, so bounding the last date also bounds the number of stored dates.
  const maxDate = addDays(today, LIMITS.restDayCount - 1);
  return z
    .object({
      startDate: dateSchema.refine((date) => date >= today, "Choose today or a later day."),
      endDate: dateSchema.refine((date) => date <= maxDate, "Rest days can be set up to a year ahead."),
    })
    .refine(({ startDate, endDate }) => endDate >= startDate, {
      path: ["endDate"],
      error: "The last day can't be before the first day.",
    });
}

export function addRestRange(schedule: Schedule, { startDate, endDate }: DateRange): Schedule {
  const restDates = new Set([...schedule.restDates, ...listDates(startDate, endDate)]);
  return { ...schedule, restDates: [...restDates].sort() };
}

export function removeRestRange(schedule: Schedule, { startDate, endDate }: DateRange): Schedule {
  return { ...schedule, restDates: schedule.restDates.filter((date) => date < startDate || date > endDate) };
}

/** Groups the rest dates from `today` on into runs of consecutive dates. */
export function listRestRanges({ restDates }: Schedule, today: LocalDate): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of restDates.filter((restDate) => restDate >= today).sort()) {
    const previous = ranges.at(-1);
    if (previous && addDays(previous.endDate, 1) === date) previous.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
}
