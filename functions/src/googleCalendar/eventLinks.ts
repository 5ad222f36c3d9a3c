import { collections } from "@/domain/collections";
import { googleCollections } from "@/domain/records/googleCalendar";
import { findRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { hashText } from "../core/tokens";
import type { Connection } from "./connection";

/** Deterministic, so that a repeated insert conflicts instead of duplicating. Google allows only `a-v0-9`. */
export function getEventId(sessionId: string): string {
  return hashText(sessionId);
}

/** Resolves to the `updatedAt` that the session had when it last matched its event under this grant. */
export async function findSyncedVersion(
  { trainerId, grant }: Connection,
  sessionId: string,
): Promise<number | null> {
  const link = await findRecord(googleCollections.eventLinks(trainerId), sessionId);
  return link?.connectedAt === grant.connectedAt ? link.sessionUpdatedAt : null;
}

/** Records that the session matches its event, unless its `updatedAt` is no longer `sessionUpdatedAt`. */
export function saveSyncedVersion(
  { trainerId, grant }: Connection,
  sessionId: string,
  sessionUpdatedAt: number,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const sessions = collections.sessions(trainerId);
    const session = await findRecord(sessions, sessionId, transaction);
    if (session?.updatedAt !== sessionUpdatedAt) return;
    const link = { id: sessionId, connectedAt: grant.connectedAt, sessionUpdatedAt };
    setRecord(transaction, googleCollections.eventLinks(trainerId), link);
    if (session.externalEventId === null)
      updateRecord(transaction, sessions, sessionId, { externalEventId: getEventId(sessionId) });
  });
}
