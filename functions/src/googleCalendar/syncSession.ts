import { collections } from "@/domain/collections";
import { chooseSyncAction, type CalendarEvent } from "@/domain/googleCalendar/syncAction";
import { isDraftOpen, type TrainingSession } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { findRecord } from "../core/database";
import { createNotices } from "../notices/createNotices";
import { changeSession } from "../sessions/changeSession";
import { createEvent, deleteEvent, findEvent, rescheduleEvent } from "./adapter/calendarApi";
import { isGoogleError } from "./adapter/googleError";
import type { Connection } from "./connection";
import { findSyncedVersion, getEventId, saveSyncedVersion } from "./eventLinks";

const MAX_ATTEMPT_COUNT = 3;

function createSessionEvent({ calendar, publicUrl }: Connection, session: TrainingSession): Promise<void> {
  const details = {
    id: getEventId(session.id),
    summary: `Training with ${session.dogName}`,
    description: `Moving or deleting this event also changes the session for the family.\n${publicUrl}${routes.session(session.id)}`,
  };
  return createEvent(calendar, details, session);
}

async function revertEvent(
  { trainerId, calendar }: Connection,
  session: TrainingSession,
  event: CalendarEvent,
  reason: string,
): Promise<void> {
  await rescheduleEvent(calendar, event, session);
  await createNotices(
    {
      eventKey: `googleRevert:${session.id}:${event.etag}`,
      recipientIds: [trainerId],
      kind: "session",
      title: `${session.dogName}'s session didn't move`,
      body: `We put it back in Google Calendar. ${reason}`,
      href: routes.session(session.id),
      dogId: session.dogId,
      actorIds: [],
    },
    Date.now(),
  );
}

async function reconcileSession(connection: Connection, sessionId: string): Promise<void> {
  const { trainerId, calendar } = connection;
  // Read in this order, an event that a concurrent sync is updating never passes for a change made at Google.
  const syncedVersion = await findSyncedVersion(connection, sessionId);
  const event = await findEvent(calendar, getEventId(sessionId));
  const [session, account, draft] = await Promise.all([
    findRecord(collections.sessions(trainerId), sessionId),
    findRecord(collections.accounts, trainerId),
    findRecord(collections.drafts(trainerId), sessionId),
  ]);
  if (!session || !account) return;
  const dog = await findRecord(collections.dogs, session.dogId);

  const hasSessionChanged = session.updatedAt !== syncedVersion;
  const action = chooseSyncAction({
    session,
    event,
    hasSessionChanged,
    hasOpenDraft: isDraftOpen(draft),
    isClientDog: dog?.trainerId === trainerId && !dog.archived,
    planTier: account.planTier,
  });
  let sessionUpdatedAt = session.updatedAt;
  switch (action.type) {
    case "createEvent":
      await createSessionEvent(connection, session);
      break;
    case "updateEvent":
      await rescheduleEvent(calendar, action.event, session);
      break;
    case "revertEvent":
      await revertEvent(connection, session, action.event, action.reason);
      break;
    case "deleteEvent":
      await deleteEvent(calendar, action.event.id);
      break;
    case "changeSession":
      sessionUpdatedAt = Date.now();
      await changeSession(trainerId, sessionId, action.change, sessionUpdatedAt);
      break;
  }
  await saveSyncedVersion(connection, sessionId, sessionUpdatedAt);
}

/** Makes a session and its event agree, from their current states. It starts again when a concurrent write wins. */
export async function syncSession(
  connection: Connection,
  sessionId: string,
  attemptNumber = 1,
): Promise<void> {
  try {
    await reconcileSession(connection, sessionId);
  } catch (error) {
    if (!isGoogleError(error, "conflict") || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    await syncSession(connection, sessionId, attemptNumber + 1);
  }
}
