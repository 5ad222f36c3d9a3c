import { describe, expect, test } from "vitest";
import { disconnectGoogleCalendarCallable } from "@/domain/callables/googleCalendar";
import { cancelSessionCallable, moveSessionCallable } from "@/domain/callables/sessions";
import { collections } from "@/domain/collections";
import { runScheduledFunction } from "../../dev/runner/emulators";
import { getDogDate, seedClientFamily } from "../../dev/seed/dogs";
import type { SeededUser } from "../../dev/seed/users";
import {
  formatGoogleTimes,
  getGoogleAccount,
  listGoogleEvents,
  saveGoogleEvent,
  updateGoogleAccount,
} from "../../dev/standIns/google/control";
import { getRecord, listRecords } from "../../functions/src/core/database";
import {
  bookSession,
  connectCalendar,
  getSessionTimes,
  seedSyncedSession,
  syncCalendarAs,
} from "../support/googleCalendar";
import { callAs } from "../support/server";

const OUTAGE = { status: 503, reason: "backendError", count: 1_000 };

function getSession(trainer: SeededUser, sessionId: string) {
  return getRecord(collections.sessions(trainer.id), sessionId);
}

async function getConnectionStatus(trainer: SeededUser) {
  return (await getRecord(collections.accounts, trainer.id)).googleCalendarStatus;
}

async function listNoticeTitles(user: SeededUser) {
  return (await listRecords({ collection: collections.notices(user.id) })).map(({ title }) => title);
}

describe("from the app to Google", () => {
  test("a booking creates an event", async () => {
    const { trainer, dog } = await seedClientFamily();
    await connectCalendar(trainer);

    await bookSession(trainer, dog);

    await expect
      .poll(() => listGoogleEvents(trainer.email))
      .toMatchObject([{ summary: "Training with Biscuit", ...formatGoogleTimes(getSessionTimes(dog, 1)) }]);
  });

  test("a move updates the event", async () => {
    const { trainer, dog, sessionId } = await seedSyncedSession();

    await callAs(trainer, moveSessionCallable, { sessionId, ...getSessionTimes(dog, 2) });

    await expect
      .poll(() => listGoogleEvents(trainer.email))
      .toMatchObject([formatGoogleTimes(getSessionTimes(dog, 2))]);
  });

  test("a cancellation deletes the event", async () => {
    const { trainer, sessionId } = await seedSyncedSession();

    await callAs(trainer, cancelSessionCallable, { sessionId });

    await expect.poll(() => listGoogleEvents(trainer.email)).toEqual([]);
  });

  test("simultaneous first syncs create one event for each session", async () => {
    const { trainer, dog } = await seedClientFamily();
    for (const dayOffset of [1, 2, 3, 4]) await bookSession(trainer, dog, dayOffset);
    await connectCalendar(trainer);

    await Promise.all([syncCalendarAs(trainer), syncCalendarAs(trainer)]);

    expect(await listGoogleEvents(trainer.email)).toHaveLength(4);
  });

  test("409: an insert whose id is taken becomes an update", async () => {
    const { trainer, dog, sessionId } = await seedSyncedSession();
    await updateGoogleAccount(trainer.email, {
      faults: [{ method: "GET", status: 404, reason: "notFound", count: 1 }],
    });

    await callAs(trainer, moveSessionCallable, { sessionId, ...getSessionTimes(dog, 2) });

    await expect
      .poll(() => listGoogleEvents(trainer.email))
      .toMatchObject([formatGoogleTimes(getSessionTimes(dog, 2))]);
    expect((await getGoogleAccount(trainer.email)).requests).toContainEqual({ method: "POST", status: 409 });
  });

  test("a booking made while Google is down succeeds, and the schedule sends it afterwards", async () => {
    const { trainer, dog } = await seedSyncedSession();
    await updateGoogleAccount(trainer.email, { faults: [OUTAGE] });
    await bookSession(trainer, dog, 2);
    await expect(syncCalendarAs(trainer)).rejects.toThrow("We couldn't reach Google Calendar");
    await updateGoogleAccount(trainer.email, { faults: [] });

    await runScheduledFunction("syncGoogleCalendars");

    expect(await listGoogleEvents(trainer.email)).toHaveLength(2);
  });
});

