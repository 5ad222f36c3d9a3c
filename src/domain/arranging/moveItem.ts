import { isMovable, replaceItems, type DayItem } from "./dayItem";
import { findItemWindow, listWindowItems } from "./groupItems";
import type { TimeWindow } from "./intervals";
import { arrangeItems, findEarliestTime } from "./scheduler";

export type ArrangedDay = { items: DayItem[]; windows: TimeWindow[] };

/**
 * Gives the items of `sequence` that pass `canShift` the earliest times in `window` that keep their order.
 * Returns null when one does not fit.
 */
function packWindow(
  items: DayItem[],
  window: TimeWindow,
  sequence: DayItem[],
  canShift: (item: DayItem) => boolean,
): DayItem[] | null {
  let packedItems = replaceItems(
    items,
    sequence.filter(canShift).map((item) => ({ ...item, time: null })),
  );
  let minTime = window.start;
  for (const item of sequence) {
    const time = canShift(item) ? findEarliestTime(item, packedItems, window, minTime) : item.time;
    if (time === null) return null;
    packedItems = replaceItems(packedItems, [{ ...item, time }]);
    if (time > minTime) minTime = time;
  }
  return packedItems;
}

/** Marks "auto" items as hand-placed until the scheduler reproduces every time in `items`. */
function pinDisplacedItems(items: DayItem[], windows: TimeWindow[]): DayItem[] {
  const arrangedItems = arrangeItems(items, windows);
  const displacedItem = items.find(({ time }, index) => time !== null && time !== arrangedItems[index]?.time);
  if (!displacedItem) return arrangedItems;
  return pinDisplacedItems(replaceItems(items, [{ ...displacedItem, mode: "handPlaced" }]), windows);
}

/** Clears the time of `item` and shifts the "auto" items after it into the minutes that it frees. */
function removeFromWindow({ items, windows }: ArrangedDay, item: DayItem): DayItem[] {
  const window = findItemWindow(item, windows);
  const remainingItems = replaceItems(items, [{ ...item, mode: "handPlaced", time: null }]);
  if (!window) return remainingItems;
  const sequence = listWindowItems(remainingItems, windows, window);
  return packWindow(remainingItems, window, sequence, ({ mode }) => mode === "auto") ?? remainingItems;
}

export function clearItemTime(day: ArrangedDay, item: DayItem): DayItem[] {
  const items = removeFromWindow(day, item);
  return day.windows.length === 0 ? items : pinDisplacedItems(items, day.windows);
}

/** `index` counts the other items of `window`. */
export type MoveTarget = { window: TimeWindow; index: number };

function insertItem(day: ArrangedDay, item: DayItem, { window, index }: MoveTarget): DayItem[] | null {
  const items = removeFromWindow(day, item);
  const sequence: DayItem[] = listWindowItems(items, day.windows, window);
  sequence.splice(index, 0, { ...item, mode: "handPlaced" });
  return packWindow(items, window, sequence, isMovable);
}

/** Returns null when `item` does not fit at `target`. */
export function moveItem(day: ArrangedDay, item: DayItem, target: MoveTarget): DayItem[] | null {
  const items = insertItem(day, item, target);
  return items && pinDisplacedItems(items, day.windows);
}

export type Move = MoveTarget & { direction: "earlier" | "later" | "otherWindow" };

/** The moves that change the time of `item`: one step within its window, or into each window with room. */
export function listMoves(day: ArrangedDay, item: DayItem): Move[] {
  function findMove(direction: Move["direction"], window: TimeWindow, indexes: number[]): Move[] {
    const move = indexes
      .map((index) => ({ direction, window, index }))
      .find((target) =>
        insertItem(day, item, target)?.some(({ key, time }) => key === item.key && time !== item.time),
      );
    return move ? [move] : [];
  }

  return day.windows.flatMap((window) => {
    const keys = listWindowItems(day.items, day.windows, window).map(({ key }) => key);
    const indexes = keys.map((_, index) => index);
    const currentIndex = keys.indexOf(item.key);
    if (currentIndex === -1) return findMove("otherWindow", window, [...indexes, keys.length].reverse());
    return [
      ...findMove("earlier", window, indexes.slice(0, currentIndex).reverse()),
      ...findMove("later", window, indexes.slice(currentIndex + 1)),
    ];
  });
}
