import { z } from "zod";
import { ALL_WEEKDAYS, convertMinutesToTime } from "../dates";
import { LIMITS } from "../limits";
import { timeSchema, weekdaysSchema } from "../records/fields";
import type { Availability } from "../records/household";
import { getWindowInterval, mergeIntervals, type TimeWindow } from "./intervals";

export const EMPTY_AVAILABILITY: Availability = { windows: [], isManual: false };

export const MAX_WINDOWS_PER_DAY = LIMITS.availabilityWindowCount / ALL_WEEKDAYS.length;

const windowFormSchema = z
  .object({
    start: timeSchema,
    // A window that lasts until midnight ends at the last minute of its own day.
    end: timeSchema.overwrite((time) => (time === "00:00" ? "23:59" : time)),
  })
  .refine(({ start, end }) => start < end, {
    path: ["end"],
    error: "The end has to be after the start.",
    when: ({ issues }) => issues.length === 0,
  });

export const freeTimeFormSchema = z.object({
  windows: z.array(windowFormSchema).max(MAX_WINDOWS_PER_DAY),
  weekdays: weekdaysSchema,
});

/** A day without windows starts from a suggestion, and a household's first windows apply to every day. */
export function createFreeTimeFormValues(
  availability: Availability,
  weekday: number,
): z.input<typeof freeTimeFormSchema> {
  const windows = listWindows(availability, weekday);
  return {
    windows: windows.length > 0 ? windows : [{ start: "17:00", end: "19:00" }],
    weekdays: availability.windows.length > 0 ? [weekday] : ALL_WEEKDAYS,
  };
}

export function listWindows(availability: Availability, weekday: number): TimeWindow[] {
  return mergeWindows(availability.windows.filter((window) => window.weekday === weekday));
}

/** Gives each of `weekdays` exactly `windows`, with overlaps merged. */
export function replaceWindows(
  availability: Availability,
  weekdays: number[],
  windows: TimeWindow[],
): Availability {
  const keptWindows = availability.windows.filter((window) => !weekdays.includes(window.weekday));
  const newWindows = weekdays.flatMap((weekday) =>
    mergeWindows(windows).map((window) => ({ ...window, weekday })),
  );
  return { ...availability, windows: [...keptWindows, ...newWindows] };
}

function mergeWindows(windows: TimeWindow[]): TimeWindow[] {
  return mergeIntervals(windows.map(getWindowInterval)).map(({ start, end }) => ({
    start: convertMinutesToTime(start),
    end: convertMinutesToTime(end),
  }));
}
