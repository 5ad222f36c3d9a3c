import { expect, test } from "vitest";
import { DAY_MS } from "../dates";
import type { TrainingSession } from "../records/session";
import { chooseSyncAction } from "./syncAction";

const times = { start: Date.parse("2027-03-01T14:00Z"), end: Date.parse("2027-03-01T15:00Z") };
const movedTimes = { start: times.start + DAY_MS, end: times.end + DAY_MS };
const session: TrainingSession = {
  ...times,
  id: "session",
  dogId: "biscuit",
  dogName: "Biscuit",
  status: "planned",
  externalEventId: "event",
  updatedAt: 1,
};
const cancelledSession: TrainingSession = { ...session, status: "cancelled" };
const event = { id: "event", etag: "1", isDeleted: false, times };
const movedEvent = { ...event, times: movedTimes };
const deletedEvent = { ...event, isDeleted: true, times: null };

function chooseAction(overrides: Partial<Parameters<typeof chooseSyncAction>[0]>) {
  return chooseSyncAction({
    session,
    event,
    hasSessionChanged: false,
    hasOpenDraft: false,
    isClientDog: true,
    planTier: "pro",
    ...overrides,
  });
}

test("a session without an event gets one", () => {
  expect(chooseAction({ event: null }).type).toBe("createEvent");
});

test("a cancelled session without an event gets none", () => {
  expect(chooseAction({ session: cancelledSession, event: null }).type).toBe("none");
});

test("milliseconds that Google dropped are not a move", () => {
  expect(chooseAction({ session: { ...session, start: times.start + 250 } }).type).toBe("none");
});

test("a move at Google moves the session", () => {
  expect(chooseAction({ event: movedEvent })).toEqual({ type: "changeSession", change: movedTimes });
});

test("a deletion at Google cancels the session, without Pro too", () => {
  expect(chooseAction({ event: deletedEvent, planTier: "free" })).toEqual({
    type: "changeSession",
    change: { status: "cancelled" },
  });
});

test.each([
  ["moved", movedEvent],
  ["deleted", deletedEvent],
])("a changed session wins over a %s event", (_, changedEvent) => {
  expect(chooseAction({ event: changedEvent, hasSessionChanged: true }).type).toBe("updateEvent");
});

test("the restored event of a cancelled session is deleted again", () => {
  expect(chooseAction({ session: cancelledSession }).type).toBe("deleteEvent");
});

test("deleting the event of a finished session changes nothing", () => {
  expect(chooseAction({ session: { ...session, status: "done" }, event: deletedEvent }).type).toBe("none");
});

test.each([
  [
    "This session is already confirmed.",
    { event: movedEvent, session: { ...session, status: "done" as const } },
  ],
  ["Biscuit is no longer your client.", { event: movedEvent, isClientDog: false }],
  ["Moving a session needs Treatpouch Pro.", { event: movedEvent, planTier: "free" as const }],
  ["A session needs a start and an end time.", { event: { ...event, times: null } }],
  ["A session can last up to 12 hours.", { event: { ...event, times: { ...times, end: movedTimes.end } } }],
])("a refused move is reverted: %s", (reason, overrides) => {
  expect(chooseAction(overrides)).toMatchObject({ type: "revertEvent", reason });
});

test("deleting the event of a session with an open draft does not cancel the session", () => {
  expect(chooseAction({ event: deletedEvent, hasOpenDraft: true }).type).toBe("none");
});
