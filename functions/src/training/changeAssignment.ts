import { isDeepStrictEqual } from "node:util";
import { removeAssignmentCallable, updateAssignmentCallable } from "@/domain/callables/training";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { applyAssignmentChanges, END_BEFORE_START_MESSAGE } from "@/domain/training/assignments";
import { deleteRecord, getRecord, setRecord } from "../core/database";
import { requireDogCoach } from "../core/guards";
import { defineHandler } from "../core/handler";
import { runCoachTransaction } from "./coachTransaction";

export const updateAssignment = defineHandler(
  updateAssignmentCallable,
  requireDogCoach,
  async ({ dogId, assignmentId, changes }, caller) => {
    const collection = collections.assignments(dogId);
    const { createdBy } = await getRecord(collection, assignmentId);
    // An owner never pays to pause an assignment, or to adjust one that a former trainer wrote.
    const countsAsSelfTraining =
      createdBy === caller.userId && !isDeepStrictEqual(changes, { active: false });
    return runCoachTransaction(
      caller,
      async (transaction) => {
        const assignment = await getRecord(collection, assignmentId, transaction);
        if (changes.endDate && changes.endDate < assignment.startDate) {
          throw new AppError("invalidInput", END_BEFORE_START_MESSAGE);
        }
        setRecord(transaction, collection, applyAssignmentChanges(assignment, changes, caller.nowMs));
        return null;
      },
      { countsAsSelfTraining },
    );
  },
);

export const removeAssignment = defineHandler(
  removeAssignmentCallable,
  requireDogCoach,
  ({ dogId, assignmentId }, caller) =>
    runCoachTransaction(
      caller,
      async (transaction) => {
        deleteRecord(transaction, collections.assignments(dogId), assignmentId);
        return null;
      },
      { countsAsSelfTraining: false },
    ),
);
