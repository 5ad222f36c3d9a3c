import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { callServer } from "@/data/callServer";
import { removeAssignmentCallable, updateAssignmentCallable } from "@/domain/callables/training";
import type { Dog } from "@/domain/records/dog";
import type { Assignment, AssignmentChanges } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import type { AssignmentState } from "@/domain/training/assignments";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";
import { trainingRoutes } from "./trainingRoutes";

/** The change that pauses a running assignment or resumes any other. */
const STATE_TOGGLES: Record<AssignmentState, AssignmentChanges> = {
  running: { active: false },
  paused: { active: true },
  ended: { active: true, endDate: null },
};

type AssignmentActionsSheetProps = {
  dog: Dog;
  assignment: Assignment;
  state: AssignmentState;
  hasOpenQuestion: boolean;
  onClose: () => void;
};

export function AssignmentActionsSheet({
  dog,
  assignment,
  state,
  hasOpenQuestion,
  onClose,
}: AssignmentActionsSheetProps): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const ids = { dogId: dog.id, assignmentId: assignment.id };
  const stateToggle = useAction(async () => {
    await callServer(updateAssignmentCallable, { ...ids, changes: STATE_TOGGLES[state] });
    onClose();
  });

  function closeAndNavigate(href: string): void {
    onClose();
    router.push(href);
  }

  const footer = (
    <>
      <ErrorBanner message={stateToggle.error} />
      <Button
        label={state === "running" ? "Pause" : "Resume"}
        icon={state === "running" ? "pause" : "play"}
        variant="secondary"
        isBusy={stateToggle.isRunning}
        onPress={stateToggle.run}
      />
      <Button label="Remove from the plan" variant="danger" onPress={() => setIsConfirmingRemoval(true)} />
    </>
  );
  return (
    <Sheet title={assignment.title} onClose={onClose} footer={footer}>
      <View>
        <Row
          icon="format-list-numbered"
          title={dog.trainerId ? "Steps and questions" : "Read the steps"}
          subtitle={hasOpenQuestion ? "A question is waiting for you" : undefined}
          onPress={() => closeAndNavigate(routes.exercise(dog.id, assignment.id))}
        />
        <Row
          icon="pencil-outline"
          title={`Tailor for ${dog.name}`}
          subtitle="Schedule, steps, note and last day"
          onPress={() => closeAndNavigate(trainingRoutes.assignment(dog.id, assignment.id))}
        />
      </View>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove from the plan?"
          message="Past logs and questions stay. Its schedule and tailoring are deleted; to keep those, pause it instead."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => callServer(removeAssignmentCallable, ids).then(onClose)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Sheet>
  );
}
