import type { Milestone, SkillLevel } from "../records/progress";

/** A skill that both dogs have keeps both histories and takes the level that was set last. */
export function mergeSkillLevels(ownLevels: SkillLevel[], arrivingLevels: SkillLevel[]): SkillLevel[] {
  const levelsById = new Map<string, SkillLevel>();
  const oldestFirst = [...ownLevels, ...arrivingLevels].sort(
    (first, second) => first.updatedAt - second.updatedAt,
  );
  for (const skillLevel of oldestFirst) {
    const history = [...(levelsById.get(skillLevel.id)?.history ?? []), ...skillLevel.history];
    history.sort((first, second) => first.setAt - second.setAt);
    levelsById.set(skillLevel.id, { ...skillLevel, history });
  }
  return [...levelsById.values()];
}

/** The arriving milestones keep their order and follow the dog's own. */
export function mergeMilestones(ownMilestones: Milestone[], arrivingMilestones: Milestone[]): Milestone[] {
  const keptMilestones = ownMilestones.filter((own) => !arrivingMilestones.some(({ id }) => id === own.id));
  const positionOffset = Math.max(-1, ...keptMilestones.map(({ position }) => position)) + 1;
  return [
    ...keptMilestones,
    ...arrivingMilestones.map((milestone) => ({
      ...milestone,
      position: milestone.position + positionOffset,
    })),
  ];
}
