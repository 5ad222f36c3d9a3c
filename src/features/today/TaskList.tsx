import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useNowMs } from "@/device/clock";
import { getLocalTime, type LocalDate } from "@/domain/dates";
import type { DayTask } from "@/domain/day/doses";
import { findUpNextTask } from "@/domain/day/upNext";
import type { Dog } from "@/domain/records/dog";
import { LogSheet } from "../tasks/LogSheet";
import type { Day } from "../tasks/useDays";
import { useLastSyncText } from "../tasks/useLastSyncText";
import { TaskRow } from "./TaskRow";

type TaskListProps = { dog: Dog; day: Day; today: LocalDate; carriedOverDoses: DayTask[] };

export function TaskList({ dog, day, today, carriedOverDoses }: TaskListProps): ReactElement | null {
  const nowMs = useNowMs();
  const lastSyncText = useLastSyncText(day.staleSince, dog.timezone);
  const [sheetTask, setSheetTask] = useState<DayTask | null>(null);
  const tasks = [...carriedOverDoses, ...day.tasks];
  const upNextTask = day.date === today ? findUpNextTask(day.tasks, getLocalTime(nowMs, dog.timezone)) : null;
  if (tasks.length === 0 && !sheetTask) return null;
  return (
    <View>
      {tasks.map((task) => (
        <TaskRow
          key={task.id}
          dog={dog}
          task={task}
          canLog={day.date <= today}
          isUpNext={task.id === upNextTask?.id}
          lastSyncText={lastSyncText}
          onOpenLogSheet={setSheetTask}
        />
      ))}
      {sheetTask && (
        <LogSheet
          dog={dog}
          // The sheet keeps its task and typed note when midnight or a plan change removes the row.
          task={tasks.find(({ id }) => id === sheetTask.id) ?? sheetTask}
          onClose={() => setSheetTask(null)}
        />
      )}
    </View>
  );
}
