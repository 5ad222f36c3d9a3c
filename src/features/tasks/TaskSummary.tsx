import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Banner } from "@/components/ui/Banner";
import { Pill } from "@/components/ui/Pill";
import { Heading } from "@/components/ui/Text";
import { listDoubleDoseLogs, type DayTask } from "@/domain/day/doses";
import { isCompleted } from "@/domain/day/foldLogs";
import {
  formatDoubleDoseWarning,
  formatLogStatusWithTime,
  formatOverdueLabel,
  formatTaskTiming,
  formatTaskTitle,
} from "@/domain/day/taskText";
import type { Dog } from "@/domain/records/dog";

type TaskSummaryProps = { dog: Dog; task: DayTask; pendingMessage: string; lastSyncText: string | null };

/** What a task asks for and where it stands. */
export function TaskSummary({ dog, task, pendingMessage, lastSyncText }: TaskSummaryProps): ReactElement {
  const formatter = useFormatter();
  const doubleDoseLogs = listDoubleDoseLogs(task.logs);
  return (
    <>
      <Heading variant="display">{formatTaskTitle(task)}</Heading>
      <View className="flex-row flex-wrap gap-8">
        <Pill icon="dog" label={dog.name} />
        <Pill label={formatter.formatDate(task.date, "medium")} />
        <Pill label={formatTaskTiming(task, formatter)} />
        {task.isCarriedOver && task.status === "pending" && (
          <Pill tone="caution" label={formatOverdueLabel({ isInSync: lastSyncText === null })} />
        )}
      </View>
      <Banner
        tone={isCompleted(task) ? "good" : "neutral"}
        message={
          task.effectiveLog
            ? `${formatLogStatusWithTime(task.effectiveLog, { formatter, timezone: dog.timezone })}.`
            : pendingMessage
        }
      />
      {doubleDoseLogs.length > 0 && (
        <Banner tone="caution" message={formatDoubleDoseWarning(doubleDoseLogs)} />
      )}
      {task.kind === "medication" && lastSyncText !== null && (
        <Banner tone="caution" icon="sync-alert" message={`${lastSyncText}. There may be newer logs.`} />
      )}
    </>
  );
}
