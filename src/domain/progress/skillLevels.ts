import type { MilestoneGoal, SkillLevel } from "../records/progress";

/** Indexed by level. */
export const LEVEL_NAMES = [
  "Not started",
  "With help",
  "On cue at home",
  "With mild distractions",
  "Out and about",
  "Reliable anywhere",
] as const;

/** Formats "3 · With mild distractions". */
export function formatLevel(level: number): string {
  return `${level} · ${LEVEL_NAMES[level]}`;
}

export function countReachedTargets(goal: MilestoneGoal, skillLevels: SkillLevel[]): number {
  return goal.targets.filter((target) =>
    skillLevels.some((skill) => skill.id === target.skillId && skill.level >= target.level),
  ).length;
}

/** A goal without targets is met only when its author ticks it. */
export function hasReachedAllTargets(goal: MilestoneGoal, skillLevels: SkillLevel[]): boolean {
  return goal.targets.length > 0 && countReachedTargets(goal, skillLevels) === goal.targets.length;
}
