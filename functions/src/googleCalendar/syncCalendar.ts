import { MINUTE_MS } from "@/domain/dates";
import { matchesEvent } from "@/domain/googleCalendar/syncAction";
import {
  querySessionsByEvent,
  querySessionsEndingAfter,
  querySessionsUpdatedSince,
} from "@/domain/queries/googleCalendar";
import { googleCollections, type GoogleGrant } from "@/domain/records/googleCalendar";
import { findRecord, listRecords, runTransaction, updateRecord } from "../core/database";
import type { ServerServices } from "../services";
import { listChangedEvents } from "./adapter/calendarApi";
import { runWithConnection, type Connection } from "./connection";
import { findSyncedVersion } from "./eventLinks";
import { syncSession } from "./syncSession";

/** A request stamps `updatedAt` when it starts, so its write can become visible up to this much later. */
const COMMIT_DELAY_MS = 10 * MINUTE_MS;
/** Keeps one trainer's requests near Google's quota of 600 a minute. */
const BATCH_SIZE = 3;

/** Stops after the first batch with a failure, since the next would meet the same outage. */
async function runInBatches<Item>(items: Item[], handleItem: (item: Item) => Promise<void>): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE)
    await Promise.all(items.slice(index, index + BATCH_SIZE).map(handleItem));
}

/** Sends the session changes that have not reached Google or, on the first sync, every upcoming session. */
async function exportSessions(connection: Connection, nowMs: number): Promise<void> {
  const { trainerId, grant } = connection;
  const sessions = await listRecords(
    grant.exportedThrough === null
      ? querySessionsEndingAfter(trainerId, nowMs)
      : querySessionsUpdatedSince(trainerId, grant.exportedThrough),
  );
  await runInBatches(sessions, async ({ id, updatedAt }) => {
    if ((await findSyncedVersion(connection, id)) !== updatedAt) await syncSession(connection, id);
  });
}

/** Applies the changes made at Google and resolves to the next sync token. */
async function importEvents(connection: Connection): Promise<string | null> {
  const { events, nextSyncToken } = await listChangedEvents(connection.calendar, connection.grant.syncToken);
  await runInBatches(events, async (event) => {
    const [session] = await listRecords(querySessionsByEvent(connection.trainerId, event.id));
    // The listing echoes this app's own writes, which already match their sessions.
    if (session && !matchesEvent(session, event)) await syncSession(connection, session.id);
  });
  return nextSyncToken;
}

function saveCursors(
  grant: GoogleGrant,
  cursors: Pick<GoogleGrant, "syncToken" | "exportedThrough">,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const currentGrant = await findRecord(googleCollections.grants, grant.id, transaction);
    // The trainer may have disconnected or reconnected during the sync.
    if (currentGrant?.connectedAt === grant.connectedAt)
      updateRecord(transaction, googleCollections.grants, grant.id, cursors);
  });
}

/**
 * Syncs a trainer's calendar in both directions, and resolves to whether they are connected. The cursors
 * advance only after a complete run, so the next run retries whatever failed.
 */
export function syncCalendar(trainerId: string, services: ServerServices, nowMs: number): Promise<boolean> {
  return runWithConnection(trainerId, services, async (connection) => {
    await exportSessions(connection, nowMs);
    const syncToken = await importEvents(connection);
    await saveCursors(connection.grant, { syncToken, exportedThrough: nowMs - COMMIT_DELAY_MS });
  });
}