describe("from Google to the app", () => {
  test("the schedule brings a move back, and the family is told", async () => {
    const { trainer, owner, dog, sessionId, eventId } = await seedSyncedSession();
    await saveGoogleEvent(trainer.email, eventId, formatGoogleTimes(getSessionTimes(dog, 3)));

    await runScheduledFunction("syncGoogleCalendars");

    expect(await getSession(trainer, sessionId)).toMatchObject(getSessionTimes(dog, 3));
    await expect.poll(() => listNoticeTitles(owner)).toContain("Session moved");
  });

  test("a deletion cancels the session", async () => {
    const { trainer, sessionId, eventId } = await seedSyncedSession();
    await saveGoogleEvent(trainer.email, eventId, { status: "cancelled" });

    await syncCalendarAs(trainer);

    expect((await getSession(trainer, sessionId)).status).toBe("cancelled");
  });

  test("an imported move does not echo in either direction", async () => {
    const { trainer, dog, sessionId, eventId } = await seedSyncedSession();
    const movedEvent = await saveGoogleEvent(
      trainer.email,
      eventId,
      formatGoogleTimes(getSessionTimes(dog, 3)),
    );
    await syncCalendarAs(trainer);
    const movedSession = await getSession(trainer, sessionId);

    await Promise.all([syncCalendarAs(trainer), syncCalendarAs(trainer)]);

    expect(await listGoogleEvents(trainer.email)).toEqual([movedEvent]);
    expect(await getSession(trainer, sessionId)).toEqual(movedSession);
  });

  test("an event that the trainer added by hand is left alone", async () => {
    const { trainer, dog } = await seedSyncedSession();
    const ownEvent = await saveGoogleEvent(
      trainer.email,
      "dentist",
      formatGoogleTimes(getSessionTimes(dog, 3)),
    );

    await syncCalendarAs(trainer);

    expect(await listGoogleEvents(trainer.email)).toContainEqual(ownEvent);
  });

  test("an event made all-day is reverted, and the trainer is told", async () => {
    const { trainer, dog, eventId } = await seedSyncedSession();
    await saveGoogleEvent(trainer.email, eventId, {
      start: { date: getDogDate(dog, 1) },
      end: { date: getDogDate(dog, 2) },
    });

    await syncCalendarAs(trainer);

    expect(await listGoogleEvents(trainer.email)).toMatchObject([formatGoogleTimes(getSessionTimes(dog, 1))]);
    await expect.poll(() => listNoticeTitles(trainer)).toEqual(["Biscuit's session didn't move"]);
  });

  test("an event deleted while disconnected is restored instead of cancelling its session", async () => {
    const { trainer, sessionId, eventId } = await seedSyncedSession();
    await callAs(trainer, disconnectGoogleCalendarCallable, {});
    await saveGoogleEvent(trainer.email, eventId, { status: "cancelled" });
    await connectCalendar(trainer);

    await syncCalendarAs(trainer);

    expect((await getSession(trainer, sessionId)).status).toBe("planned");
    expect(await listGoogleEvents(trainer.email)).toHaveLength(1);
  });
});

describe("lost access", () => {
  test("invalid_grant: a revoked grant asks the trainer to reconnect", async () => {
    const { trainer, dog } = await seedSyncedSession();
    await updateGoogleAccount(trainer.email, { refreshTokens: [], accessTokens: [] });

    await bookSession(trainer, dog, 2);

    await expect.poll(() => listNoticeTitles(trainer)).toEqual(["Reconnect Google Calendar"]);
    expect(await getConnectionStatus(trainer)).toBe("reconnectRequired");
  });

  test("deleting the whole calendar asks to reconnect and cancels no session", async () => {
    const { trainer, sessionId } = await seedSyncedSession();
    await updateGoogleAccount(trainer.email, { calendars: [] });

    await syncCalendarAs(trainer);

    expect(await getConnectionStatus(trainer)).toBe("reconnectRequired");
    expect((await getSession(trainer, sessionId)).status).toBe("planned");
  });

  test("reconnecting after the calendar was deleted fills a new one", async () => {
    const { trainer, eventId } = await seedSyncedSession();
    await updateGoogleAccount(trainer.email, { calendars: [] });
    await connectCalendar(trainer);

    await syncCalendarAs(trainer);

    expect(await listGoogleEvents(trainer.email)).toMatchObject([{ id: eventId }]);
  });
});
