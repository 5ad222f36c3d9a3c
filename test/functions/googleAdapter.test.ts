import { expect, test } from "vitest";
import { DAY_MS } from "@/domain/dates";
import { createDevServices } from "../../dev/functions/services";
import { createTestEmail } from "../../dev/seed/users";
import {
  allowConsent,
  getGoogleAccount,
  listGoogleEvents,
  saveGoogleEvent,
  updateGoogleAccount,
} from "../../dev/standIns/google/control";
import {
  createCalendar,
  createCalendarApi,
  createEvent,
  deleteEvent,
  findEvent,
  listChangedEvents,
  rescheduleEvent,
  type Calendar,
} from "../../functions/src/googleCalendar/adapter/calendarApi";
import { createConsentUrl, exchangeCode } from "../../functions/src/googleCalendar/adapter/oauth";

const EVENT_ID = "event0";
const TIMES = { start: Date.parse("2027-03-01T14:00Z"), end: Date.parse("2027-03-01T15:00Z") };
const MOVED_TIMES = { start: TIMES.start + DAY_MS, end: TIMES.end + DAY_MS };

function createTestEvent(calendar: Calendar, id: string) {
  return createEvent(calendar, { id, summary: "Training", description: "" }, TIMES);
}

async function createCalendarWithEvent() {
  const services = createDevServices();
  const email = createTestEmail();
  const { consentUrl, codeVerifier } = await createConsentUrl(services, "state");
  const code = (await allowConsent(consentUrl, email)).searchParams.get("code")!;
  const api = await createCalendarApi(services, await exchangeCode(services, code, codeVerifier));
  const calendar = { api, calendarId: await createCalendar(api, "Sessions", "UTC") };
  await createTestEvent(calendar, EVENT_ID);
  return { email, calendar };
}

test("401: refreshes the access token and repeats the request", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  await updateGoogleAccount(email, { accessTokens: [] });

  expect(await findEvent(calendar, EVENT_ID)).toMatchObject({ times: TIMES });
});

test("invalid_grant: reports a revoked grant", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  await updateGoogleAccount(email, { accessTokens: [], refreshTokens: [] });

  await expect(findEvent(calendar, EVENT_ID)).rejects.toMatchObject({ kind: "invalidGrant" });
});

test("409: reports a conflict for a repeated insert", async () => {
  const { calendar } = await createCalendarWithEvent();

  await expect(createTestEvent(calendar, EVENT_ID)).rejects.toMatchObject({ kind: "conflict" });
});

test("412: reports a conflict when the event changed after it was read", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  const staleEvent = await findEvent(calendar, EVENT_ID);
  await saveGoogleEvent(email, EVENT_ID, { summary: "Renamed" });

  await expect(rescheduleEvent(calendar, staleEvent!, MOVED_TIMES)).rejects.toMatchObject({
    kind: "conflict",
  });
});

test("410: deleting a deleted event succeeds", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  await deleteEvent(calendar, EVENT_ID);

  await deleteEvent(calendar, EVENT_ID);

  expect((await getGoogleAccount(email)).requests.at(-1)).toEqual({ method: "DELETE", status: 410 });
});

test("410: an expired sync token falls back to a full listing", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  const { nextSyncToken } = await listChangedEvents(calendar, null);
  await updateGoogleAccount(email, { faults: [{ status: 410, reason: "fullSyncRequired", count: 1 }] });

  expect((await listChangedEvents(calendar, nextSyncToken)).events).toMatchObject([{ id: EVENT_ID }]);
});

test.each([
  { status: 429, reason: "rateLimitExceeded" },
  { status: 403, reason: "userRateLimitExceeded" },
  { status: 500, reason: "backendError" },
])("$status: retries an insert that fails with $reason", async (fault) => {
  const { email, calendar } = await createCalendarWithEvent();
  await updateGoogleAccount(email, { requests: [], faults: [{ ...fault, count: 2 }] });

  await createTestEvent(calendar, "event1");

  const { requests } = await getGoogleAccount(email);
  expect(requests.map(({ status }) => status)).toEqual([fault.status, fault.status, 200]);
});

test("429: stops after three retries", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  await updateGoogleAccount(email, {
    requests: [],
    faults: [{ status: 429, reason: "rateLimitExceeded", count: 100 }],
  });

  await expect(findEvent(calendar, EVENT_ID)).rejects.toMatchObject({ kind: "transient" });

  expect((await getGoogleAccount(email)).requests).toHaveLength(4);
});

test("creating a calendar is not retried", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  await updateGoogleAccount(email, { faults: [{ status: 500, reason: "backendError", count: 1 }] });

  await expect(createCalendar(calendar.api, "Second", "UTC")).rejects.toMatchObject({ kind: "transient" });
});

test("paging: a listing follows every page, an empty one included", async () => {
  const { calendar } = await createCalendarWithEvent();
  const addedIds = ["event1", "event2", "event3", "event4"];
  for (const id of addedIds) await createTestEvent(calendar, id);

  const { events } = await listChangedEvents(calendar, null);

  expect(events.map(({ id }) => id)).toEqual([EVENT_ID, ...addedIds]);
});

test("a sync token lists only later changes, with a deletion that carries only its id", async () => {
  const { calendar } = await createCalendarWithEvent();
  await createTestEvent(calendar, "event1");
  const { nextSyncToken } = await listChangedEvents(calendar, null);
  await deleteEvent(calendar, "event1");

  expect((await listChangedEvents(calendar, nextSyncToken)).events).toMatchObject([
    { id: "event1", isDeleted: true, times: null },
  ]);
});

test("rescheduling keeps a title that was edited at Google", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  await saveGoogleEvent(email, EVENT_ID, { summary: "Bring the long line" });

  await rescheduleEvent(calendar, (await findEvent(calendar, EVENT_ID))!, MOVED_TIMES);

  expect(await listGoogleEvents(email)).toMatchObject([
    { summary: "Bring the long line", start: { dateTime: "2027-03-02T14:00:00Z" } },
  ]);
});

test("a time with a zone offset is read as the same instant", async () => {
  const { email, calendar } = await createCalendarWithEvent();
  await saveGoogleEvent(email, EVENT_ID, { start: { dateTime: "2027-03-01T09:00:00-05:00" } });

  expect(await findEvent(calendar, EVENT_ID)).toMatchObject({ times: TIMES });
});
