import { queryInvitesCreatedBy, queryInvitesUsedBy } from "@/domain/queries/households";
import { invitesCollection } from "@/domain/records/invite";
import { commitWrites, deleteRecord, listRecords, updateRecord } from "../core/database";

/** Deletes the invites that a user made. Those that they accepted stay used, without their id. */
export async function eraseUserInvites(userId: string): Promise<void> {
  const [createdInvites, usedInvites] = await Promise.all([
    listRecords(queryInvitesCreatedBy(userId)),
    listRecords(queryInvitesUsedBy(userId)),
  ]);
  await commitWrites((writer) => {
    for (const { id } of createdInvites) deleteRecord(writer, invitesCollection, id);
    for (const { id } of usedInvites)
      updateRecord(writer, invitesCollection, id, { usedBy: null, acceptance: null });
  });
}
