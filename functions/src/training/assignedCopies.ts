import { getFirestore } from "firebase-admin/firestore";
import pLimit from "p-limit";
import { listAssignedCopiesCallable, updateAssignedCopiesCallable } from "@/domain/callables/training";
import { collections, parseRecord } from "@/domain/collections";
import { queryOwnedDogs } from "@/domain/queries/dogs";
import { queryDogsLinkedToTrainer } from "@/domain/queries/households";
import type { Dog } from "@/domain/records/dog";
import type { Assignment } from "@/domain/records/plan";
import { isAssignable, isCopyOutdated, refreshAssignment } from "@/domain/training/assignments";
import type { MethodElement } from "@/domain/records/element";
import { findRecord, getRecord, getReference, listRecords, setRecord } from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";
import { runCoachTransaction } from "./coachTransaction";

const CONCURRENT_DOG_COUNT = 25;

type Copy = { dog: Dog; assignment: Assignment };

/**
 * Reads the assignments of `element` on the dogs that `userId` coaches. A trainer's include a starter exercise
 * that the dog already had; an owner's exclude what a former trainer assigned.
 */
async function readCopies(userId: string, element: MethodElement): Promise<Copy[]> {
  if (!isAssignable(element)) return [];
  const [clientDogs, ownedDogs] = await Promise.all([
    listRecords(queryDogsLinkedToTrainer(userId)),
    listRecords(queryOwnedDogs(userId)),
  ]);
  const dogs = [
    ...clientDogs.filter((dog) => !dog.archived),
    ...ownedDogs.filter((dog) => dog.trainerId === null),
  ];
  if (dogs.length === 0) return [];
  const snapshots = await getFirestore().getAll(
    ...dogs.map((dog) => getReference(collections.assignments(dog.id), element.id)),
  );
  return dogs.flatMap((dog, index) => {
    const assignment = parseRecord(collections.assignments(dog.id), element.id, snapshots[index]?.data());
    if (!assignment) return [];
    return dog.trainerId === userId || assignment.createdBy === userId ? [{ dog, assignment }] : [];
  });
}

export const listAssignedCopies = defineHandler(
  listAssignedCopiesCallable,
  requireAccount,
  async ({ elementId }, { userId }) => {
    const element = await getRecord(collections.elements(userId), elementId);
    return (await readCopies(userId, element)).map(({ dog, assignment }) => ({
      dogId: dog.id,
      dogName: dog.name,
      householdName: dog.householdName,
      hasCustomSteps: assignment.hasCustomSteps,
      isOutdated: isCopyOutdated(assignment, element),
    }));
  },
);

export const updateAssignedCopies = defineHandler(
  updateAssignedCopiesCallable,
  requireAccount,
  async ({ elementId, replaceStepsDogIds }, caller) => {
    const element = await getRecord(collections.elements(caller.userId), elementId);
    const copies = (await readCopies(caller.userId, element)).filter(
      ({ dog, assignment }) =>
        isCopyOutdated(assignment, element) ||
        (assignment.hasCustomSteps && replaceStepsDogIds.includes(dog.id)),
    );

    function updateCopy(dog: Dog): Promise<void> {
      return runCoachTransaction({ ...caller, dog }, async (transaction) => {
        const collection = collections.assignments(dog.id);
        const assignment = await findRecord(collection, elementId, transaction);
        const options = { replacesCustomSteps: replaceStepsDogIds.includes(dog.id), nowMs: caller.nowMs };
        if (assignment) setRecord(transaction, collection, refreshAssignment(assignment, element, options));
      });
    }

    const limitConcurrency = pLimit(CONCURRENT_DOG_COUNT);
    await Promise.all(copies.map(({ dog }) => limitConcurrency(updateCopy, dog)));
    return { updatedCount: copies.length };
  },
);
