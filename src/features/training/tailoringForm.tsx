import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { DateField } from "@/components/ui/DateField";
import { Stepper } from "@/components/ui/Stepper";
import { TextField } from "@/components/ui/TextField";
import {
  assignmentScheduleSchema,
  assignmentSchema,
  type Assignment,
  type AssignmentChanges,
} from "@/domain/records/plan";
import { END_BEFORE_START_MESSAGE, remapStepIndex } from "@/domain/training/assignments";
import { Field } from "../forms/Field";
import { useAppForm, type AppForm } from "../forms/useAppForm";
import { StepsField } from "../methodology/StepsField";
import { AssignmentScheduleFields } from "./AssignmentScheduleFields";

const tailoringSchema = assignmentSchema
  .pick({ steps: true, note: true, currentStepIndex: true, endDate: true })
  .extend({ schedule: assignmentScheduleSchema });

type TailoringForm = AppForm<z.infer<typeof tailoringSchema>>;

export function useTailoringForm(
  assignment: Assignment,
  onSubmit: (changes: AssignmentChanges) => Promise<void>,
): TailoringForm {
  return useAppForm({
    schema: tailoringSchema.refine(({ endDate }) => endDate === null || endDate >= assignment.startDate, {
      path: ["endDate"],
      error: END_BEFORE_START_MESSAGE,
    }),
    defaultValues: tailoringSchema.parse({ ...assignment, schedule: assignment }),
    onSubmit: ({ schedule, ...tailoring }) => onSubmit({ ...schedule, ...tailoring }),
  });
}

type TailoringFieldsProps = { form: TailoringForm; kind: Assignment["kind"] };

export function TailoringFields({ form, kind }: TailoringFieldsProps): ReactElement {
  const steps = useWatch({ control: form.control, name: "steps" });
  const isExercise = kind === "exercise";

  function changeSteps(nextSteps: string[]): void {
    form.setValue("currentStepIndex", remapStepIndex(form.getValues("currentStepIndex"), steps, nextSteps));
    form.setValue("steps", nextSteps, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Field form={form} name="schedule">
        {(input) => <AssignmentScheduleFields hasDuration={isExercise} {...input} />}
      </Field>
      {isExercise && steps.length > 1 && (
        <Field form={form} name="currentStepIndex">
          {({ value, onChange }) => (
            <Stepper
              label="Current step"
              values={steps.map((_, index) => index)}
              formatValue={(index) => `Step ${index + 1} of ${steps.length}`}
              value={value}
              onChange={onChange}
            />
          )}
        </Field>
      )}
      <Field form={form} name="steps">
        {(input) => (
          <StepsField
            label="Steps"
            hint="Changes here are for this dog only."
            {...input}
            onChange={changeSteps}
          />
        )}
      </Field>
      <Field form={form} name="note">
        {(input) => <TextField label="Note (optional)" hint="Shown with the steps." multiline {...input} />}
      </Field>
      <Field form={form} name="endDate">
        {(input) => <DateField label="Last day (optional)" isClearable {...input} />}
      </Field>
    </>
  );
}
