import { archiveDogCallable } from "@/domain/callables/dogs";
import { collections } from "@/domain/collections";
import { listTrainerIds } from "@/domain/households/household";
import { runTransaction, updateRecord } from "../core/database";
import { requireDogOwner } from "../core/guards";
import { defineHandler } from "../core/handler";
import { getOwnedHouseholdRecords } from "../households/householdRecords";
import { updateDogAccess } from "./dogRecords";

/** Needs no Pro, so that a trainer whose plan has lapsed can still remove a client's dog that is on paper. */
export const archiveDog = defineHandler(archiveDogCallable, requireDogOwner, ({ dogId }, { dog, userId }) =>
  runTransaction(async (transaction) => {
    const { household, dogs } = await getOwnedHouseholdRecords(dog.householdId, userId, transaction);
    const remainingDogs = dogs.filter(({ id }) => id !== dogId);
    const trainerIds = listTrainerIds(household, remainingDogs);
    updateRecord(transaction, collections.households, household.id, { trainerIds });
    updateDogAccess(transaction, dogId, { archived: true });
    return null;
  }),
);
