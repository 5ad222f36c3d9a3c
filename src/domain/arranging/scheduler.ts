import { convertMinutesToTime, convertTimeToMinutes, type LocalTime } from "../dates";
import {
  getItemInterval,
  hasNoFreeTime,
  isTimed,
  listOverlappingItems,
  replaceItems,
  type DayItem,
} from "./dayItem";
import { getWindowInterval, mergeIntervals, type Interval, type TimeWindow } from "./intervals";

const GAP_MIN = 10;

function listBusyIntervals(items: DayItem[], window: TimeWindow): Interval[] {
  return mergeIntervals(listOverlappingItems(items, getWindowInterval(window)).map(getItemInterval));
}

/** The first time from `minTime` at which `item` fits in `window`, `GAP_MIN` away from each of `otherItems` in it. */
export function findEarliestTime(
  item: DayItem,
  otherItems: DayItem[],
  window: TimeWindow,
  minTime = window.start,
): LocalTime | null {
  const durationMin = item.durationMin ?? 0;
  const windowEnd = convertTimeToMinutes(window.end);
  let start = convertTimeToMinutes(minTime);
  for (const busy of listBusyIntervals(otherItems, window)) {
    if (start + durationMin + GAP_MIN <= busy.start) break;
    start = Math.max(start, busy.end + GAP_MIN);
  }
  return start < windowEnd && start + durationMin <= windowEnd ? convertMinutesToTime(start) : null;
}

/** The minutes of `window` that neither an item nor a gap between two items takes. */
export function countFreeMinutes(items: DayItem[], window: TimeWindow): number {
  const { start, end } = getWindowInterval(window);
  const busyIntervals = listBusyIntervals(items, window);
  const busyMinutes = busyIntervals.reduce(
    (sum, busy) => sum + Math.min(busy.end, end) - Math.max(busy.start, start),
    0,
  );
  const gapMinutes = Math.max(0, busyIntervals.length - 1) * GAP_MIN;
  return Math.max(0, end - start - busyMinutes - gapMinutes);
}

/** The items that are spread apart from `item`: the dog's walks, or the repeats of one exercise. */
function listRepeats(item: DayItem, items: DayItem[]): DayItem[] {
  return items
    .filter((other) => other.otherDogName === null)
    .filter((other) => (item.kind === "walk" ? other.kind === "walk" : other.sourceId === item.sourceId));
}

/** Orders by fewest `repeats` inside, then by greatest distance from the nearest repeat, then by time. */
function rankWindows(windows: TimeWindow[], repeats: DayItem[]): TimeWindow[] {
  const repeatStarts = repeats.filter(isTimed).map(({ time }) => convertTimeToMinutes(time));
  if (repeatStarts.length === 0) return windows;
  return windows
    .map((window) => {
      const interval = getWindowInterval(window);
      return {
        window,
        repeatCount: listOverlappingItems(repeats, interval).length,
        distance: Math.min(...repeatStarts.map((start) => Math.abs(start - interval.start))),
        start: interval.start,
      };
    })
    .sort(
      (first, second) =>
        first.repeatCount - second.repeatCount ||
        second.distance - first.distance ||
        first.start - second.start,
    )
    .map(({ window }) => window);
}

function chooseTime(item: DayItem, otherItems: DayItem[], windows: TimeWindow[]): LocalTime | null {
  for (const window of rankWindows(windows, listRepeats(item, otherItems))) {
    const time = findEarliestTime(item, otherItems, window);
    if (time !== null) return time;
  }
  return null;
}

function assignTimes(queue: DayItem[], pinnedItems: DayItem[], windows: TimeWindow[]): DayItem[] {
  const items = [...pinnedItems];
  for (const item of queue) items.push({ ...item, time: chooseTime(item, items, windows) });
  return items;
}

/**
 * Exercises go first. Every first occurrence precedes any second one, so that a short day drops a repeat
 * before it drops an exercise.
 */
function sortByPriority(items: DayItem[]): DayItem[] {
  return items
    .map((item, index) => ({
      item,
      index,
      kindRank: item.kind === "exercise" ? 0 : 1,
      repeatIndex: listRepeats(item, items).indexOf(item),
    }))
    .sort(
      (first, second) =>
        first.kindRank - second.kindRank ||
        first.repeatIndex - second.repeatIndex ||
        first.index - second.index,
    )
    .map(({ item }) => item);
}

function sortByDuration(items: DayItem[]): DayItem[] {
  return [...items].sort(
    (first, second) =>
      (second.durationMin ?? 0) - (first.durationMin ?? 0) || items.indexOf(first) - items.indexOf(second),
  );
}

/**
 * Gives each "auto" item a time inside one of `windows`, or null when it fits in none, whatever time it had
 * before. Returns the same items in the same order. `windows` have to be disjoint and ascending.
 */
export function arrangeItems(items: DayItem[], windows: TimeWindow[]): DayItem[] {
  const pinnedItems = items.filter((item) => item.mode !== "auto");
  const queue = sortByPriority(items.filter((item) => item.mode === "auto"));
  const byPriority = assignTimes(queue, pinnedItems, windows);
  const unplacedCount = byPriority.filter(hasNoFreeTime).length;
  if (unplacedCount === 0) return replaceItems(items, byPriority);
  // A short exercise can take the only window that a long walk fits in, so longest-first is tried too.
  const byDuration = assignTimes(sortByDuration(queue), pinnedItems, windows);
  return replaceItems(
    items,
    byDuration.filter(hasNoFreeTime).length < unplacedCount ? byDuration : byPriority,
  );
}
