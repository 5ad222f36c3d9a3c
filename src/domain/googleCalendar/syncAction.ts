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
  /** False once the trainer link has ended or the dog is deleted. */
  isClientDog: boolean;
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
function chooseMoveAction({ session, isClientDog, planTier }: SyncState, event: CalendarEvent): SyncAction {
  const createRevertAction = (reason: string): SyncAction => ({ type: "revertEvent", event, reason });
  const { times } = event;
  if (session.status === "done") return createRevertAction("This session is already confirmed.");
  if (!isClientDog) return createRevertAction(`${session.dogName} is no longer your client.`);
  if (planTier !== "pro") return createRevertAction("Moving a session needs Treatpouch Pro.");
  if (!times) return createRevertAction("A session needs a start and an end time.");
  const issue = moveSessionCallable.input.safeParse({ sessionId: session.id, ...times }).error?.issues[0];
  return issue ? createRevertAction(issue.message) : { type: "changeSession", change: times };
}

/** Chooses what makes a session and its event agree. When both changed the session wins: the family knows its time. */
export function chooseSyncAction(state: SyncState): SyncAction {
  const { session, event, hasSessionChanged, hasOpenDraft } = state;
  if (!event) return { type: session.status === "cancelled" ? "none" : "createEvent" };
  if (matchesEvent(session, event)) return { type: "none" };
  if (session.status === "cancelled") return { type: "deleteEvent", event };
  if (hasSessionChanged) return { type: "updateEvent", event };
  if (!event.isDeleted) return chooseMoveAction(state, event);
  if (session.status === "done" || hasOpenDraft) return { type: "none" };
  return { type: "changeSession", change: { status: "cancelled" } };
}
