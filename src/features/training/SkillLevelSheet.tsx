import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { callServer } from "@/data/callServer";
import {
  levelInputSchema,
  removeSkillLevelCallable,
  setSkillLevelCallable,
} from "@/domain/callables/training";
import type { Dog } from "@/domain/records/dog";
import type { SkillLevel } from "@/domain/records/progress";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { SkillHistory } from "../progress/SkillHistory";
import { AssessmentFields } from "./AssessmentFields";

type SkillLevelSheetProps = { dog: Dog; skill: SkillLevel; onClose: () => void };

export function SkillLevelSheet({ dog, skill, onClose }: SkillLevelSheetProps): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const ids = { dogId: dog.id, skillId: skill.id };
  const form = useAppForm({
    schema: levelInputSchema,
    defaultValues: { level: skill.level, comment: "" },
    onSubmit: (values) => callServer(setSkillLevelCallable, { ...ids, ...values }).then(onClose),
  });
  return (
    <FormSheet title={skill.title} form={form} submitLabel="Save level" onClose={onClose}>
      <AssessmentFields form={form} />
      {skill.history.length > 0 && (
        <>
          <SkillHistory skill={skill} timezone={dog.timezone} />
          <Button
            label="Remove this skill"
            variant="danger"
            isCompact
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </>
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove this skill?"
          message={`${dog.name}'s level and its history are deleted. Badges stay.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => callServer(removeSkillLevelCallable, ids).then(onClose)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormSheet>
  );
}
