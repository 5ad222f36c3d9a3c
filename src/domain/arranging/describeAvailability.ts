import type { Formatter } from "../formatter";
import type { Availability } from "../records/household";
import { joinDetails } from "../text";
import { listWindows } from "./availability";
import type { TimeWindow } from "./intervals";

/** Formats "18:00–19:00" or "6:00–7:00 PM": a day period that both ends share is written once. */
export function formatWindow({ start, end }: TimeWindow, { formatTime }: Formatter): string {
  const endText = formatTime(end);
  const dayPeriod = /\D*$/.exec(endText)?.[0] ?? "";
  return `${formatTime(start).replace(dayPeriod, "")}–${endText}`;
}

export function describeWindows(windows: TimeWindow[], formatter: Formatter): string {
  return windows.length === 0
    ? "Not free"
    : windows.map((window) => formatWindow(window, formatter)).join(", ");
}

/** Names the days that have windows, and the windows too when those days share them. */
export function describeAvailability(availability: Availability, formatter: Formatter): string {
  if (availability.isManual) return "Times are set by hand";
  const weekdays = [...new Set(availability.windows.map(({ weekday }) => weekday))];
  if (weekdays.length === 0) return "Not set yet";
  const [firstText, ...otherTexts] = weekdays.map((weekday) =>
    describeWindows(listWindows(availability, weekday), formatter),
  );
  return joinDetails([
    formatter.formatWeekdays(weekdays),
    otherTexts.every((text) => text === firstText) && firstText,
  ]);
}
