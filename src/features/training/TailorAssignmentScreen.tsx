import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { goBack } from "@/components/navigation";
import { DateField } from "@/components/ui/DateField";
import { Section } from "@/components/ui/Section";
import { Stepper } from "@/components/ui/Stepper";
import { Heading } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { callServer } from "@/data/callServer";
import { updateAssignmentCallable } from "@/domain/callables/training";
import type { Dog } from "@/domain/records/dog";
import { assignmentScheduleSchema, assignmentSchema, type Assignment } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { clampStepIndex, END_BEFORE_START_MESSAGE } from "@/domain/training/assignments";
import { DogRoute } from "../dogs/DogRoute";
import { AssignmentRoute } from "../exercise/AssignmentRoute";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { StepsField } from "../methodology/StepsField";
import { AssignmentScheduleFields } from "./AssignmentScheduleFields";

const TITLE = "Tailor";

const tailoringSchema = assignmentSchema
  .pick({ steps: true, note: true, currentStepIndex: true, endDate: true })
  .extend({ schedule: assignmentScheduleSchema });

function TailorForm({ dog, assignment }: { dog: Dog; assignment: Assignment }): ReactElement {
  const backHref = routes.dogTraining(dog.id);
  const form = useAppForm({
    schema: tailoringSchema.refine(({ endDate }) => endDate === null || endDate >= assignment.startDate, {
      path: ["endDate"],
      error: END_BEFORE_START_MESSAGE,
    }),
    defaultValues: tailoringSchema.parse({ ...assignment, schedule: assignment }),
    async onSubmit({ schedule, ...tailoring }) {
      const changes = { ...schedule, ...tailoring };
      await callServer(updateAssignmentCallable, { dogId: dog.id, assignmentId: assignment.id, changes });
      goBack(backHref);
    },
  });
  const steps = useWatch({ control: form.control, name: "steps" });
  const isExercise = assignment.kind === "exercise";
  return (
    <FormScreen title={`Tailor for ${dog.name}`} backHref={backHref} form={form} submitLabel="Save changes">
      <Heading variant="title">{assignment.title}</Heading>
      <Field form={form} name="schedule">
        {(input) => <AssignmentScheduleFields hasDuration={isExercise} {...input} />}
      </Field>
      <Field form={form} name="endDate">
        {(input) => <DateField label="Last day (optional)" isClearable {...input} />}
      </Field>
      <Field form={form} name="note">
        {(input) => <TextField label="Note (optional)" hint="Shown with the steps." multiline {...input} />}
      </Field>
      <Section>
        <Field form={form} name="steps">
          {(input) => <StepsField label="Steps" hint={`Changes here are for ${dog.name} only.`} {...input} />}
        </Field>
      </Section>
      {isExercise && steps.length > 1 && (
        <Field form={form} name="currentStepIndex">
          {({ value, onChange }) => (
            <Stepper
              label="Current step"
              values={steps.map((_, index) => index)}
              formatValue={(index) => `Step ${index + 1} of ${steps.length}`}
              value={clampStepIndex(value, steps)}
              onChange={onChange}
            />
          )}
        </Field>
      )}
    </FormScreen>
  );
}

export function TailorAssignmentScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="coach">
      {(dog) => (
        <AssignmentRoute dogId={dog.id} title={TITLE}>
          {(assignment) => <TailorForm dog={dog} assignment={assignment} />}
        </AssignmentRoute>
      )}
    </DogRoute>
  );
}
