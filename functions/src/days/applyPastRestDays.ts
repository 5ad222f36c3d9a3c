import { collections } from "@/domain/collections";
import { getLocalDate, type LocalDate } from "@/domain/dates";
import { countDay } from "@/domain/progress/dayCounts";
import { queryTasks } from "@/domain/queries/day";
import type { CountsByDate } from "@/domain/records/dayCounts";
import { findRecord, listRecords, runTransaction } from "../core/database";
import { readHistory, writeHistory } from "./history";
import { writeTaskDifference } from "./storeDay";

/** Applies each of `restDates` that was declared offline and reached the server after that date had ended. */
export async function applyPastRestDays(dogId: string, restDates: LocalDate[], nowMs: number): Promise<void> {
  if (restDates.length === 0) return;
  await runTransaction(async (transaction) => {
    const summary = await findRecord(collections.summaries, dogId, transaction);
    if (!summary || summary.archived) return;
    const pastDates = restDates.filter((date) => date < getLocalDate(nowMs, summary.timezone));
    if (pastDates.length === 0) return;

    const storedHistory = await readHistory(dogId, transaction);
    const storedDays = await Promise.all(
      pastDates
        .filter((date) => storedHistory[date]?.isRestDay === false)
        .map(async (date) => ({ date, tasks: await listRecords(queryTasks(dogId, date), transaction) })),
    );
    const recountedDays: CountsByDate = {};
    for (const { date, tasks } of storedDays) {
      const keptTasks = tasks.filter(({ kind, status }) => kind !== "exercise" || status !== "pending");
      writeTaskDifference(transaction, dogId, tasks, keptTasks);
      recountedDays[date] = countDay(keptTasks, true);
    }
    writeHistory(transaction, { summary, storedHistory, recountedDays, nowMs });
  });
}
