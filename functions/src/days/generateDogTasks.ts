import { collections } from "@/domain/collections";
import { addDays, getLocalDate, getNextMidnightMs, listDates, type LocalDate } from "@/domain/dates";
import { foldDay } from "@/domain/day/foldLogs";
import { planTasks } from "@/domain/day/planTasks";
import { countDay } from "@/domain/progress/dayCounts";
import { queryLogs, queryTasks } from "@/domain/queries/day";
import type { CountsByDate } from "@/domain/records/dayCounts";
import type { Plan } from "@/domain/records/plan";
import type { Summary } from "@/domain/records/progress";
import type { Log, Task } from "@/domain/records/task";
import { findRecord, listRecords, runTransaction, updateRecord, type Transaction } from "../core/database";
import { readHistory, writeHistory } from "./history";
import { readPlan } from "./readPlan";
import { writeTaskDifference } from "./storeDay";

/** What one dog's tasks from `startDate` to `today` are computed from. */
type DaySources = {
  summary: Summary;
  startDate: LocalDate;
  today: LocalDate;
  plan: Plan;
  storedTasks: Task[];
  logs: Log[];
  storedHistory: CountsByDate;
};

/** Resolves to null for a dog that is deleted or archived. */
async function readDaySources(
  dogId: string,
  nowMs: number,
  transaction: Transaction,
): Promise<DaySources | null> {
  const summary = await findRecord(collections.summaries, dogId, transaction);
  if (!summary || summary.archived) return null;
  const today = getLocalDate(nowMs, summary.timezone);
  const startDate = summary.generatedThrough < today ? addDays(summary.generatedThrough, 1) : today;
  const [plan, logs, storedHistory] = await Promise.all([
    readPlan(dogId, startDate, transaction),
    listRecords(queryLogs(dogId, startDate, today), transaction),
    readHistory(dogId, transaction),
  ]);
  // A day's tasks and counts are stored together, so a day without counts has no tasks to read.
  const hasStoredDay = listDates(startDate, today).some((date) => date in storedHistory);
  const storedTasks = hasStoredDay ? await listRecords(queryTasks(dogId, startDate, today), transaction) : [];
  return { summary, startDate, today, plan, storedTasks, logs, storedHistory };
}

function writeDays(transaction: Transaction, sources: DaySources, nowMs: number): void {
  const { summary, startDate, today, plan, storedTasks, logs, storedHistory } = sources;
  const recountedDays: CountsByDate = {};
  const tasks = listDates(startDate, today).flatMap((date) => {
    const dayTasks = foldDay(
      planTasks(plan, date),
      logs.filter((log) => log.date === date),
    );
    recountedDays[date] = countDay(dayTasks, plan.schedule.restDates.includes(date));
    return dayTasks;
  });
  writeTaskDifference(transaction, summary.id, storedTasks, tasks);
  writeHistory(transaction, { summary, storedHistory, recountedDays, nowMs });

  const nextSweepAt = getNextMidnightMs(nowMs, summary.timezone);
  if (nextSweepAt !== summary.nextSweepAt || today !== summary.generatedThrough) {
    updateRecord(transaction, collections.summaries, summary.id, { generatedThrough: today, nextSweepAt });
  }
}

/**
 * Stores each dog's tasks for today and for any day that the sweep missed, in one transaction. Earlier days
 * are not touched, a logged task is restored from its log, and a repeated call changes nothing.
 */
export function generateDogTasks(dogIds: string[], nowMs: number): Promise<void> {
  return runTransaction(async (transaction) => {
    const sourcesPerDog = await Promise.all(dogIds.map((dogId) => readDaySources(dogId, nowMs, transaction)));
    for (const sources of sourcesPerDog) if (sources) writeDays(transaction, sources, nowMs);
  });
}
