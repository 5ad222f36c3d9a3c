import { isDeepStrictEqual } from "node:util";
import {
  deleteMilestoneCallable,
  moveMilestoneCallable,
  saveMilestoneCallable,
  tickMilestoneCallable,
} from "@/domain/callables/training";
import { collections } from "@/domain/collections";
import type { Milestone } from "@/domain/records/progress";
import { reorderMilestones, upsertMilestone } from "@/domain/training/milestones";
import { deleteRecord, setRecord, type Transaction } from "../core/database";
import { requireDogCoach, type DogCaller } from "../core/guards";
import { defineHandler, type RequestContext } from "../core/handler";
import { runCoachTransaction, type CoachTransactionOptions } from "./coachTransaction";
import { readSkillProgress, writeSkillProgress, type SkillProgress } from "./skillProgress";

/** Makes the stored milestones equal to `milestones`, then re-evaluates them. */
export function writeMilestones(
  transaction: Transaction,
  progress: SkillProgress,
  milestones: Milestone[],
  nowMs: number,
): void {
  const collection = collections.milestones(progress.summary.id);
  for (const stored of progress.milestones) {
    if (!milestones.some(({ id }) => id === stored.id)) deleteRecord(transaction, collection, stored.id);
  }
  for (const milestone of milestones) {
    const stored = progress.milestones.find(({ id }) => id === milestone.id);
    if (!isDeepStrictEqual(milestone, stored)) setRecord(transaction, collection, milestone);
  }
  writeSkillProgress(transaction, { ...progress, milestones }, [], nowMs);
}

function changeMilestones(
  caller: DogCaller & RequestContext,
  transformMilestones: (milestones: Milestone[]) => Milestone[],
  options?: CoachTransactionOptions,
): Promise<null> {
  return runCoachTransaction(
    caller,
    async (transaction) => {
      const progress = await readSkillProgress(caller.dog.id, transaction);
      writeMilestones(transaction, progress, transformMilestones(progress.milestones), caller.nowMs);
      return null;
    },
    options,
  );
}

export const saveMilestone = defineHandler(
  saveMilestoneCallable,
  requireDogCoach,
  ({ milestoneId, goal }, caller) =>
    changeMilestones(caller, (milestones) => upsertMilestone(milestones, milestoneId, goal)),
);

export const tickMilestone = defineHandler(
  tickMilestoneCallable,
  requireDogCoach,
  ({ milestoneId, isTicked }, caller) =>
    changeMilestones(caller, (milestones) =>
      milestones.map((milestone) => (milestone.id === milestoneId ? { ...milestone, isTicked } : milestone)),
    ),
);

export const moveMilestone = defineHandler(
  moveMilestoneCallable,
  requireDogCoach,
  ({ milestoneId, targetIndex }, caller) =>
    changeMilestones(caller, (milestones) => reorderMilestones(milestones, milestoneId, targetIndex)),
);

export const deleteMilestone = defineHandler(
  deleteMilestoneCallable,
  requireDogCoach,
  ({ milestoneId }, caller) =>
    changeMilestones(caller, (milestones) => milestones.filter(({ id }) => id !== milestoneId), {
      countsAsSelfTraining: false,
    }),
);
