import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { DateField } from "@/components/ui/DateField";
import { Stepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import type { AssignmentPreview } from "@/domain/coaching/resolveDraft";
import { assignmentScheduleSchema, assignmentSchema, type AssignmentChanges } from "@/domain/records/plan";
import { clampStepIndex, END_BEFORE_START_MESSAGE } from "@/domain/training/assignments";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { StepsField } from "../methodology/StepsField";
import { AssignmentScheduleFields } from "../training/AssignmentScheduleFields";

const formSchema = z.object({
  ...assignmentSchema.pick({ active: true, steps: true, currentStepIndex: true, note: true, endDate: true })
    .shape,
  schedule: assignmentScheduleSchema,
});

type PlanChangeSheetProps = {
  preview: AssignmentPreview;
  onSave: (values: AssignmentChanges) => void;
  onClose: () => void;
};

export function PlanChangeSheet({
  preview: { changed, isNew },
  onSave,
  onClose,
}: PlanChangeSheetProps): ReactElement {
  const form = useAppForm({
    schema: formSchema.refine(({ endDate }) => endDate === null || endDate >= changed.startDate, {
      path: ["endDate"],
      error: END_BEFORE_START_MESSAGE,
    }),
    defaultValues: formSchema.parse({ ...changed, schedule: changed }),
    onSubmit: async ({ schedule, ...values }) => onSave({ ...values, ...schedule }),
  });
  const steps = useWatch({ control: form.control, name: "steps" });
  return (
    <FormSheet title={changed.title} form={form} submitLabel="Save to draft" onClose={onClose}>
      {!isNew && (
        <Field form={form} name="active">
          {(input) => <Toggle label="In the daily plan" hint="Turn this off to pause it." {...input} />}
        </Field>
      )}
      <Field form={form} name="schedule">
        {({ value, onChange }) => (
          <AssignmentScheduleFields
            value={value}
            onChange={onChange}
            hasDuration={changed.kind === "exercise"}
          />
        )}
      </Field>
      {steps.length > 1 && (
        <Field form={form} name="currentStepIndex">
          {({ value, onChange }) => (
            <Stepper
              label="Current step"
              hint={steps[clampStepIndex(value, steps)]}
              values={steps.map((_, index) => index)}
              formatValue={(index) => `Step ${index + 1} of ${steps.length}`}
              value={clampStepIndex(value, steps)}
              onChange={onChange}
            />
          )}
        </Field>
      )}
      <Field form={form} name="note">
        {(input) => <TextField label="Note for the family" multiline {...input} />}
      </Field>
      <Field form={form} name="steps">
        {(input) => <StepsField label="Steps for this dog" {...input} />}
      </Field>
      <Field form={form} name="endDate">
        {(input) => <DateField label="Last day" hint="Optional." isClearable {...input} />}
      </Field>
    </FormSheet>
  );
}
