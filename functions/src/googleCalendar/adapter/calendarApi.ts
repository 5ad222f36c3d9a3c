import type { calendar_v3 } from "@googleapis/calendar";
import type { SessionTimes } from "@/domain/coaching/sessionTimes";
import type { CalendarEvent } from "@/domain/googleCalendar/syncAction";
import type { ServerServices } from "../../services";
import { classifyLibraryError, GoogleError, ignoreGoogleErrors, throwGoogleError } from "./googleError";
import { createOAuthClient, getGoogleSettings } from "./oauth";

const MAX_RETRY_COUNT = 3;

type CalendarApi = calendar_v3.Calendar;

/** One calendar, with the authorized client that reaches it. */
export type Calendar = { api: CalendarApi; calendarId: string };

/** The library retries transient failures with exponential backoff. */
export async function createCalendarApi(
  services: ServerServices,
  refreshToken: string,
): Promise<CalendarApi> {
  const library = await import("@googleapis/calendar");
  const auth = await createOAuthClient(services);
  auth.setCredentials({ refresh_token: refreshToken });
  return library.calendar({
    version: "v3",
    auth,
    rootUrl: getGoogleSettings(services).endpoints.apiOrigin,
    retryConfig: {
      // The default skips POST, PATCH and the rate limits that Google reports with status 403.
      shouldRetry: (error) =>
        classifyLibraryError(error) === "transient" &&
        (error.config.retryConfig?.currentRetryAttempt ?? 0) < MAX_RETRY_COUNT,
    },
  });
}

export async function hasCalendar(api: CalendarApi, calendarId: string): Promise<boolean> {
  const response = await api.calendars
    .get({ calendarId })
    .catch(throwGoogleError)
    .catch(ignoreGoogleErrors("notFound"));
  return response !== null;
}

/** Resolves to the new calendar's id. */
export async function createCalendar(api: CalendarApi, summary: string, timeZone: string): Promise<string> {
  // Google chooses the id, so a retry could create a second calendar.
  const options = { retryConfig: { shouldRetry: () => false } };
  const { data } = await api.calendars
    .insert({ requestBody: { summary, timeZone } }, options)
    .catch(throwGoogleError);
  if (!data.id) throw new GoogleError("failed", "calendars.insert returned no id");
  return data.id;
}

function parseEvent({ id, etag, status, start, end }: calendar_v3.Schema$Event): CalendarEvent {
  return {
    id: id ?? "",
    etag: etag ?? "",
    isDeleted: status === "cancelled",
    times:
      start?.dateTime && end?.dateTime
        ? { start: Date.parse(start.dateTime), end: Date.parse(end.dateTime) }
        : null,
  };
}

function formatTimes({ start, end }: SessionTimes): Pick<calendar_v3.Schema$Event, "start" | "end"> {
  // A patch merges nested fields, so `date` is cleared in case the event was made all-day.
  return {
    start: { dateTime: new Date(start).toISOString(), date: null },
    end: { dateTime: new Date(end).toISOString(), date: null },
  };
}

/** Also finds a deleted event. Resolves to null when the event or its calendar does not exist. */
export async function findEvent(
  { api, calendarId }: Calendar,
  eventId: string,
): Promise<CalendarEvent | null> {
  const response = await api.events
    .get({ calendarId, eventId })
    .catch(throwGoogleError)
    .catch(ignoreGoogleErrors("notFound"));
  return response && parseEvent(response.data);
}

/** Rejects with a "conflict" when `id` is taken. */
export async function createEvent(
  { api, calendarId }: Calendar,
  details: { id: string; summary: string; description: string },
  times: SessionTimes,
): Promise<void> {
  await api.events
    .insert({ calendarId, requestBody: { ...details, ...formatTimes(times) } })
    .catch(throwGoogleError);
}

/**
 * Sets an event's times and restores it if deleted, keeping whatever else the trainer edited. Rejects with a
 * "conflict" when the event no longer has `etag`.
 */
export async function rescheduleEvent(
  { api, calendarId }: Calendar,
  { id: eventId, etag }: CalendarEvent,
  times: SessionTimes,
): Promise<void> {
  const requestBody = { status: "confirmed", ...formatTimes(times) };
  await api.events
    .patch({ calendarId, eventId, requestBody }, { headers: { "If-Match": etag } })
    .catch(throwGoogleError);
}

export async function deleteEvent({ api, calendarId }: Calendar, eventId: string): Promise<void> {
  await api.events.delete({ calendarId, eventId }).catch(throwGoogleError).catch(ignoreGoogleErrors("gone"));
}

type EventChanges = { events: CalendarEvent[]; nextSyncToken: string | null };

async function listAllPages({ api, calendarId }: Calendar, syncToken?: string): Promise<EventChanges> {
  const events: CalendarEvent[] = [];
  let page: calendar_v3.Schema$Events = {};
  do {
    const pageToken = page.nextPageToken ?? undefined;
    page = (
      await api.events.list({ calendarId, syncToken, pageToken, showDeleted: true }).catch(throwGoogleError)
    ).data;
    events.push(...(page.items ?? []).map(parseEvent));
  } while (page.nextPageToken);
  return { events, nextSyncToken: page.nextSyncToken ?? null };
}

/** Lists the events changed since `syncToken`, or every event when it is null or has expired. */
export async function listChangedEvents(calendar: Calendar, syncToken: string | null): Promise<EventChanges> {
  const changes =
    syncToken === null ? null : await listAllPages(calendar, syncToken).catch(ignoreGoogleErrors("gone"));
  return changes ?? listAllPages(calendar);
}
