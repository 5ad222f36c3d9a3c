import { collections } from "@/domain/collections";
import { queryMemberHouseholds } from "@/domain/queries/dogs";
import { queryDogsLinkedToTrainer } from "@/domain/queries/households";
import { findRecord, listRecords, runTransaction, updateRecord } from "../core/database";
import { updateDogAccess } from "../dogs/dogRecords";
import { listHouseholdDogs } from "./householdRecords";

/** Copies a user's name to their households and dogs. Reads the current name, because events can arrive out of order. */
export function copyDisplayName(userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const [profile, households, clientDogs] = await Promise.all([
      findRecord(collections.profiles, userId, transaction),
      listRecords(queryMemberHouseholds(userId), transaction),
      listRecords(queryDogsLinkedToTrainer(userId), transaction),
    ]);
    if (!profile) return;
    const { displayName } = profile;

    const householdNamedAfterUser = households.find(
      ({ ownerId, name, memberNames }) => ownerId === userId && name === memberNames[userId],
    );
    if (householdNamedAfterUser) {
      const { id, name } = householdNamedAfterUser;
      const dogs = await listHouseholdDogs(id, transaction);
      updateRecord(transaction, collections.households, id, { name: displayName });
      for (const dog of dogs.filter(({ householdName }) => householdName === name))
        updateDogAccess(transaction, dog.id, { householdName: displayName });
    }
    for (const { id, memberNames } of households) {
      updateRecord(transaction, collections.households, id, {
        memberNames: { ...memberNames, [userId]: displayName },
      });
    }
    for (const dog of clientDogs) updateDogAccess(transaction, dog.id, { trainerName: displayName });
  });
}
