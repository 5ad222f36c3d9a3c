import { collections } from "@/domain/collections";
import { googleCollections, type GoogleGrant } from "@/domain/records/googleCalendar";
import { routes } from "@/domain/routes";
import { deleteRecord, findRecord, runTransaction, updateRecord } from "../core/database";
import { createNotices } from "../notices/createNotices";
import type { ServerServices } from "../services";
import { createCalendarApi, type Calendar } from "./adapter/calendarApi";
import { isGoogleError } from "./adapter/googleError";

export type Connection = { trainerId: string; calendar: Calendar; grant: GoogleGrant; publicUrl: string };

async function requestReconnect({ id: trainerId, connectedAt }: GoogleGrant, nowMs: number): Promise<void> {
  const wasConnected = await runTransaction(async (transaction) => {
    const [currentGrant, account] = await Promise.all([
      findRecord(googleCollections.grants, trainerId, transaction),
      findRecord(collections.accounts, trainerId, transaction),
    ]);
    // The trainer may have disconnected or reconnected while the failed request was in flight.
    if (!account || currentGrant?.connectedAt !== connectedAt) return false;
    deleteRecord(transaction, googleCollections.grants, trainerId);
    updateRecord(transaction, collections.accounts, trainerId, { googleCalendarStatus: "reconnectRequired" });
    return true;
  });
  if (!wasConnected) return;
  await createNotices(
    {
      eventKey: `googleReconnect:${nowMs}`,
      recipientIds: [trainerId],
      kind: "session",
      title: "Reconnect Google Calendar",
      body: "Your sessions have stopped syncing. They're all still here in Treatpouch.",
      href: routes.googleCalendarSettings,
      dogId: null,
      actorIds: [],
    },
    nowMs,
  );
}

/**
 * Runs `sync` on the trainer's calendar. Resolves to false when the trainer is not connected, or when the
 * grant or the calendar turns out to be gone, in which case they are asked to reconnect.
 */
export async function runWithConnection(
  trainerId: string,
  services: ServerServices,
  sync: (connection: Connection) => Promise<void>,
): Promise<boolean> {
  const grant = await findRecord(googleCollections.grants, trainerId);
  if (!grant) return false;
  const calendar = {
    api: await createCalendarApi(services, grant.refreshToken),
    calendarId: grant.calendarId,
  };
  try {
    await sync({ trainerId, calendar, grant, publicUrl: services.getPublicUrl() });
    return true;
  } catch (error) {
    if (!isGoogleError(error, "invalidGrant", "notFound")) throw error;
    await requestReconnect(grant, Date.now());
    return false;
  }
}
