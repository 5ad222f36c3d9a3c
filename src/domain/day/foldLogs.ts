import type { Log, Task, TaskStatus } from "../records/task";
import { createPendingTask, sortTasks } from "./planTasks";

export type FoldedTask = Task & {
  /** Every log of the task, undos included, oldest first. */
  logs: Log[];
  /** The logs that are neither undos nor undone, oldest first. */
  activeLogs: Log[];
  /** The log that sets the task's status; null while it is pending. */
  effectiveLog: Log | null;
};

export function isCompleted({ status }: { status: TaskStatus }): boolean {
  return status === "done" || status === "partial";
}

function compareLogs(first: Log, second: Log): number {
  return first.loggedAt - second.loggedAt || (first.id < second.id ? -1 : 1);
}

/** Drops undos and the logs they take back. An undo affects only a log by the same author. */
export function listActiveLogs(logs: Log[]): Log[] {
  const undos = logs.filter((log) => log.undoesLogId !== null);
  return logs
    .filter((log) => log.undoesLogId === null)
    .filter((log) => !undos.some((undo) => undo.undoesLogId === log.id && undo.authorId === log.authorId))
    .sort(compareLogs);
}

function findEffectiveLog(task: Task, activeLogs: Log[]): Log | null {
  // A dose that was given stays visible whatever is logged later, so that nobody gives it again.
  const givenDoseLog = task.kind === "medication" ? activeLogs.findLast(isCompleted) : undefined;
  return givenDoseLog ?? activeLogs.at(-1) ?? null;
}

/** Folds one task's logs into its status. The result does not depend on the order of `logs`. */
export function foldTask(task: Task, logs: Log[]): FoldedTask {
  const activeLogs = listActiveLogs(logs);
  const effectiveLog = findEffectiveLog(task, activeLogs);
  return {
    ...task,
    // A logged task keeps the title, dose and time that its author saw.
    ...effectiveLog?.task,
    status: effectiveLog?.status ?? "pending",
    loggedBy: effectiveLog?.authorId ?? null,
    loggedAt: effectiveLog?.loggedAt ?? null,
    note: effectiveLog?.note || null,
    outcome: effectiveLog?.outcome ?? null,
    logs: [...logs].sort(compareLogs),
    activeLogs,
    effectiveLog,
  };
}

/** Folds one date's logs into its tasks, and restores each logged task that `tasks` no longer holds. */
export function foldDay(tasks: Task[], logs: Log[]): FoldedTask[] {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  for (const log of listActiveLogs(logs)) {
    if (!tasksById.has(log.taskId)) tasksById.set(log.taskId, createPendingTask(log.date, log.task));
  }
  return sortTasks([...tasksById.values()]).map((task) =>
    foldTask(
      task,
      logs.filter((log) => log.taskId === task.id),
    ),
  );
}
