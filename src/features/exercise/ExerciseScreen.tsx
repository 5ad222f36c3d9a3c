import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { TASK_KINDS } from "@/components/taskKinds";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useToday } from "@/device/clock";
import { isCompleted } from "@/domain/day/foldLogs";
import { formatNextLogLabel } from "@/domain/day/taskText";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogRoute } from "../dogs/DogRoute";
import { QuestionThread } from "../questions/QuestionThread";
import { LogHistory } from "../tasks/LogHistory";
import { LogSheet } from "../tasks/LogSheet";
import { AssignmentRoute } from "./AssignmentRoute";
import { ExerciseInstructions, type ExerciseProps } from "./ExerciseInstructions";
import { getPracticeHref } from "./exerciseRoutes";
import { useAssignmentTask } from "./useAssignmentTask";

function MemberExercise({ dog, assignment }: ExerciseProps): ReactElement {
  const today = useToday(dog.timezone);
  const { userId } = useCurrentUser();
  const [isLogging, setIsLogging] = useState(false);
  const task = useAssignmentTask(dog, assignment.id, { isLogging });
  const canLog = task !== null && task.date <= today;
  const canPractice = assignment.kind === "exercise" && assignment.active;
  // Practice happens now, so it never logs another day's task or a repeat that is already done.
  const practiceTask = task?.date === today && !isCompleted(task) ? task : null;

  const footer = (canLog || canPractice) && (
    <View className="flex-row gap-8">
      {canLog && (
        <Button
          label={task.status === "pending" ? "Log it" : formatNextLogLabel(task.activeLogs, userId)}
          variant={canPractice ? "secondary" : "primary"}
          className="flex-1"
          onPress={() => setIsLogging(true)}
        />
      )}
      {canPractice && (
        <Button
          label="Practice"
          icon="play"
          className="flex-1"
          onPress={() => router.push(getPracticeHref(dog.id, assignment.id, practiceTask))}
        />
      )}
    </View>
  );
  return (
    <Screen title={TASK_KINDS[assignment.kind].label} footer={footer}>
      <ExerciseInstructions dog={dog} assignment={assignment} />
      {task && <LogHistory dog={dog} task={task} />}
      <QuestionThread dog={dog} assignment={assignment} />
      {isLogging && task && <LogSheet dog={dog} task={task} onClose={() => setIsLogging(false)} />}
    </Screen>
  );
}

function TrainerExercise({ dog, assignment }: ExerciseProps): ReactElement {
  return (
    <Screen title={dog.name}>
      <ExerciseInstructions dog={dog} assignment={assignment} />
      <QuestionThread dog={dog} assignment={assignment} />
    </Screen>
  );
}

export function ExerciseScreen(): ReactElement {
  const { userId } = useCurrentUser();
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  return (
    <DogRoute title="Exercise">
      {(dog) => (
        <AssignmentRoute
          dogId={dog.id}
          title="Exercise"
          // A task and its logs outlive their assignment.
          fallback={taskId ? <Redirect href={routes.task(dog.id, taskId)} /> : undefined}
        >
          {(assignment) =>
            dog.memberIds.includes(userId) ? (
              <MemberExercise dog={dog} assignment={assignment} />
            ) : (
              <TrainerExercise dog={dog} assignment={assignment} />
            )
          }
        </AssignmentRoute>
      )}
    </DogRoute>
  );
}
