import type { MilestoneGoal, SkillLevel } from "../records/progress";
import { sortByTitle } from "../sorting";

/** Indexed by level. */
export const LEVEL_NAMES = [
  "Not started",
  "With help",
  "On cue at home",
  "With mild distractions",
  "Out and about",
  "Reliable anywhere",
] as const;

export const MAX_LEVEL = LEVEL_NAMES.length - 1;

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

export function createUnassessedSkill(id: string, title: string): SkillLevel {
  return { id, title, level: 0, history: [], updatedAt: 0 };
}

/** The dog's assessed skills plus, at level 0, those that only a milestone names. Ordered by title. */
export function listTrackedSkills(skillLevels: SkillLevel[], goals: MilestoneGoal[]): SkillLevel[] {
  const skillsById = new Map(skillLevels.map((skill) => [skill.id, skill]));
  for (const { skillId, title } of goals.flatMap((goal) => goal.targets)) {
    if (!skillsById.has(skillId)) skillsById.set(skillId, createUnassessedSkill(skillId, title));
  }
  return sortByTitle([...skillsById.values()]);
}
