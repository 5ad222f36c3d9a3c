import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { foldDay } from "@/domain/day/foldLogs";
import { countDay } from "@/domain/progress/dayCounts";
import { queryTaskLogs, queryTasks } from "@/domain/queries/day";
import type { Summary } from "@/domain/records/progress";
import type { Log } from "@/domain/records/task";
import { findRecord, listRecords, runTransaction } from "../core/database";
import { generateDogTasks } from "./generateDogTasks";
import { readHistory, writeHistory } from "./history";
import { writeTaskDifference } from "./storeDay";

function recomputeTask(dogId: string, { taskId, date }: Log, nowMs: number): Promise<Summary | null> {
  return runTransaction(async (transaction) => {
    const summary = await findRecord(collections.summaries, dogId, transaction);
    if (!summary || summary.archived) return null;
    // Counting a day before its tasks are stored would make one log look like a complete day.
    if (date > summary.generatedThrough) return summary;
    const [dayTasks, logs, storedHistory] = await Promise.all([
      listRecords(queryTasks(dogId, date), transaction),
      listRecords(queryTaskLogs(dogId, taskId), transaction),
      readHistory(dogId, transaction),
    ]);
    const storedTasks = dayTasks.filter((task) => task.id === taskId);
    const otherTasks = dayTasks.filter((task) => task.id !== taskId);
    const foldedTasks = foldDay(storedTasks, logs);
    writeTaskDifference(transaction, dogId, storedTasks, foldedTasks);
    const counts = countDay([...otherTasks, ...foldedTasks], storedHistory[date]?.isRestDay ?? false);
    writeHistory(transaction, { summary, storedHistory, recountedDays: { [date]: counts }, nowMs });
    return summary;
  });
}

/** Recomputes the task of `log` from all its logs, so repeated and reordered events give the same result. */
export async function foldStoredTask(dogId: string, log: Log, nowMs: number): Promise<void> {
  const summary = await recomputeTask(dogId, log, nowMs);
  if (!summary) return;
  const today = getLocalDate(nowMs, summary.timezone);
  const isSweepOverdue = summary.generatedThrough < today;
  // After an undo, today's task follows the plan again, which may have changed or dropped it.
  const isUndoToday = log.undoesLogId !== null && log.date === today;
  if (isSweepOverdue || isUndoToday) await generateDogTasks([dogId], nowMs);
}
