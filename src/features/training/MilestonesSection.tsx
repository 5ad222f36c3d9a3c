import { useState, type ReactElement } from "react";
import { AddButton } from "@/components/AddButton";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { saveMilestoneCallable } from "@/domain/callables/training";
import type { Dog } from "@/domain/records/dog";
import type { Milestone, SkillLevel } from "@/domain/records/progress";
import { MilestoneList } from "../progress/MilestoneList";
import { MilestoneActionsSheet } from "./MilestoneActionsSheet";
import { MilestoneGoalSheet } from "./MilestoneGoalSheet";

type MilestonesSectionProps = { dog: Dog; skills: SkillLevel[]; milestones: Milestone[] };

export function MilestonesSection({ dog, skills, milestones }: MilestonesSectionProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [newMilestoneId, setNewMilestoneId] = useState<string | null>(null);
  const selected = milestones.find((milestone) => milestone.id === selectedId);
  return (
    <Section
      title="Milestones"
      trailing={
        <AddButton accessibilityLabel="Add a milestone" onPress={() => setNewMilestoneId(createId())} />
      }
    >
      {milestones.length === 0 ? (
        <Text color="soft">Add a goal to work toward. The next one shows on Today.</Text>
      ) : (
        <MilestoneList
          milestones={milestones}
          skills={skills}
          timezone={dog.timezone}
          onSelect={setSelectedId}
        />
      )}
      {selected && (
        <MilestoneActionsSheet
          dogId={dog.id}
          milestone={selected}
          index={milestones.indexOf(selected)}
          milestoneCount={milestones.length}
          onClose={() => setSelectedId(null)}
        />
      )}
      {newMilestoneId !== null && (
        <MilestoneGoalSheet
          onSave={(goal) =>
            callServer(saveMilestoneCallable, { dogId: dog.id, milestoneId: newMilestoneId, goal })
          }
          onClose={() => setNewMilestoneId(null)}
        />
      )}
    </Section>
  );
}
