import { randomUUID } from "node:crypto";
import { json, Router, type Request, type RequestHandler } from "express";
import {
  getLatestVersion,
  storeEvent,
  type EventFields,
  type GoogleAccount,
  type StoredCalendar,
  type StoredEvent,
} from "./accounts";

/** Google may return fewer events than asked for; tiny pages make every listing exercise paging. */
const PAGE_SIZE = 2;
const EVENT_ID_PATTERN = /^[a-v0-9]{5,1024}$/;

type ApiResponse = { status: number; body?: object };
type Endpoint<Resource> = (resource: Resource, request: Request) => ApiResponse;

function createError(status: number, reason: string): ApiResponse {
  return {
    status,
    body: { error: { code: status, message: reason, errors: [{ reason, message: reason }] } },
  };
}

function formatEvent({ version, ...fields }: StoredEvent): EventFields & { etag: string } {
  return { ...fields, etag: `"${version}"` };
}

function requireCalendar(endpoint: Endpoint<StoredCalendar>): Endpoint<GoogleAccount> {
  return ({ calendars }, request) => {
    const calendar = calendars.find(({ id }) => id === request.params.calendarId);
    return calendar ? endpoint(calendar, request) : createError(404, "notFound");
  };
}

function requireEvent(
  endpoint: Endpoint<{ calendar: StoredCalendar; event: StoredEvent }>,
): Endpoint<GoogleAccount> {
  return requireCalendar((calendar, request) => {
    const event = calendar.events.find(({ id }) => id === request.params.eventId);
    return event ? endpoint({ calendar, event }, request) : createError(404, "notFound");
  });
}

function insertCalendar(account: GoogleAccount, { body }: Request): ApiResponse {
  const fields = { id: `${randomUUID()}@group.calendar.google.test`, summary: body.summary };
  account.calendars.push({ ...fields, events: [] });
  return { status: 200, body: fields };
}

const getCalendar = requireCalendar(({ id, summary }) => ({ status: 200, body: { id, summary } }));

const listEvents = requireCalendar((calendar, { query }) => {
  // Google can return an empty page before the last one; here the first always is.
  if (query.pageToken === undefined)
    return { status: 200, body: { items: [], nextPageToken: query.syncToken ?? "0" } };
  const includesDeleted = query.syncToken !== undefined || query.showDeleted === "true";
  const remaining = calendar.events.filter(
    ({ version, status }) => version > Number(query.pageToken) && (includesDeleted || status !== "cancelled"),
  );
  const page = remaining.slice(0, PAGE_SIZE);
  const items = page.map((event) =>
    event.status === "cancelled" ? { id: event.id, status: event.status } : formatEvent(event),
  );
  const cursor =
    remaining.length > PAGE_SIZE
      ? { nextPageToken: String(page.at(-1)?.version) }
      : { nextSyncToken: String(getLatestVersion(calendar)) };
  return { status: 200, body: { items, ...cursor } };
});

const insertEvent = requireCalendar((calendar, { body }) => {
  if (!EVENT_ID_PATTERN.test(body.id)) return createError(400, "invalid");
  // A deleted event's id stays taken.
  if (calendar.events.some(({ id }) => id === body.id)) return createError(409, "duplicate");
  return { status: 200, body: formatEvent(storeEvent(calendar, body.id, { status: "confirmed", ...body })) };
});

const getEvent = requireEvent(({ event }) => ({ status: 200, body: formatEvent(event) }));

const patchEvent = requireEvent(({ calendar, event }, { headers, body }) => {
  const expectedEtag = headers["if-match"];
  if (expectedEtag !== undefined && expectedEtag !== formatEvent(event).etag)
    return createError(412, "conditionNotMet");
  const start = { ...event.start, ...body.start };
  const end = { ...event.end, ...body.end };
  if ([start, end].some(({ date, dateTime }) => date && dateTime)) return createError(400, "invalid");
  return {
    status: 200,
    body: formatEvent(storeEvent(calendar, event.id, { ...event, ...body, start, end })),
  };
});

const deleteEvent = requireEvent(({ calendar, event }) => {
  if (event.status === "cancelled") return createError(410, "deleted");
  storeEvent(calendar, event.id, { ...event, status: "cancelled" });
  return { status: 204 };
});

function consumeFault({ faults }: GoogleAccount, method: string): ApiResponse | null {
  const fault = faults.find((candidate) => candidate.count > 0 && (candidate.method ?? method) === method);
  if (!fault) return null;
  fault.count -= 1;
  return createError(fault.status, fault.reason);
}

/** The part of the Calendar API v3 that the adapter uses. */
export function createCalendarRouter(accounts: GoogleAccount[]): Router {
  function createHandler(endpoint: Endpoint<GoogleAccount>): RequestHandler {
    return (request, response) => {
      const accessToken = request.get("Authorization")?.replace("Bearer ", "") ?? "";
      const account = accounts.find(({ accessTokens }) => accessTokens.includes(accessToken));
      const { status, body } = account
        ? (consumeFault(account, request.method) ?? endpoint(account, request))
        : createError(401, "authError");
      account?.requests.push({ method: request.method, status });
      response.status(status).json(body);
    };
  }

  return Router()
    .use(json())
    .post("/calendars", createHandler(insertCalendar))
    .get("/calendars/:calendarId", createHandler(getCalendar))
    .get("/calendars/:calendarId/events", createHandler(listEvents))
    .post("/calendars/:calendarId/events", createHandler(insertEvent))
    .get("/calendars/:calendarId/events/:eventId", createHandler(getEvent))
    .patch("/calendars/:calendarId/events/:eventId", createHandler(patchEvent))
    .delete("/calendars/:calendarId/events/:eventId", createHandler(deleteEvent));
}
