import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { hasFamilyJoined } from "@/domain/households/household";
import type { Summary } from "@/domain/records/progress";
import { runTransaction, updateRecord } from "../core/database";
import { updateDogAccess } from "../dogs/dogRecords";
import { findHouseholdRecords } from "./householdRecords";

/** The summary fields that belong to one trainer link, and are reset when it ends. */
export const EMPTY_TRAINER_FIELDS: Partial<Summary> = {
  flags: [],
  unansweredThreadIds: [],
  lastMessageAtByThreadId: {},
  upcomingSessions: [],
};

/** Removes a helper from a household and its dogs. A repeated call changes nothing. */
export function removeHouseholdMember(householdId: string, userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const records = await findHouseholdRecords(householdId, transaction);
    if (!records?.household.memberIds.includes(userId)) return;
    const { household, dogs } = records;
    if (household.ownerId === userId) throw new AppError("conflict", "A household always keeps its owner.");
    const memberIds = household.memberIds.filter((memberId) => memberId !== userId);
    const memberNames = Object.fromEntries(
      Object.entries(household.memberNames).filter(([memberId]) => memberId !== userId),
    );
    updateRecord(transaction, collections.households, householdId, { memberIds, memberNames });
    for (const dog of dogs) updateDogAccess(transaction, dog.id, { memberIds });
  });
}

/**
 * Ends a trainer's access to a family's dogs, which keep their plans, history and recaps. It changes nothing
 * when repeated, or for a client who has not joined, since the trainer owns that household.
 */
export function endTrainerLink(householdId: string, trainerId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const records = await findHouseholdRecords(householdId, transaction);
    if (!records || !hasFamilyJoined(records.household)) return;
    const { household, dogs } = records;
    updateRecord(transaction, collections.households, householdId, {
      trainerIds: household.trainerIds.filter((id) => id !== trainerId),
    });
    for (const { id: dogId } of dogs.filter((dog) => dog.trainerId === trainerId)) {
      updateDogAccess(transaction, dogId, {
        trainerId: null,
        trainerName: null,
        householdName: household.name,
      });
      updateRecord(transaction, collections.summaries, dogId, EMPTY_TRAINER_FIELDS);
    }
  });
}
