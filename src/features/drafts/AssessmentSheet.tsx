import type { ReactElement } from "react";
import { TextField } from "@/components/ui/TextField";
import { draftContentSchema, type Assessment } from "@/domain/records/session";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { LevelField } from "../training/LevelField";

type AssessmentSheetProps = {
  title: string;
  assessment: Assessment;
  onSave: (assessment: Assessment) => void;
  onClose: () => void;
};

export function AssessmentSheet({ title, assessment, onSave, onClose }: AssessmentSheetProps): ReactElement {
  const form = useAppForm({
    schema: draftContentSchema.shape.assessments.element,
    defaultValues: assessment,
    onSubmit: async (values) => onSave(values),
  });
  return (
    <FormSheet title={title} form={form} submitLabel="Save to draft" onClose={onClose}>
      <Field form={form} name="level">
        {(input) => <LevelField label="Level" {...input} />}
      </Field>
      <Field form={form} name="comment">
        {(input) => (
          <TextField
            label="Comment"
            hint="Optional. The family sees it with the level."
            multiline
            {...input}
          />
        )}
      </Field>
    </FormSheet>
  );
}
