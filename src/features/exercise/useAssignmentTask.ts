import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useToday } from "@/device/clock";
import type { FoldedTask } from "@/domain/day/foldLogs";
import { getTaskDate } from "@/domain/day/planTasks";
import type { Dog } from "@/domain/records/dog";
import { parseDateParam } from "../tasks/dateParam";
import { useDay } from "../tasks/useDays";

/** The task that the route's `taskId` names; otherwise the day's first pending, or last, task of the assignment. */
export function useAssignmentTask(
  dog: Dog,
  assignmentId: string,
  { isLogging }: { isLogging: boolean },
): FoldedTask | null {
  const { taskId = "" } = useLocalSearchParams<{ taskId?: string }>();
  const today = useToday(dog.timezone);
  // An open log sheet keeps its date across midnight.
  const [defaultDate, setDefaultDate] = useState(today);
  if (!isLogging && defaultDate !== today) setDefaultDate(today);
  const day = useDay(dog, parseDateParam(getTaskDate(taskId), defaultDate));
  const tasks = day.tasks.filter((task) => task.assignmentId === assignmentId);
  return (
    tasks.find(({ id }) => id === taskId) ??
    tasks.find(({ status }) => status === "pending") ??
    tasks.at(-1) ??
    null
  );
}
