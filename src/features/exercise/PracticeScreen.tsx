import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { goBack } from "@/components/navigation";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { playLogHaptic } from "@/device/haptics";
import { isCompleted } from "@/domain/day/foldLogs";
import { summarizePractice, TRY_COUNT } from "@/domain/day/practice";
import { routes } from "@/domain/routes";
import { DogRoute } from "../dogs/DogRoute";
import { DiscardGuard } from "../forms/DiscardGuard";
import { LabeledCard } from "../tasks/LabeledCard";
import { LogSheet } from "../tasks/LogSheet";
import { AssignmentRoute } from "./AssignmentRoute";
import { StepRow, type ExerciseProps } from "./ExerciseInstructions";
import { ExtraPracticeSheet } from "./ExtraPracticeSheet";
import { PracticeTimer } from "./PracticeTimer";
import { TryTally } from "./TryTally";
import { useAssignmentTask } from "./useAssignmentTask";
import { useStopwatch } from "./useStopwatch";

/** A practice ends in a log of today's task or, when none is left to do, in an "Extra practice" quick entry. */
type Stage = "practicing" | "loggingTask" | "loggingExtraPractice" | "saved";

function Practice({ dog, assignment }: ExerciseProps): ReactElement {
  // A browser can refuse the wake lock, and releasing it would then reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const stopwatch = useStopwatch();
  const [tries, setTries] = useState<boolean[]>([]);
  const [stage, setStage] = useState<Stage>("practicing");
  const task = useAssignmentTask(dog, assignment.id, { isLogging: stage !== "practicing" });
  const { steps, currentStepIndex } = assignment;
  const currentStep = steps[currentStepIndex];
  const hasTriesLeft = tries.length < TRY_COUNT;
  const result = summarizePractice(tries, stopwatch.elapsedMs);
  const exerciseHref = routes.exercise(dog.id, assignment.id);
  const sheetHandlers = { onClose: () => setStage("practicing"), onSaved: () => setStage("saved") };

  // Runs after the render that closes the sheet and releases the discard guard.
  useEffect(() => {
    if (stage === "saved") goBack(exerciseHref);
  }, [stage, exerciseHref]);

  function recordTry(isSuccess: boolean): void {
    playLogHaptic();
    setTries([...tries, isSuccess]);
  }

  function finishPractice(): void {
    stopwatch.setIsRunning(false);
    setStage(task && !isCompleted(task) ? "loggingTask" : "loggingExtraPractice");
  }

  const footer = (
    <>
      <View className="flex-row gap-8">
        <Button
          label="Not yet"
          variant="secondary"
          className="flex-1"
          isDisabled={!hasTriesLeft}
          onPress={() => recordTry(false)}
        />
        <Button
          label="Got it"
          icon="check"
          className="flex-1"
          isDisabled={!hasTriesLeft}
          onPress={() => recordTry(true)}
        />
      </View>
      <Button
        label="Finish and log"
        variant={hasTriesLeft ? "secondary" : "primary"}
        onPress={finishPractice}
      />
    </>
  );
  return (
    <Screen title={assignment.title} backHref={exerciseHref} footer={footer}>
      <PracticeTimer durationMin={assignment.durationMin} stopwatch={stopwatch} />
      {currentStep !== undefined && (
        <StepRow
          stepIndex={currentStepIndex}
          text={currentStep}
          currentStepLabel={`Step ${currentStepIndex + 1} of ${steps.length}`}
        />
      )}
      <TryTally tries={tries} onUndo={() => setTries(tries.slice(0, -1))} />
      <LabeledCard icon="flag-checkered" label="Success looks like" text={assignment.successCriteria} />
      {stage === "loggingTask" && task && (
        <LogSheet dog={dog} task={task} initialInput={result} {...sheetHandlers} />
      )}
      {stage === "loggingExtraPractice" && (
        <ExtraPracticeSheet
          dog={dog}
          initialNote={`${assignment.title}, ${result.durationMin} min. ${result.note}`}
          {...sheetHandlers}
        />
      )}
      <DiscardGuard hasUnsavedChanges={tries.length > 0 && stage !== "saved"} />
    </Screen>
  );
}

export function PracticeScreen(): ReactElement {
  return (
    <DogRoute title="Practice" access="member">
      {(dog) => (
        <AssignmentRoute dogId={dog.id} title="Practice">
          {(assignment) => <Practice dog={dog} assignment={assignment} />}
        </AssignmentRoute>
      )}
    </DogRoute>
  );
}
