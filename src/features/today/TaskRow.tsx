import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { useFormatter } from "@/components/FormatterContext";
import { OUTCOME_LABELS, TASK_KINDS } from "@/components/taskKinds";
import { Row } from "@/components/ui/Row";
import { listDoubleDoseLogs, type DayTask } from "@/domain/day/doses";
import {
  formatDoubleDoseWarning,
  formatLogStatus,
  formatLogStatusWithTime,
  formatOverdueLabel,
  formatTaskTiming,
  formatTaskTitle,
  type TimeContext,
} from "@/domain/day/taskText";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { getExerciseHref } from "../exercise/exerciseRoutes";
import { showErrorToast } from "../forms/useAction";
import { RowNote } from "../tasks/RowNote";
import { useLogActions } from "../tasks/useLogActions";
import { LogButton } from "./LogButton";

type TaskRowProps = {
  dog: Dog;
  task: DayTask;
  canLog: boolean;
  isUpNext: boolean;
  lastSyncText: string | null;
  onOpenLogSheet: (task: DayTask) => void;
};

function formatSubtitle(task: DayTask, isUpNext: boolean, timeContext: TimeContext): string {
  const { formatter } = timeContext;
  const { effectiveLog, scheduledTime, outcome } = task;
  const dueText = task.isCarriedOver && `Was due ${formatter.formatDate(task.date, "medium")}`;
  if (!effectiveLog)
    return dueText || joinDetails([isUpNext && "Up next", formatTaskTiming(task, formatter)]);
  return joinDetails([
    dueText || (scheduledTime && formatter.formatTime(scheduledTime)),
    task.kind === "medication"
      ? formatLogStatusWithTime(effectiveLog, timeContext)
      : formatLogStatus(effectiveLog),
    outcome && OUTCOME_LABELS[outcome],
  ]);
}

/** Each fold creates new task objects, so tasks are compared by value. */
function arePropsEqual(previous: TaskRowProps, next: TaskRowProps): boolean {
  return shallowEqual(
    { ...previous, task: JSON.stringify(previous.task) },
    { ...next, task: JSON.stringify(next.task) },
  );
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement {
  const { dog, task, canLog, isUpNext, lastSyncText, onOpenLogSheet } = props;
  const formatter = useFormatter();
  const { saveLog } = useLogActions(dog);
  const isPending = task.status === "pending";
  const doubleDoseLogs = listDoubleDoseLogs(task.logs);
  const href = task.kind === "exercise" ? getExerciseHref(dog.id, task) : routes.task(dog.id, task.id);
  return (
    <Row
      testID="task-row"
      icon={TASK_KINDS[task.kind].icon}
      title={formatTaskTitle(task)}
      subtitle={formatSubtitle(task, isUpNext, { formatter, timezone: dog.timezone })}
      isSelected={isUpNext}
      onPress={() => router.push(href)}
      control={
        canLog && (
          <LogButton
            task={task}
            onLogDone={() => saveLog(task).catch(showErrorToast)}
            onOpenLogSheet={() => onOpenLogSheet(task)}
          />
        )
      }
    >
      {isPending && task.isCarriedOver && (
        <RowNote
          icon="clock-alert-outline"
          color="caution"
          text={formatOverdueLabel({ isInSync: lastSyncText === null })}
        />
      )}
      {isPending && task.hasNoFreeTime && (
        <RowNote icon="clock-alert-outline" color="caution" text="No free time" />
      )}
      {task.note !== null && <RowNote icon="note-text-outline" text={task.note} numberOfLines={2} />}
      {doubleDoseLogs.length > 0 && (
        <RowNote icon="alert-outline" color="caution" text={formatDoubleDoseWarning(doubleDoseLogs)} />
      )}
      {task.kind === "medication" && canLog && lastSyncText !== null && (
        <RowNote icon="sync-alert" color="caution" text={lastSyncText} />
      )}
    </Row>
  );
}, arePropsEqual);
