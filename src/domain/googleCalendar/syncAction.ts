import { moveSessionCallable } from "../callables/sessions";
import type { SessionTimes } from "../coaching/sessionTimes";
import type { TrainingSession } from "../records/session";
import type { PlanTier } from "../records/user";

export type CalendarEvent = {
  id: string;
  /** Identifies the version of the event that was read. */
  etag: string;
  isDeleted: boolean;
  /** Null for an all-day event, and for a deleted one that Google reports by id alone. */
  times: SessionTimes | null;
};

type SyncAction =
  | { type: "none" | "createEvent" }
  | { type: "updateEvent" | "deleteEvent"; event: CalendarEvent }
  | { type: "changeSession"; change: SessionTimes | { status: "cancelled" } }
  /** Undoes a move at Google that the app would have refused. `reason` is shown to the trainer. */
  | { type: "revertEvent"; event: CalendarEvent; reason: string };

type SyncState = {
  session: TrainingSession;
  /** Null when Google has never had the event. */
  event: CalendarEvent | null;
  /** Whether the session has changed since it last matched its event. */
  hasSessionChanged: boolean;
  /** Cancelling such a session would discard its write-up. */
  hasOpenDraft: boolean;
  planTier: PlanTier;
};

/** Google stores whole seconds. */
function isSameSecond(firstMs: number, secondMs: number): boolean {
  return Math.floor(firstMs / 1_000) === Math.floor(secondMs / 1_000);
}

export function matchesEvent(session: TrainingSession, { isDeleted, times }: CalendarEvent): boolean {
  if (session.status === "cancelled") return isDeleted;
  if (isDeleted || !times) return false;
  return isSameSecond(session.start, times.start) && isSameSecond(session.end, times.end);
}

/** A move at Google passes the same checks as a move in the app. */
function chooseMoveAction(sessionId: string, event: CalendarEvent, planTier: PlanTier): SyncAction {
  const { times } = event;
  if (planTier !== "pro")
    return { type: "revertEvent", event, reason: "Moving a session needs Treatpouch Pro." };
  if (!times) return { type: "revertEvent", event, reason: "A session needs a start and an end time." };
  const issue = moveSessionCallable.input.safeParse({ sessionId, ...times }).error?.issues[0];
  return issue
    ? { type: "revertEvent", event, reason: issue.message }
    : { type: "changeSession", change: times };
}

/** Chooses what makes a session and its event agree. When both changed the session wins: the family knows its time. */
export function chooseSyncAction({
  session,
  event,
  hasSessionChanged,
  hasOpenDraft,
  planTier,
}: SyncState): SyncAction {
  if (!event) return { type: session.status === "cancelled" ? "none" : "createEvent" };
  if (matchesEvent(session, event)) return { type: "none" };
  if (session.status === "cancelled") return { type: "deleteEvent", event };
  if (hasSessionChanged) return { type: "updateEvent", event };
  if (session.status === "done" || (event.isDeleted && hasOpenDraft)) return { type: "none" };
  if (event.isDeleted) return { type: "changeSession", change: { status: "cancelled" } };
  return chooseMoveAction(session.id, event, planTier);
}
