import {
  MAX_SEEN_LOG_COUNT,
  taskDetailsSchema,
  type Author,
  type Log,
  type LogInput,
  type Task,
} from "../records/task";

export type LogContext = {
  logId: string;
  author: Author;
  nowMs: number;
  /** The task's logs that the author's device holds, oldest first. */
  seenLogs: Log[];
};

function createLogHeader({
  logId,
  author,
  nowMs,
  seenLogs,
}: LogContext): Pick<Log, "id" | keyof Author | "seenLogIds" | "loggedAt"> {
  return {
    id: logId,
    ...author,
    seenLogIds: seenLogs.slice(-MAX_SEEN_LOG_COUNT).map((log) => log.id),
    // Outranks every seen log even when another device's clock runs ahead of this one.
    loggedAt: Math.max(nowMs, ...seenLogs.map((log) => log.loggedAt + 1)),
  };
}

/** Fields missing from `input` default to a plain "done" at `nowMs`. */
export function createLog(task: Task, input: Partial<LogInput>, context: LogContext): Log {
  return {
    status: "done",
    note: "",
    durationMin: null,
    outcome: null,
    isFlagged: false,
    stepIndex: null,
    doneAt: context.nowMs,
    ...input,
    ...createLogHeader(context),
    taskId: task.id,
    date: task.date,
    task: taskDetailsSchema.parse(task),
    undoesLogId: null,
  };
}

export function createUndoLog(undoneLog: Log, context: LogContext): Log {
  return {
    ...undoneLog,
    ...createLogHeader(context),
    note: "",
    outcome: null,
    isFlagged: false,
    undoesLogId: undoneLog.id,
  };
}
