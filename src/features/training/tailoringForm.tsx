import { useRef, type ReactElement } from "react";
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
import { clampStepIndex, END_BEFORE_START_MESSAGE } from "@/domain/training/assignments";
import { Field } from "../forms/Field";
import { useAppForm, type AppForm } from "../forms/useAppForm";
import { isFilled, listFilledSteps, type StepDraft } from "../methodology/stepDrafts";
import { StepsField } from "../methodology/StepsField";
import { AssignmentScheduleFields } from "./AssignmentScheduleFields";

const tailoringSchema = assignmentSchema
  .pick({ steps: true, note: true, currentStepIndex: true, endDate: true })
  .extend({ schedule: assignmentScheduleSchema });

type TailoringValues = z.infer<typeof tailoringSchema>;
type TailoringForm = AppForm<TailoringValues>;

export function createTailoringValues(assignment: Assignment): TailoringValues {
  return tailoringSchema.parse({ ...assignment, schedule: assignment });
}

export function useTailoringForm(
  assignment: Assignment,
  onSubmit: (changes: AssignmentChanges) => Promise<void>,
): TailoringForm {
  return useAppForm({
    schema: tailoringSchema.refine(({ endDate }) => endDate === null || endDate >= assignment.startDate, {
      path: ["endDate"],
      error: END_BEFORE_START_MESSAGE,
    }),
    defaultValues: createTailoringValues(assignment),
    onSubmit: ({ schedule, ...tailoring }) => onSubmit({ ...schedule, ...tailoring }),
  });
}

type TailoringFieldsProps = { form: TailoringForm; kind: Assignment["kind"] };

export function TailoringFields({ form, kind }: TailoringFieldsProps): ReactElement {
  const steps = useWatch({ control: form.control, name: "steps" });
  const isExercise = kind === "exercise";
  // A blank row has no index in `steps`, so the current step is held by its row id while it is being retyped.
  const blankCurrentIdRef = useRef<string>(undefined);

  function trackCurrentStep(previousDrafts: StepDraft[], drafts: StepDraft[]): void {
    const previousIndex = form.getValues("currentStepIndex");
    const currentId = blankCurrentIdRef.current ?? previousDrafts.filter(isFilled)[previousIndex]?.id;
    blankCurrentIdRef.current = drafts.find((draft) => draft.id === currentId && !isFilled(draft))?.id;
    const rowIndex = drafts.findIndex(({ id }) => id === currentId);
    const index = rowIndex === -1 ? previousIndex : drafts.slice(0, rowIndex).filter(isFilled).length;
    form.setValue("currentStepIndex", clampStepIndex(index, listFilledSteps(drafts)));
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
              onChange={(index) => {
                blankCurrentIdRef.current = undefined;
                onChange(index);
              }}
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
            onChangeDrafts={trackCurrentStep}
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
