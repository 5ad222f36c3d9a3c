import type { ReactElement } from "react";
import { levelInputSchema } from "@/domain/callables/training";
import type { Assessment } from "@/domain/records/session";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { AssessmentFields } from "../training/AssessmentFields";

type AssessmentSheetProps = {
  title: string;
  assessment: Assessment;
  onSave: (assessment: Assessment) => void;
  onClose: () => void;
};

export function AssessmentSheet({ title, assessment, onSave, onClose }: AssessmentSheetProps): ReactElement {
  const form = useAppForm({
    schema: levelInputSchema,
    defaultValues: { level: assessment.level, comment: assessment.comment },
    onSubmit: async (values) => onSave({ ...assessment, ...values }),
  });
  return (
    <FormSheet title={title} form={form} submitLabel="Save to draft" onClose={onClose}>
      <AssessmentFields form={form} />
    </FormSheet>
  );
}
