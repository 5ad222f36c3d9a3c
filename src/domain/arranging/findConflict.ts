import type { LocalDate } from "../dates";
import type { Arrangement } from "./acceptArrangement";
import { getItemInterval, isMovable, isTimed, listOverlappingItems, type TimedItem } from "./dayItem";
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

/** True when a plan change after arranging, such as a new meal, has left a stored time overlapping another task. */
export function hasStalePlacement(context: ArrangingContext, date: LocalDate): boolean {
  const items = listDateItems(context, date, {}).filter(isTimed);
  return items
    .filter((item) => isMovable(item) && item.durationMin !== null)
    .some((item) =>
      listOverlappingItems(items, getItemInterval(item)).some(
        (other) => other !== item && (other.mode === "fixed" || other.durationMin !== null),
      ),
    );
}
