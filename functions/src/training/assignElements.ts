import { randomUUID } from "node:crypto";
import { applyProgramCallable, assignElementsCallable } from "@/domain/callables/training";
import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import {
  createAssignment,
  getAssignmentState,
  isAssignable,
  restartAssignment,
} from "@/domain/training/assignments";
import { listNewGoals, upsertMilestone } from "@/domain/training/milestones";
import type { ScheduledElement } from "@/domain/training/programs";
import { findRecord, getRecord, setRecord, type Transaction } from "../core/database";
import { requireDogCoach, type DogCaller } from "../core/guards";
import { defineHandler, type RequestContext } from "../core/handler";
import { runCoachTransaction } from "./coachTransaction";
import { writeMilestones } from "./milestones";
import { readSkillProgress } from "./skillProgress";

/** Reads and then writes, so every other read of the transaction has to precede it. */
async function writeAssignments(
  transaction: Transaction,
  scheduledElements: ScheduledElement[],
  { userId, dog, nowMs }: DogCaller & RequestContext,
): Promise<{ assignmentCount: number; missingCount: number }> {
  const entries = await Promise.all(
    scheduledElements.map(async ({ elementId, ...schedule }) => ({
      schedule,
      element: await findRecord(collections.elements(userId), elementId, transaction),
      existing: await findRecord(collections.assignments(dog.id), elementId, transaction),
    })),
  );
  const context = { authorId: userId, today: getLocalDate(nowMs, dog.timezone), nowMs };
  const counts = { assignmentCount: 0, missingCount: 0 };
  for (const { schedule, element, existing } of entries) {
    if (!element || !isAssignable(element)) {
      counts.missingCount += 1;
    } else if (!existing || getAssignmentState(existing, context.today) !== "running") {
      const assignment = existing
        ? restartAssignment(existing, element, context)
        : createAssignment(element, context);
      setRecord(transaction, collections.assignments(dog.id), { ...assignment, ...schedule });
      counts.assignmentCount += 1;
    }
  }
  return counts;
}

export const assignElements = defineHandler(
  assignElementsCallable,
  requireDogCoach,
  ({ assignments }, caller) =>
    runCoachTransaction(caller, async (transaction) => {
      const { missingCount } = await writeAssignments(transaction, assignments, caller);
      if (missingCount > 0) {
        throw new AppError(
          "notFound",
          "Only activities, management and health elements in your methodology can be assigned.",
        );
      }
      return null;
    }),
);

export const applyProgram = defineHandler(
  applyProgramCallable,
  requireDogCoach,
  ({ dogId, programId }, caller) =>
    runCoachTransaction(caller, async (transaction) => {
      const [program, progress] = await Promise.all([
        getRecord(collections.programs(caller.userId), programId, transaction),
        readSkillProgress(dogId, transaction),
      ]);
      const counts = await writeAssignments(transaction, program.assignments, caller);
      const newGoals = listNewGoals(program.milestones, progress.milestones);
      let { milestones } = progress;
      for (const goal of newGoals) milestones = upsertMilestone(milestones, randomUUID(), goal);
      writeMilestones(transaction, progress, milestones, caller.nowMs);
      return { ...counts, milestoneCount: newGoals.length };
    }),
);
