import { logger } from "firebase-functions/logger";
import { collections } from "@/domain/collections";
import { googleCollections } from "@/domain/records/googleCalendar";
import { deleteRecord, findRecord, runTransaction, updateRecord } from "../core/database";
import type { ServerServices } from "../services";
import { revokeGrant } from "./adapter/oauth";

/**
 * Revokes and erases a user's Google grant. Safe to repeat, for a user who never connected, and after the
 * account document is gone. The calendar stays at Google, since the user may have added events to it.
 */
export async function disconnectGoogleCalendar(userId: string, services: ServerServices): Promise<void> {
  const grant = await findRecord(googleCollections.grants, userId);
  if (grant) {
    // Erasing the token ends this app's access, so a failed revocation does not block the disconnect.
    // The error is not logged, because the request's URL holds the token.
    await revokeGrant(services, grant.refreshToken).catch(() =>
      logger.warn(`revokeGrant failed for userId ${userId}`),
    );
  }
  await runTransaction(async (transaction) => {
    const account = await findRecord(collections.accounts, userId, transaction);
    deleteRecord(transaction, googleCollections.grants, userId);
    deleteRecord(transaction, googleCollections.authRequests, userId);
    if (account)
      updateRecord(transaction, collections.accounts, userId, { googleCalendarStatus: "disconnected" });
  });
}
