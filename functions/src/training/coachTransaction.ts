import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { assertPro } from "@/domain/planTier";
import { queryOwnedDogs } from "@/domain/queries/dogs";
import { getCoachId } from "@/domain/records/dog";
import { isSelfTrainingFree } from "@/domain/training/selfTraining";
import { findRecord, listRecords, runTransaction, updateRecord, type Transaction } from "../core/database";
import type { DogCaller } from "../core/guards";

export type CoachTransactionOptions = {
  /** False for a change that is free to every owner and does not mark the dog as self-trained. */
  countsAsSelfTraining?: boolean;
};

/**
 * Runs a change to a dog's training behind the payment gates. The dog and the owner's other dogs are read in
 * the transaction, so that simultaneous calls cannot both take the free self-trained dog.
 */
export function runCoachTransaction<Result>(
  { userId, account, dog: { id: dogId } }: DogCaller,
  update: (transaction: Transaction) => Promise<Result>,
  { countsAsSelfTraining = true }: CoachTransactionOptions = {},
): Promise<Result> {
  return runTransaction(async (transaction) => {
    const dog = await findRecord(collections.dogs, dogId, transaction);
    if (!dog || dog.archived || getCoachId(dog) !== userId) throw new AppError("forbidden");
    if (dog.trainerId !== null) assertPro(account);

    const isSelfTraining = dog.trainerId === null && countsAsSelfTraining;
    if (isSelfTraining && account.planTier !== "pro") {
      const ownedDogs = await listRecords(queryOwnedDogs(userId), transaction);
      if (!isSelfTrainingFree(dogId, ownedDogs)) {
        throw new AppError("proRequired", "Training a second dog yourself needs Treatpouch Pro.");
      }
    }

    const result = await update(transaction);
    if (isSelfTraining && !dog.isSelfTrained) {
      updateRecord(transaction, collections.dogs, dogId, { isSelfTrained: true });
    }
    return result;
  });
}
