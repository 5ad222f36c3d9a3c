import { collections } from "@/domain/collections";
import { hasReachedAllTargets } from "@/domain/progress/skillLevels";
import type { BadgeCode, Milestone, SkillLevel, Summary } from "@/domain/records/progress";
import { getRecord, listRecords, setRecord, updateRecord, type Transaction } from "../core/database";
import { awardBadges } from "../days/badges";

const BADGE_LEVEL = 3;

export type SkillProgress = { summary: Summary; skillLevels: SkillLevel[]; milestones: Milestone[] };
export type LevelChange = { skillId: string; title: string; level: number; comment: string };

export async function readSkillProgress(dogId: string, transaction: Transaction): Promise<SkillProgress> {
  const [summary, skillLevels, milestones] = await Promise.all([
    getRecord(collections.summaries, dogId, transaction),
    listRecords({ collection: collections.skillLevels(dogId) }, transaction),
    listRecords({ collection: collections.milestones(dogId) }, transaction),
  ]);
  return { summary, skillLevels, milestones };
}

/**
 * Stores `levelChanges`, then re-evaluates the milestones, the summary's next milestone and the badges.
 * A caller that adds, edits or deletes a milestone writes it first and passes the resulting list.
 */
export function writeSkillProgress(
  transaction: Transaction,
  progress: SkillProgress,
  levelChanges: LevelChange[],
  nowMs: number,
): void {
  const dogId = progress.summary.id;
  const levelsById = new Map(progress.skillLevels.map((skill) => [skill.id, skill]));
  for (const { skillId, title, level, comment } of levelChanges) {
    const history = [...(levelsById.get(skillId)?.history ?? []), { level, comment, setAt: nowMs }];
    const skillLevel = { id: skillId, title, level, history, updatedAt: nowMs };
    levelsById.set(skillId, skillLevel);
    setRecord(transaction, collections.skillLevels(dogId), skillLevel);
  }
  const skillLevels = [...levelsById.values()];

  const unmetMilestones: Milestone[] = [];
  for (const milestone of progress.milestones) {
    const isMet = milestone.isTicked || hasReachedAllTargets(milestone, skillLevels);
    const metAt = isMet ? (milestone.metAt ?? nowMs) : null;
    if (metAt !== milestone.metAt)
      updateRecord(transaction, collections.milestones(dogId), milestone.id, { metAt });
    if (!isMet) unmetMilestones.push(milestone);
  }
  const [nextMilestone] = unmetMilestones.sort((first, second) => first.position - second.position);
  updateRecord(transaction, collections.summaries, dogId, {
    nextMilestoneTitle: nextMilestone?.title ?? null,
  });

  const badgeCodes: BadgeCode[] = [];
  if (skillLevels.some((skill) => skill.level >= BADGE_LEVEL)) badgeCodes.push("level3");
  if (unmetMilestones.length < progress.milestones.length) badgeCodes.push("milestone");
  awardBadges(transaction, progress.summary, badgeCodes, nowMs);
}
