import { showToast } from "@/components/ui/Toast";
import { createId } from "@/data/ids";
import { saveRecord } from "@/data/writes";
import { playLogHaptic } from "@/device/haptics";
import { collections } from "@/domain/collections";
import { createLog, createUndoLog, type LogContext } from "@/domain/day/createLog";
import { getDefaultDoneAt } from "@/domain/day/doneAt";
import type { DayTask } from "@/domain/day/doses";
import type { Dog } from "@/domain/records/dog";
import type { Author, Log, LogInput } from "@/domain/records/task";
import { useCurrentUser } from "../account/CurrentUserContext";
import { showErrorToast } from "../forms/useAction";

type LogActions = {
  /** Logs `task`, as a plain "done" unless `input` says otherwise, and offers Undo in a toast. */
  saveLog: (task: DayTask, input?: Partial<LogInput>) => Promise<void>;
  /** Takes back one of the user's own logs. `seenLogs` are all the logs of its task. */
  undoLog: (log: Log, seenLogs: Log[]) => Promise<void>;
};

function createLogContext(author: Author, seenLogs: Log[]): LogContext {
  return { logId: createId(), author, nowMs: Date.now(), seenLogs };
}

export function useLogActions(dog: Dog): LogActions {
  const { author } = useCurrentUser();

  function undoLog(log: Log, seenLogs: Log[]): Promise<void> {
    const undo = createUndoLog(log, createLogContext(author, seenLogs));
    return saveRecord(collections.logs(dog.id), undo, `Undoing your log of ${log.task.title}`);
  }

  async function saveLog(task: DayTask, input: Partial<LogInput> = {}): Promise<void> {
    const context = createLogContext(author, task.logs);
    const doneAt = getDefaultDoneAt(task, context.nowMs, dog.timezone);
    const log = createLog(task, { doneAt, ...input }, context);
    playLogHaptic();
    await saveRecord(collections.logs(dog.id), log, `Your log of ${task.title}`);
    showToast({
      message: log.status === "skipped" ? "Logged as skipped." : "Logged. Nice work!",
      action: { label: "Undo", onPress: () => undoLog(log, [...task.logs, log]).catch(showErrorToast) },
    });
  }

  return { saveLog, undoLog };
}
