import { logger } from "firebase-functions/logger";
import { accountDeletions } from "@/domain/records/accountRecords";
import { commitWrites, deleteRecord, findRecord, listRecords } from "../../core/database";
import { disconnectGoogleCalendar } from "../../googleCalendar/disconnect";
import type { ServerServices } from "../../services";
import { anonymizeSharedRecords } from "./anonymizeSharedRecords";
import { eraseOwnedDogs, erasePersonalRecords } from "./eraseOwnedRecords";
import { revokeAccess } from "./revokeAccess";

/** Every step finds its remaining work by query, so it can be interrupted, repeated or run twice at once. */
export async function finishDeletion(userId: string, services: ServerServices): Promise<void> {
  const deletion = await findRecord(accountDeletions, userId);
  if (!deletion) return;
  if (!deletion.isAccessRevoked) await revokeAccess(userId);
  await disconnectGoogleCalendar(userId, services);
  await eraseOwnedDogs(userId);
  await anonymizeSharedRecords(userId, deletion.anonymousId);
  await erasePersonalRecords(userId);
  await commitWrites((writer) => deleteRecord(writer, accountDeletions, userId));
}

export async function finishPendingDeletions(services: ServerServices): Promise<void> {
  for (const { id: userId, anonymousId } of await listRecords({ collection: accountDeletions })) {
    await finishDeletion(userId, services).catch((error: unknown) =>
      logger.error(`finishDeletion failed for the deletion with anonymousId ${anonymousId}`, error),
    );
  }
}
