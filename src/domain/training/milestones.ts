import { AppError } from "../errors";
import type { Milestone, MilestoneGoal } from "../records/progress";
import { normalizeSearchText } from "../typedInput";

export const MAX_MILESTONE_COUNT = 200;

export function sortMilestones(milestones: Milestone[]): Milestone[] {
  return [...milestones].sort((first, second) => first.position - second.position);
}

/** Replaces the goal of the milestone with `id`, or appends a new milestone. */
export function upsertMilestone(milestones: Milestone[], id: string, goal: MilestoneGoal): Milestone[] {
  if (milestones.some((milestone) => milestone.id === id)) {
    return milestones.map((milestone) => (milestone.id === id ? { ...milestone, ...goal } : milestone));
  }
  if (milestones.length >= MAX_MILESTONE_COUNT) {
    throw new AppError("limitExceeded", `A dog can have up to ${MAX_MILESTONE_COUNT} milestones.`);
  }
  const position = Math.max(-1, ...milestones.map((milestone) => milestone.position)) + 1;
  return [...milestones, { ...goal, id, position, isTicked: false, metAt: null }];
}

/** Moves the milestone with `id` to `targetIndex` and renumbers every position. */
export function reorderMilestones(milestones: Milestone[], id: string, targetIndex: number): Milestone[] {
  const ordered = sortMilestones(milestones).filter((milestone) => milestone.id !== id);
  ordered.splice(targetIndex, 0, ...milestones.filter((milestone) => milestone.id === id));
  return ordered.map((milestone, position) => ({ ...milestone, position }));
}

/** The goals whose title none of `milestones` has, so that applying a program twice adds them once. */
export function listNewGoals(goals: MilestoneGoal[], milestones: Milestone[]): MilestoneGoal[] {
  const existingTitles = new Set(milestones.map((milestone) => normalizeSearchText(milestone.title)));
  return goals.filter((goal) => !existingTitles.has(normalizeSearchText(goal.title)));
}

/** Formats "Sit at level 3, Settle at level 2". The result is empty for a goal without targets. */
export function formatTargets({ targets }: MilestoneGoal): string {
  return targets.map((target) => `${target.title} at level\u00A0${target.level}`).join(", ");
}
