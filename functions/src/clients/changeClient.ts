import { addClientDogCallable, removeClientCallable, renameClientCallable } from "@/domain/callables/clients";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { hasFamilyJoined } from "@/domain/households/household";
import { routes } from "@/domain/routes";
import { findRecord, runTransaction, updateRecord, type Transaction } from "../core/database";
import { requireHouseholdTrainer, requirePro } from "../core/guards";
import { defineHandler } from "../core/handler";
import { updateDogAccess, writeNewDog } from "../dogs/dogRecords";
import { createHouseholdNotice } from "../households/householdNotice";
import { deleteHousehold, findHouseholdRecords, type HouseholdRecords } from "../households/householdRecords";
import { markInvitesCancelled } from "../invites/inviteRecords";

/** Reads a client with only the dogs of `trainerId`. The link is checked again, since the family can end it. */
async function getClientRecords(
  householdId: string,
  trainerId: string,
  transaction: Transaction,
): Promise<HouseholdRecords> {
  const records = await findHouseholdRecords(householdId, transaction);
  if (!records?.household.trainerIds.includes(trainerId)) throw new AppError("conflict");
  return { ...records, dogs: records.dogs.filter((dog) => dog.trainerId === trainerId) };
}

export const addClientDog = defineHandler(
  addClientDogCallable,
  requirePro(requireHouseholdTrainer),
  async ({ householdId, dogId, profile }, caller) => {
    await runTransaction(async (transaction) => {
      const { household, dogs } = await getClientRecords(householdId, caller.userId, transaction);
      if (dogs.some((dog) => dog.id === dogId)) return;
      if (await findRecord(collections.dogs, dogId, transaction)) throw new AppError("forbidden");
      const client = { ...household, name: dogs[0]?.householdName ?? household.name };
      writeNewDog(transaction, { dogId, profile, household: client, trainer: caller.profile }, caller.nowMs);
    });
    if (hasFamilyJoined(caller.household)) {
      await createHouseholdNotice(
        {
          eventKey: `dogAdded:${dogId}`,
          recipientId: caller.household.ownerId,
          title: `${caller.profile.displayName} added ${profile.name}`,
          body: "Switch between your dogs by tapping the name at the top of Today.",
          href: routes.dogProfile(dogId),
        },
        caller,
      );
    }
    return null;
  },
);

export const renameClient = defineHandler(
  renameClientCallable,
  requirePro(requireHouseholdTrainer),
  ({ householdId, name }, { userId }) =>
    runTransaction(async (transaction) => {
      const { household, dogs } = await getClientRecords(householdId, userId, transaction);
      if (!hasFamilyJoined(household))
        updateRecord(transaction, collections.households, householdId, { name });
      for (const dog of dogs) updateDogAccess(transaction, dog.id, { householdName: name });
      return null;
    }),
);

export const removeClient = defineHandler(
  removeClientCallable,
  requireHouseholdTrainer,
  ({ householdId }, { userId }) =>
    runTransaction(async (transaction) => {
      const { household, dogs } = await getClientRecords(householdId, userId, transaction);
      if (hasFamilyJoined(household))
        throw new AppError("conflict", "This family has joined, so you can only end the training link.");
      markInvitesCancelled(transaction, household.pendingInvites);
      for (const dog of dogs) updateDogAccess(transaction, dog.id, { archived: true });
      deleteHousehold(transaction, householdId);
      return null;
    }),
);
