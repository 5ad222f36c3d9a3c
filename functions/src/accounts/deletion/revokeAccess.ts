import pLimit from "p-limit";
import { collections } from "@/domain/collections";
import { queryClientHouseholds, queryMemberHouseholds } from "@/domain/queries/dogs";
import { queryDogsLinkedToTrainer } from "@/domain/queries/households";
import { accountDeletions } from "@/domain/records/accountRecords";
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
import { findHouseholdRecords } from "../../households/householdRecords";
import { endTrainerLink, removeHouseholdMember } from "../../households/membership";
import { eraseUserInvites } from "../../invites/eraseUserInvites";
import { deleteAuthUser } from "../authUsers";

const CONCURRENT_HOUSEHOLD_COUNT = 20;

/** Archiving hides the dogs from everyone until the job erases them. */
function deleteHouseholdIfOwned(householdId: string, userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const records = await findHouseholdRecords(householdId, transaction);
    if (records?.household.ownerId !== userId) return;
    for (const dog of records.dogs) updateDogAccess(transaction, dog.id, { archived: true });
    deleteRecord(transaction, collections.households, householdId);
    deleteRecord(transaction, collections.availability, householdId);
  });
}

/** An archived dog can still name a trainer whom its household no longer lists. */
async function listHouseholdIds(userId: string): Promise<string[]> {
  const [memberHouseholds, clientHouseholds, clientDogs] = await Promise.all([
    listRecords(queryMemberHouseholds(userId)),
    listRecords(queryClientHouseholds(userId)),
    listRecords(queryDogsLinkedToTrainer(userId)),
  ]);
  const listedIds = [...memberHouseholds, ...clientHouseholds].map(({ id }) => id);
  return [...new Set([...listedIds, ...clientDogs.map((dog) => dog.householdId)])];
}

async function leaveAllHouseholds(userId: string): Promise<void> {
  const householdIds = await listHouseholdIds(userId);
  const limitConcurrency = pLimit(CONCURRENT_HOUSEHOLD_COUNT);
  await Promise.all(
    householdIds.map((householdId) =>
      limitConcurrency(async () => {
        await deleteHouseholdIfOwned(householdId, userId);
        await removeHouseholdMember(householdId, userId);
        await endTrainerLink(householdId, userId);
      }),
    ),
  );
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
  await leaveAllHouseholds(userId);
  await runTransaction(async (transaction) => {
    // The scheduled job can finish the same deletion while the user's own request is still running.
    if (await findRecord(accountDeletions, userId, transaction))
      updateRecord(transaction, accountDeletions, userId, { isAccessRevoked: true });
  });
}
