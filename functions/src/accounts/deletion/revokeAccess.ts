import { collections } from "@/domain/collections";
import { hasFamilyJoined } from "@/domain/households/household";
import { queryOwnedHouseholds } from "@/domain/queries/accounts";
import { queryClientHouseholds, queryMemberHouseholds } from "@/domain/queries/dogs";
import { queryDogsLinkedToTrainer } from "@/domain/queries/households";
import { accountDeletions } from "@/domain/records/accountRecords";
import { routes } from "@/domain/routes";
import { eraseFeedToken } from "../../calendarFeed/eraseFeedToken";
import {
  commitWrites,
  deleteRecord,
  findRecord,
  listRecords,
  runTransaction,
  updateRecord,
} from "../../core/database";
import { updateDogAccess } from "../../dogs/dogRecords";
import { deleteHousehold, findHouseholdRecords } from "../../households/householdRecords";
import { endTrainerLink, removeHouseholdMember } from "../../households/membership";
import { eraseUserInvites } from "../../invites/eraseUserInvites";
import { createNotices } from "../../notices/createNotices";
import { deleteAuthUser } from "../authUsers";

/** Archiving hides the dogs from everyone until the job erases them. */
function deleteHouseholdIfOwned(householdId: string, userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const records = await findHouseholdRecords(householdId, transaction);
    if (records?.household.ownerId !== userId) return;
    for (const dog of records.dogs) updateDogAccess(transaction, dog.id, { archived: true });
    deleteHousehold(transaction, householdId);
  });
}

/** An archived dog can still name a trainer whom its household no longer lists. */
async function listClientHouseholdIds(trainerId: string): Promise<Set<string>> {
  const [households, dogs] = await Promise.all([
    listRecords(queryClientHouseholds(trainerId)),
    listRecords(queryDogsLinkedToTrainer(trainerId)),
  ]);
  return new Set([...households.map(({ id }) => id), ...dogs.map((dog) => dog.householdId)]);
}

async function notifyClientsOfDeletion(trainerId: string): Promise<void> {
  const households = await listRecords(queryClientHouseholds(trainerId));
  await createNotices(
    {
      eventKey: `trainerDeleted:${trainerId}`,
      recipientIds: households.filter(hasFamilyJoined).map(({ ownerId }) => ownerId),
      kind: "household",
      title: "Your trainer has left Treatpouch",
      body: "Upcoming sessions are canceled. You keep the plan, history and recaps.",
      href: routes.household,
      // The deletion erases the notices that name its user, and this one has to stay.
      dogId: null,
      actorIds: [],
    },
    Date.now(),
  );
}

/** Sequential, because each transaction queries the dogs collection and concurrent ones can time out on its locks. */
async function leaveAllHouseholds(userId: string): Promise<void> {
  for (const { id } of await listRecords(queryOwnedHouseholds(userId)))
    await deleteHouseholdIfOwned(id, userId);
  for (const { id } of await listRecords(queryMemberHouseholds(userId)))
    await removeHouseholdMember(id, userId);
  for (const id of await listClientHouseholdIds(userId)) await endTrainerLink(id, userId);
}

/** Removes everything that grants the user access, since their ID token stays valid for up to an hour. */
export async function revokeAccess(userId: string): Promise<void> {
  // First, so that a device which sees its account document disappear finds the Auth user gone too.
  await deleteAuthUser(userId);
  await Promise.all([eraseFeedToken(userId), eraseUserInvites(userId)]);
  await commitWrites((writer) => {
    deleteRecord(writer, collections.accounts, userId);
    deleteRecord(writer, collections.profiles, userId);
  });
  await notifyClientsOfDeletion(userId);
  await leaveAllHouseholds(userId);
  await runTransaction(async (transaction) => {
    // The scheduled job can finish the same deletion while the user's own request is still running.
    if (await findRecord(accountDeletions, userId, transaction))
      updateRecord(transaction, accountDeletions, userId, { isAccessRevoked: true });
  });
}
