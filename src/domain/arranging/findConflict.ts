import type { LocalDate } from "../dates";
import type { Arrangement } from "./acceptArrangement";
import { getItemInterval, listOverlappingItems, type TimedItem } from "./dayItem";
import { listDateItems, type ArrangingContext } from "./listItems";

export type Conflict = { date: LocalDate; item: TimedItem };

/**
 * The first item that `movedItem` would overlap on one of `dates` and that the scheduler cannot move aside.
 * An item without a duration, such as a reminder, can be given any time.
 */
export function findConflict(
  context: ArrangingContext,
  editsByDate: Arrangement["editsByDate"],
  dates: LocalDate[],
  movedItem: TimedItem,
): Conflict | null {
  if (movedItem.durationMin === null) return null;
  for (const date of dates) {
    const items = listDateItems(context, date, editsByDate[date] ?? {});
    if (!items.some(({ key }) => key === movedItem.key)) continue;
    const item = listOverlappingItems(items, getItemInterval(movedItem)).find(
      ({ key, mode }) => key !== movedItem.key && (mode !== "auto" || context.availability.isManual),
    );
    if (item) return { date, item };
  }
  return null;
}
