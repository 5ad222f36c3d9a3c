import type { LocalTime } from "../dates";
import type { Placements } from "../records/plan";
import type { TaskDetails } from "../records/task";
import { doIntervalsOverlap, getTaskInterval, type Interval } from "./intervals";

/**
 * What decides an item's time.
 * - "fixed": its routine item, or another dog's plan.
 * - "logged": its log.
 * - "handPlaced": the owner, who may also have chosen no time.
 * - "auto": the scheduler; a null time means that it found no free time.
 * - "untimed": nothing, until the owner sets a time.
 */
export type TimingMode = "fixed" | "logged" | "handPlaced" | "auto" | "untimed";

/** A task as the scheduler sees it. */
export type DayItem = Pick<TaskDetails, "kind" | "title" | "sourceId" | "durationMin"> & {
  /** The slot key, prefixed with the dog's id for another dog's task. */
  key: string;
  time: LocalTime | null;
  mode: TimingMode;
  /** Null for a task of the dog whose day is being arranged. */
  otherDogName: string | null;
};

export type TimedItem = DayItem & { time: LocalTime };

export function isTimed(item: DayItem): item is TimedItem {
  return item.time !== null;
}

export function isMovable({ mode }: DayItem): boolean {
  return mode !== "fixed" && mode !== "logged";
}

export function hasNoFreeTime({ mode, time }: DayItem): boolean {
  return mode === "auto" && time === null;
}

export function getItemInterval({ time, durationMin }: TimedItem): Interval {
  return getTaskInterval(time, durationMin);
}

export function listOverlappingItems(items: DayItem[], interval: Interval): TimedItem[] {
  return items.filter(isTimed).filter((item) => doIntervalsOverlap(getItemInterval(item), interval));
}

/** Substitutes `replacements` by key and keeps the order of `items`. */
export function replaceItems(items: DayItem[], replacements: DayItem[]): DayItem[] {
  return items.map((item) => replacements.find(({ key }) => key === item.key) ?? item);
}

export function convertItemsToPlacements(items: DayItem[]): Placements {
  return Object.fromEntries(
    items
      .filter(({ mode }) => mode === "auto" || mode === "handPlaced")
      .map(({ key, time, mode }) => [key, { time, isHandPlaced: mode === "handPlaced" }]),
  );
}
