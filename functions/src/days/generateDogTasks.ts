import { collections } from "@/domain/collections";
import { addDays, getLocalDate, getNextMidnightMs, listDates } from "@/domain/dates";
import { foldDay } from "@/domain/day/foldLogs";
import { planTasks } from "@/domain/day/planTasks";
import { countDay } from "@/domain/progress/dayCounts";
import { queryLogs, queryTasks } from "@/domain/queries/day";
import type { CountsByDate } from "@/domain/records/dayCounts";
import { findRecord, listRecords, runTransaction, updateRecord } from "../core/database";
import { readHistory, writeHistory } from "./history";
import { readPlan } from "./readPlan";
import { writeTaskDifference } from "./storeDay";

/**
 * Stores today's tasks from the plan, and those of any day that the sweep missed. Earlier days are not
 * touched, a logged task is restored from its log, and a repeated call changes nothing.
 */
export function generateDogTasks(dogId: string, nowMs: number): Promise<void> {
  return runTransaction(async (transaction) => {
    const summary = await findRecord(collections.summaries, dogId, transaction);
    if (!summary || summary.archived) return;
    const today = getLocalDate(nowMs, summary.timezone);
    const startDate = summary.generatedThrough < today ? addDays(summary.generatedThrough, 1) : today;
    const [plan, storedTasks, logs, storedHistory] = await Promise.all([
      readPlan(dogId, startDate, transaction),
      listRecords(queryTasks(dogId, startDate, today), transaction),
      listRecords(queryLogs(dogId, startDate, today), transaction),
      readHistory(dogId, transaction),
    ]);

    const recountedDays: CountsByDate = {};
    const tasks = listDates(startDate, today).flatMap((date) => {
      const dayTasks = foldDay(
        planTasks(plan, date),
        logs.filter((log) => log.date === date),
      );
      recountedDays[date] = countDay(dayTasks, plan.schedule.restDates.includes(date));
      return dayTasks;
    });
    writeTaskDifference(transaction, dogId, storedTasks, tasks);
    writeHistory(transaction, { summary, storedHistory, recountedDays, nowMs });

    const nextSweepAt = getNextMidnightMs(nowMs, summary.timezone);
    if (nextSweepAt !== summary.nextSweepAt || today !== summary.generatedThrough) {
      updateRecord(transaction, collections.summaries, dogId, { generatedThrough: today, nextSweepAt });
    }
  });
}
