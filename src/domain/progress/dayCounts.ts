import { isCompleted } from "../day/foldLogs";
import type { DayCounts } from "../records/dayCounts";
import type { Task } from "../records/task";

export function countDay(tasks: Task[], isRestDay: boolean): DayCounts {
  const exercises = tasks.filter((task) => task.kind === "exercise");
  return {
    taskCount: tasks.length,
    completedCount: tasks.filter(isCompleted).length,
    loggedCount: tasks.filter((task) => task.status !== "pending").length,
    exerciseCount: exercises.length,
    completedExerciseCount: exercises.filter(isCompleted).length,
    pendingExerciseCount: exercises.filter((task) => task.status === "pending").length,
    isRestDay,
  };
}
