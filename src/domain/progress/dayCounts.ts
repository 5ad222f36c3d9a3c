import { isCompleted } from "../day/foldLogs";
import type { DayCounts } from "../records/dayCounts";
import type { Task } from "../records/task";

export function countDay(dayTasks: Task[], isRestDay: boolean): DayCounts {
  // An exercise that was skipped before the rest day was declared stays listed, and must not cost the streak.
  const tasks = dayTasks.filter((task) => !isRestDay || task.kind !== "exercise" || isCompleted(task));
  const exercises = tasks.filter((task) => task.kind === "exercise");
  return {
    taskCount: tasks.length,
    completedCount: tasks.filter(isCompleted).length,
    loggedCount: dayTasks.filter((task) => task.status !== "pending").length,
    exerciseCount: exercises.length,
    completedExerciseCount: exercises.filter(isCompleted).length,
    pendingExerciseCount: exercises.filter((task) => task.status === "pending").length,
    isRestDay,
  };
}
