import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { TASK_KINDS } from "@/components/taskKinds";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { useToday } from "@/device/clock";
import type { DayTask } from "@/domain/day/doses";
import { getTaskDate } from "@/domain/day/planTasks";
import { formatNextLogLabel } from "@/domain/day/taskText";
import type { Dog } from "@/domain/records/dog";
import type { Task } from "@/domain/records/task";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogRoute } from "../dogs/DogRoute";
import { usePlan } from "../dogs/usePlan";
import { getExerciseHref } from "../exercise/exerciseRoutes";
import { useAssignment } from "../exercise/useAssignment";
import { showErrorToast } from "../forms/useAction";
import { parseDateParam } from "./dateParam";
import { LabeledCard } from "./LabeledCard";
import { LogHistory } from "./LogHistory";
import { LogSheet } from "./LogSheet";
import { NotInPlanScreen } from "./NotInPlanScreen";
import { TaskSummary } from "./TaskSummary";
import { useCarriedOverDoses } from "./useCarriedOverDoses";
import { useDay, type Day } from "./useDays";
import { useLastSyncText } from "./useLastSyncText";
import { useLogActions } from "./useLogActions";

function TaskActions({ dog, task }: { dog: Dog; task: DayTask }): ReactElement {
  const { saveLog } = useLogActions(dog);
  const { userId } = useCurrentUser();
  const [isLogging, setIsLogging] = useState(false);
  const isPending = task.status === "pending";
  return (
    <View className="flex-row gap-8">
      <Button
        label={isPending ? "Add details" : formatNextLogLabel(task.activeLogs, userId)}
        variant="secondary"
        className="flex-1"
        onPress={() => setIsLogging(true)}
      />
      {isPending && (
        <Button
          label={task.kind === "medication" ? "Mark given" : "Mark done"}
          className="flex-1"
          onPress={() => saveLog(task).catch(showErrorToast)}
        />
      )}
      {isLogging && <LogSheet dog={dog} task={task} onClose={() => setIsLogging(false)} />}
    </View>
  );
}

function AssignmentLink({ dog, task }: { dog: Dog; task: Task }): ReactElement | null {
  const { data: assignment } = useAssignment(dog.id, task.sourceId);
  if (!assignment) return null;
  return (
    <Row
      icon="format-list-numbered"
      title="Instructions and questions"
      onPress={() => router.push(getExerciseHref(dog.id, task))}
    />
  );
}

/** The instructions behind a task: a link to its assignment, or its routine item's note and edit link. */
function TaskSource({ dog, task }: { dog: Dog; task: Task }): ReactElement | null {
  const { userId } = useCurrentUser();
  const routineItem = usePlan(dog.id).data.routineItems.find(({ id }) => id === task.sourceId);
  if (task.assignmentId !== null) return <AssignmentLink dog={dog} task={task} />;
  if (!routineItem) return null;
  return (
    <>
      <LabeledCard icon="information-outline" label="Instructions" text={routineItem.note} />
      {dog.ownerId === userId && (
        <Row
          icon="pencil-outline"
          title="Edit in the plan"
          onPress={() => router.push(routes.routineItem(dog.id, routineItem.id))}
        />
      )}
    </>
  );
}

function getPendingMessage(day: Day, isFuture: boolean): string {
  if (isFuture) return "You can log this when the day comes.";
  return day.hasSyncedLogs ? "Nobody has logged this yet." : "We can't see anyone else's logs yet.";
}

function DogTask({ dog, taskId }: { dog: Dog; taskId: string }): ReactElement {
  const { userId } = useCurrentUser();
  const today = useToday(dog.timezone);
  const day = useDay(dog, parseDateParam(getTaskDate(taskId), today));
  const carriedOverDoses = useCarriedOverDoses(dog);
  const lastSyncText = useLastSyncText(day.staleSince, dog.timezone);
  const task = [...carriedOverDoses, ...day.tasks].find(({ id }) => id === taskId);

  if (!task) return <NotInPlanScreen title="Task" status={day.status} />;
  const isFuture = task.date > today;
  const canLog = dog.memberIds.includes(userId) && !isFuture;
  return (
    <Screen title={TASK_KINDS[task.kind].label} footer={canLog && <TaskActions dog={dog} task={task} />}>
      <TaskSummary
        dog={dog}
        task={task}
        pendingMessage={getPendingMessage(day, isFuture)}
        lastSyncText={lastSyncText}
      />
      <TaskSource dog={dog} task={task} />
      <LogHistory dog={dog} task={task} />
    </Screen>
  );
}

export function TaskScreen(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return <DogRoute title="Task">{(dog) => <DogTask dog={dog} taskId={taskId} />}</DogRoute>;
}
