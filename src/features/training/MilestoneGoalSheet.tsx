import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { FieldFrame, type InputProps } from "@/components/ui/FieldFrame";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { milestoneGoalSchema, type MilestoneGoal } from "@/domain/records/progress";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { ElementPickerSheet } from "./ElementPickerSheet";
import { LevelField } from "./LevelField";

const DEFAULT_TARGET_LEVEL = 3;

function TargetsField({
  label,
  error,
  value: targets,
  onChange,
}: InputProps<MilestoneGoal["targets"]>): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const hint =
    targets.length > 0
      ? "It's reached when every skill is at its level, or when you mark it."
      : "Without skills, it's reached when you mark it.";
  return (
    <FieldFrame label={label} isLabelHidden hint={hint} error={error}>
      {targets.map((target) => (
        <View key={target.skillId} className="flex-row items-end gap-4">
          <View className="flex-1">
            <LevelField
              label={target.title}
              minLevel={1}
              value={target.level}
              onChange={(level) =>
                onChange(targets.map((item) => (item === target ? { ...item, level } : item)))
              }
            />
          </View>
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${target.title}`}
            variant="plain"
            onPress={() => onChange(targets.filter((item) => item !== target))}
          />
        </View>
      ))}
      <Button
        label="Add a skill to reach"
        icon="plus"
        variant="secondary"
        isCompact
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ElementPickerSheet
          title="Choose a skill"
          types={["skill"]}
          excludedIds={targets.map((target) => target.skillId)}
          onPick={({ id, title }) => {
            onChange([...targets, { skillId: id, title, level: DEFAULT_TARGET_LEVEL }]);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

type MilestoneGoalSheetProps = {
  /** Omit for a new milestone. */
  goal?: MilestoneGoal;
  /** The sheet shows its progress and failure, and calls `onClose` when it succeeds. */
  onSave: (goal: MilestoneGoal) => Promise<unknown> | void;
  onClose: () => void;
};

export function MilestoneGoalSheet({ goal, onSave, onClose }: MilestoneGoalSheetProps): ReactElement {
  const form = useAppForm({
    schema: milestoneGoalSchema,
    defaultValues: { title: goal?.title ?? "", targets: goal?.targets ?? [] },
    async onSubmit(values) {
      await onSave(values);
      onClose();
    },
  });
  return (
    <FormSheet
      title={goal ? "Edit milestone" : "New milestone"}
      form={form}
      submitLabel="Save milestone"
      onClose={onClose}
    >
      <Field form={form} name="title">
        {(input) => <TextField label="Goal" placeholder="Calm greetings" {...input} />}
      </Field>
      <Field form={form} name="targets">
        {(input) => <TargetsField label="Skills to reach" {...input} />}
      </Field>
    </FormSheet>
  );
}
