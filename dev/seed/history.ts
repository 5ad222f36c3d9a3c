import { randomUUID } from "node:crypto";
import { collections } from "@/domain/collections";
import { countDaysBetween, getEpochMs, getLocalDate, listDates } from "@/domain/dates";
import { createLog } from "@/domain/day/createLog";
import { foldDay } from "@/domain/day/foldLogs";
import { planTasks } from "@/domain/day/planTasks";
import { countDay } from "@/domain/progress/dayCounts";
import type { Dog } from "@/domain/records/dog";
import type { CountsByDate } from "@/domain/records/dayCounts";
import type { Log, LogInput, Task } from "@/domain/records/task";
import { getRecord } from "../../functions/src/core/database";
import { writeHistory } from "../../functions/src/days/history";
import { readPlan } from "../../functions/src/days/readPlan";
import { seedRecords } from "./plans";
import type { SeededUser } from "./users";
import { runSeedTransaction } from "./runSeedTransaction";

/** Returns who logged `task` and how, or null to leave it pending. `daysAgo` is 0 for today. */
export type ChooseLog = (task: Task, daysAgo: number) => (Partial<LogInput> & { by: SeededUser }) | null;

function createHistoryLog(dog: Dog, task: Task, choice: NonNullable<ReturnType<ChooseLog>>): Log {
  const { by: user, ...input } = choice;
  return createLog(task, input, {
    logId: randomUUID(),
    author: { authorId: user.id, authorName: user.displayName },
    nowMs: Math.min(Date.now(), getEpochMs(task.date, task.scheduledTime ?? "17:00", dog.timezone)),
    seenLogs: [],
  });
}

/** Stores the tasks, logs, summary and badges of every day since the dog was added. Seed its plan first. */
export async function seedHistory(dog: Dog, chooseLog: ChooseLog): Promise<Log[]> {
  const startDate = getLocalDate(dog.createdAt, dog.timezone);
  const today = getLocalDate(Date.now(), dog.timezone);
  const plan = await readPlan(dog.id, startDate);
  const recountedDays: CountsByDate = {};
  const allTasks: Task[] = [];
  const allLogs: Log[] = [];
  for (const date of listDates(startDate, today)) {
    const plannedTasks = planTasks(plan, date);
    const logs = plannedTasks.flatMap((task) => {
      const choice = chooseLog(task, countDaysBetween(date, today));
      return choice ? [createHistoryLog(dog, task, choice)] : [];
    });
    const tasks = foldDay(plannedTasks, logs);
    recountedDays[date] = countDay(tasks, plan.schedule.restDates.includes(date));
    allTasks.push(...tasks);
    allLogs.push(...logs);
  }
  await seedRecords(collections.tasks(dog.id), allTasks);
  await runSeedTransaction(async (transaction) => {
    const summary = await getRecord(collections.summaries, dog.id, transaction);
    writeHistory(transaction, { summary, storedHistory: {}, recountedDays, nowMs: Date.now() });
  });
  // Logs go last, so that their triggers find nothing to change and do not contend with the writes above.
  await seedRecords(collections.logs(dog.id), allLogs);
  return allLogs;
}
