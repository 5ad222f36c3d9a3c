import { randomUUID } from "node:crypto";
import { DAY_MS } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import type { MethodElement } from "@/domain/records/element";
import { upsertMilestone } from "@/domain/training/milestones";
import { writeMilestones } from "../../functions/src/training/milestones";
import { readSkillProgress, writeSkillProgress } from "../../functions/src/training/skillProgress";
import { runSeedTransaction } from "./runSeedTransaction";

type Skill = Pick<MethodElement, "id" | "title">;

/** Appends one entry to the skill's history, and re-evaluates the dog's milestones and badges. */
export function seedSkillLevel(
  dog: Dog,
  skill: Skill,
  { level, comment = "", ageDays = 0 }: { level: number; comment?: string; ageDays?: number },
): Promise<void> {
  return runSeedTransaction(async (transaction) => {
    const progress = await readSkillProgress(dog.id, transaction);
    const change = { skillId: skill.id, title: skill.title, level, comment };
    writeSkillProgress(transaction, progress, [change], Date.now() - ageDays * DAY_MS);
  });
}

/** Appends a milestone. */
export function seedMilestone(dog: Dog, title: string, targetLevels: [Skill, number][] = []): Promise<void> {
  const targets = targetLevels.map(([skill, level]) => ({ skillId: skill.id, title: skill.title, level }));
  return runSeedTransaction(async (transaction) => {
    const progress = await readSkillProgress(dog.id, transaction);
    const milestones = upsertMilestone(progress.milestones, randomUUID(), { title, targets });
    writeMilestones(transaction, progress, milestones, Date.now());
  });
}
