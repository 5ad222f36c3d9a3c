import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { Heading } from "@/components/ui/Text";
import { callServer } from "@/data/callServer";
import { updateAssignmentCallable } from "@/domain/callables/training";
import { selectChanges } from "@/domain/coaching/assignmentDifferences";
import type { Dog } from "@/domain/records/dog";
import type { Assignment } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { DogRoute } from "../dogs/DogRoute";
import { AssignmentRoute } from "../exercise/AssignmentRoute";
import { FormScreen } from "../forms/FormContainers";
import { createTailoringValues, TailoringFields, useTailoringForm } from "./tailoringForm";

const TITLE = "Tailor";

function TailorForm({ dog, assignment }: { dog: Dog; assignment: Assignment }): ReactElement {
  const backHref = routes.dogTraining(dog.id);
  const baseAssignmentRef = useRef(assignment);
  const form = useTailoringForm(assignment, async (values) => {
    const changes = selectChanges(baseAssignmentRef.current, values);
    await callServer(updateAssignmentCallable, { dogId: dog.id, assignmentId: assignment.id, changes });
    goBack(backHref);
  });

  // The form can open on a cached assignment that the server has since changed.
  const refreshUntouchedForm = useEffectEvent(() => {
    if (form.formState.isDirty) return;
    baseAssignmentRef.current = assignment;
    form.reset(createTailoringValues(assignment));
  });
  useEffect(() => refreshUntouchedForm(), [assignment.updatedAt]);

  return (
    <FormScreen title={`Tailor for ${dog.name}`} backHref={backHref} form={form} submitLabel="Save changes">
      <Heading variant="title">{assignment.title}</Heading>
      <TailoringFields form={form} kind={assignment.kind} />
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
