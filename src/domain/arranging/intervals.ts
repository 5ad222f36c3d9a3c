import { convertTimeToMinutes, type LocalTime } from "../dates";

/** Minutes since midnight. `end` is exclusive, and equals `start` for a task without a duration. */
export type Interval = { start: number; end: number };

export type TimeWindow = { start: LocalTime; end: LocalTime };

export function getWindowInterval({ start, end }: TimeWindow): Interval {
  return { start: convertTimeToMinutes(start), end: convertTimeToMinutes(end) };
}

export function getTaskInterval(time: LocalTime, durationMin: number | null): Interval {
  const start = convertTimeToMinutes(time);
  return { start, end: start + (durationMin ?? 0) };
}

/** An empty interval occupies the minute at which it starts. */
export function doIntervalsOverlap(first: Interval, second: Interval): boolean {
  return first.start === second.start || (first.start < second.end && second.start < first.end);
}

/** Joins intervals that overlap or touch, and returns the result in ascending order. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const interval of [...intervals].sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && interval.start <= previous.end) previous.end = Math.max(previous.end, interval.end);
    else merged.push({ ...interval });
  }
  return merged;
}
