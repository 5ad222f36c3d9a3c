import { getWeekday, type LocalDate } from "../dates";
import type { Placements, RoutineItem } from "../records/plan";
import { listWindows } from "./availability";
import { hasNoFreeTime, type DayItem } from "./dayItem";
import { listDateItems, listWeekdayItems, type ArrangingContext } from "./listItems";
import type { ArrangedDay } from "./moveItem";
import { arrangeItems } from "./scheduler";

function arrangeUnlessManual(
  { availability }: ArrangingContext,
  date: LocalDate,
  items: DayItem[],
): ArrangedDay {
  if (availability.isManual) return { items, windows: [] };
  const windows = listWindows(availability, getWeekday(date));
  return { items: arrangeItems(items, windows), windows };
}

/** The preview of `date`, with the owner's unsaved `edits`. */
export function arrangeDate(context: ArrangingContext, date: LocalDate, edits: Placements = {}): ArrangedDay {
  return arrangeUnlessManual(context, date, listDateItems(context, date, edits));
}

function isDueEveryWeek({ recurrence, startDate }: RoutineItem, weekday: number): boolean {
  if (recurrence.type === "weekdays") return recurrence.daysOfWeek.includes(weekday);
  if (recurrence.type === "interval")
    return recurrence.intervalDays === 7 && getWeekday(startDate) === weekday;
  return recurrence.type === "daily";
}

function isDueSomeWeeks(item: RoutineItem, weekday: number): boolean {
  const { recurrence, startDate } = item;
  if (recurrence.type === "interval") {
    return recurrence.intervalDays % 7 !== 0 || getWeekday(startDate) === weekday;
  }
  return recurrence.type === "monthly" || isDueEveryWeek(item, weekday);
}

/**
 * Arranges the weekday of `date` for the weeks to come, in which that date's logs, one-off tasks and rest do
 * not apply. It leaves room for items that are due only in some weeks, unless that costs a weekly item its time.
 */
export function arrangeWeekday(context: ArrangingContext, date: LocalDate, edits: Placements): DayItem[] {
  const weekly = arrangeUnlessManual(context, date, listWeekdayItems(context, date, edits, isDueEveryWeek));
  const complete = arrangeUnlessManual(context, date, listWeekdayItems(context, date, edits, isDueSomeWeeks));
  const displacesWeeklyItem = complete.items
    .filter(hasNoFreeTime)
    .some(({ key }) => weekly.items.some((item) => item.key === key && item.time !== null));
  return displacesWeeklyItem ? weekly.items : complete.items;
}
