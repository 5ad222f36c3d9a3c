import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { FieldError, type InputProps } from "@/components/ui/FieldFrame";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { MilestoneGoal } from "@/domain/records/progress";
import { formatTargets } from "@/domain/training/milestones";
import { MilestoneGoalSheet } from "../training/MilestoneGoalSheet";

export function ProgramMilestonesField({
  label,
  error,
  value: goals,
  onChange,
}: InputProps<MilestoneGoal[]>): ReactElement {
  // An index equal to `goals.length` is a new milestone.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <Section
      title={label}
      trailing={
        <AddButton accessibilityLabel="Add a milestone" onPress={() => setEditedIndex(goals.length)} />
      }
    >
      <View>
        {goals.length === 0 && <Text color="soft">Add the goals that this program works toward.</Text>}
        {goals.map((goal, index) => (
          <Row
            key={index}
            icon="flag-checkered"
            title={goal.title}
            subtitle={formatTargets(goal)}
            onPress={() => setEditedIndex(index)}
            control={
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${goal.title}`}
                variant="plain"
                onPress={() => onChange(goals.filter((item) => item !== goal))}
              />
            }
          />
        ))}
      </View>
      <FieldError message={error} />
      {editedIndex !== null && (
        <MilestoneGoalSheet
          goal={goals[editedIndex]}
          onSave={(goal) => onChange([...goals.slice(0, editedIndex), goal, ...goals.slice(editedIndex + 1)])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
