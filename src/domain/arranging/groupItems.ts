import { getItemInterval, hasNoFreeTime, isTimed, type DayItem, type TimedItem } from "./dayItem";
import { doIntervalsOverlap, getWindowInterval, type TimeWindow } from "./intervals";
import { countFreeMinutes } from "./scheduler";

export type ItemGroup = { items: DayItem[] } & (
  | { type: "window"; window: TimeWindow; freeMinutes: number }
  | { type: "noFreeTime" | "outsideWindows" | "untimed" }
);

/** The first of `windows` that `item` overlaps. */
export function findItemWindow(item: DayItem, windows: TimeWindow[]): TimeWindow | null {
  if (!isTimed(item)) return null;
  return (
    windows.find((window) => doIntervalsOverlap(getWindowInterval(window), getItemInterval(item))) ?? null
  );
}

/** The timed items of `window`, or with null those outside every window, in time order. */
export function listWindowItems(
  items: DayItem[],
  windows: TimeWindow[],
  window: TimeWindow | null,
): TimedItem[] {
  return items
    .filter(isTimed)
    .filter((item) => findItemWindow(item, windows)?.start === window?.start)
    .sort((first, second) => getItemInterval(first).start - getItemInterval(second).start);
}

/** Groups a day for display. Every window has a group; another dog's item appears only inside a window. */
export function groupItems(items: DayItem[], windows: TimeWindow[]): ItemGroup[] {
  const ownItems = items.filter((item) => item.otherDogName === null);
  const windowGroups = windows.map((window): ItemGroup => ({
    type: "window",
    window,
    freeMinutes: countFreeMinutes(items, window),
    items: listWindowItems(items, windows, window),
  }));
  const otherGroups: ItemGroup[] = [
    { type: "noFreeTime", items: ownItems.filter(hasNoFreeTime) },
    { type: "untimed", items: ownItems.filter((item) => !isTimed(item) && !hasNoFreeTime(item)) },
    { type: "outsideWindows", items: listWindowItems(ownItems, windows, null) },
  ];
  return [...windowGroups, ...otherGroups.filter((group) => group.items.length > 0)];
}
