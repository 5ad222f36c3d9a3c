import createCalendar, { ICalEventTransparency } from "ical-generator";
import type { FeedEvent } from "./listDogEvents";

const REFRESH_HINT_SECONDS = 60 * 60;

/** Renders RFC 5545 text. Times are in UTC, so the calendar needs no VTIMEZONE. */
export function renderCalendar(events: FeedEvent[], publicUrl: string): string {
  const calendar = createCalendar({
    name: "Treatpouch",
    prodId: { company: "Treatpouch", product: "Daily plan" },
    ttl: REFRESH_HINT_SECONDS,
    events: events.map((event) => ({
      id: `${event.id}@treatpouch`,
      sequence: event.sequence,
      stamp: new Date(event.revisedAt),
      allDay: event.isAllDay,
      start: new Date(event.startMs),
      end: new Date(event.endMs),
      summary: event.summary,
      description: event.description,
      url: `${publicUrl}${event.href}`,
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  });
  // ical-generator omits the last line's terminator.
  return `${calendar.toString()}\r\n`;
}
