import type { Task } from "@/domain/records/task";
import { routes } from "@/domain/routes";

/** Opens the assignment of `task`, with that task as the one to log. */
export function getExerciseHref(dogId: string, task: Task): string {
  return `${routes.exercise(dogId, task.sourceId)}?taskId=${task.id}`;
}

export function getPracticeHref(dogId: string, assignmentId: string, task: Task | null): string {
  return `/dogs/${dogId}/practice/${assignmentId}${task ? `?taskId=${task.id}` : ""}`;
}
