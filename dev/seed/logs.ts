import { randomUUID } from "node:crypto";
import { createLog, createUndoLog, type LogContext } from "@/domain/day/createLog";
import type { RoutineItem } from "@/domain/records/plan";
import type { Log, LogInput, Task } from "@/domain/records/task";

/** The fields that turn `buildRoutineItem` or `seedRoutineItem` into a daily pill at 08:00. */
export const PILL_FIELDS = {
  id: "pill",
  kind: "medication",
  title: "Fluoxetine",
  dose: "20 mg",
  times: ["08:00"],
} satisfies Partial<RoutineItem> & { times: string[] };

type LogOptions = Partial<LogInput> & { authorName?: string; nowMs?: number; seenLogs?: Log[] };

function createContext(authorName: string, nowMs: number, seenLogs: Log[]): LogContext {
  return { logId: randomUUID(), author: { authorId: authorName.toLowerCase(), authorName }, nowMs, seenLogs };
}

/** A log that touches no database. It defaults to "done" by Sam at noon UTC on the task's date. */
export function buildLog(task: Task, options: LogOptions = {}): Log {
  const { authorName = "Sam", nowMs = Date.parse(`${task.date}T12:00Z`), seenLogs = [], ...input } = options;
  return createLog(task, input, createContext(authorName, nowMs, seenLogs));
}

export function buildUndoLog(log: Log): Log {
  return createUndoLog(log, createContext(log.authorName, log.loggedAt, [log]));
}
