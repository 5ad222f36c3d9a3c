import type { ReactElement } from "react";
import { View } from "react-native";
import type { Milestone, SkillLevel } from "@/domain/records/progress";
import { MilestoneRow } from "./MilestoneRow";

type MilestoneListProps = {
  milestones: Milestone[];
  skills: SkillLevel[];
  timezone: string;
  onSelect?: (milestoneId: string) => void;
};

export function MilestoneList({ milestones, skills, timezone, onSelect }: MilestoneListProps): ReactElement {
  const nextMilestone = milestones.find((milestone) => milestone.metAt === null);
  return (
    <View>
      {milestones.map((milestone) => (
        <MilestoneRow
          key={milestone.id}
          milestone={milestone}
          isNext={milestone === nextMilestone}
          skills={skills}
          timezone={timezone}
          onPress={onSelect && (() => onSelect(milestone.id))}
        />
      ))}
    </View>
  );
}
