import { useQuery } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { listTrackedSkills } from "@/domain/progress/skillLevels";
import type { Milestone, SkillLevel } from "@/domain/records/progress";
import { sortMilestones } from "@/domain/training/milestones";

export type SkillProgressResult = { skills: SkillLevel[]; milestones: Milestone[]; status: LoadStatus };

/** A dog's skills and milestones, in display order. Available offline. */
export function useSkillProgress(dogId: string): SkillProgressResult {
  const skillLevels = useQuery({ collection: collections.skillLevels(dogId) }, { keepOffline: true });
  const milestones = useQuery({ collection: collections.milestones(dogId) }, { keepOffline: true });
  return {
    skills: listTrackedSkills(skillLevels.data, milestones.data),
    milestones: sortMilestones(milestones.data),
    status: combineStatuses(skillLevels, milestones),
  };
}
