import fc from "fast-check";
import { EMPTY_AVAILABILITY, listWindows, replaceWindows } from "@/domain/arranging/availability";
import type { DayItem } from "@/domain/arranging/dayItem";
import { convertMinutesToTime, convertTimeToMinutes } from "@/domain/dates";

/** Parses windows written as "18:00-19:00". */
export function parseWindows(...texts: string[]) {
  return texts.map((text) => {
    const [start = "", end = ""] = text.split("-");
    return { start, end };
  });
}

/** Defaults to a 15-minute exercise that the scheduler is to place. */
export function buildDayItem(key: string, overrides: Partial<DayItem> = {}): DayItem {
  return {
    key,
    kind: "exercise",
    title: key,
    sourceId: key,
    durationMin: 15,
    time: null,
    mode: "auto",
    otherDogName: null,
    ...overrides,
  };
}

export function getTimesByKey(items: DayItem[]) {
  return Object.fromEntries(items.map(({ key, time }) => [key, time]));
}

/** The minutes between two timed items; negative when they overlap. */
export function measureGapMin(first: DayItem, second: DayItem) {
  const firstStart = convertTimeToMinutes(first.time!);
  const secondStart = convertTimeToMinutes(second.time!);
  return Math.max(
    secondStart - firstStart - (first.durationMin ?? 0),
    firstStart - secondStart - (second.durationMin ?? 0),
  );
}

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

// Times are multiples of 5 minutes between 16:00 and 23:55, so that items and windows often meet.
const minuteArbitrary = fc.integer({ min: 192, max: 287 }).map((step) => step * 5);
const durationArbitrary = fc.constantFrom(1, 5, 10, 15, 30, 45, 90);

const windowsArbitrary = fc
  .array(fc.tuple(minuteArbitrary, fc.constantFrom(15, 30, 60, 120)), { maxLength: 4 })
  .map((spans) =>
    spans.map(([start, lengthMin]) => ({
      start: convertMinutesToTime(start),
      end: convertMinutesToTime(Math.min(start + lengthMin, 1439)),
    })),
  )
  .map((windows) => listWindows(replaceWindows(EMPTY_AVAILABILITY, [0], windows), 0));

const autoFieldsArbitrary = fc.record({
  kind: fc.constantFrom("exercise", "walk", "custom"),
  sourceId: fc.constantFrom("settle", "recall", "heel"),
  durationMin: durationArbitrary,
});

const pinnedFieldsArbitrary = fc.record({
  mode: fc.constantFrom("fixed", "logged", "handPlaced"),
  time: fc.option(minuteArbitrary.map(convertMinutesToTime)),
  durationMin: fc.option(durationArbitrary),
});

export const dayArbitrary = fc.record({
  windows: windowsArbitrary,
  items: fc
    .array(
      fc.oneof(
        { arbitrary: autoFieldsArbitrary, weight: 2 },
        { arbitrary: pinnedFieldsArbitrary, weight: 1 },
      ),
      {
        minLength: 1,
        maxLength: 12,
      },
    )
    .map((fields) => fields.map((overrides, index) => buildDayItem(`item${index}`, overrides))),
});
