import { isDeepStrictEqual } from "node:util";
import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { sliceCounts, summarizeHistory, type HistorySummary } from "@/domain/progress/streak";
import type { CountsByDate } from "@/domain/records/dayCounts";
import type { BadgeCode, Summary } from "@/domain/records/progress";
import { listRecords, setRecord, type Transaction } from "../core/database";
import { awardBadges } from "./badges";

/** Reads the counts of every stored day, at the cost of one document per calendar year. */
export async function readHistory(dogId: string, transaction: Transaction): Promise<CountsByDate> {
  const years = await listRecords({ collection: collections.yearHistories(dogId) }, transaction);
  return Object.assign({}, ...years.map((year) => year.countsByDate));
}

function listEarnedBadges({ lastLoggedDate, bestStreak }: HistorySummary): BadgeCode[] {
  const codes: BadgeCode[] = [];
  if (lastLoggedDate !== null) codes.push("firstLog");
  if (bestStreak >= 7) codes.push("streak7");
  if (bestStreak >= 30) codes.push("streak30");
  return codes;
}

type HistoryUpdate = {
  summary: Summary;
  storedHistory: CountsByDate;
  recountedDays: CountsByDate;
  nowMs: number;
};

/** Stores recounted days, then recomputes the summary and badges from the whole history. */
export function writeHistory(
  transaction: Transaction,
  { summary, storedHistory, recountedDays, nowMs }: HistoryUpdate,
): void {
  const history = { ...storedHistory, ...recountedDays };
  const changedDates = Object.keys(recountedDays).filter(
    (date) => !isDeepStrictEqual(recountedDays[date], storedHistory[date]),
  );
  for (const year of new Set(changedDates.map((date) => date.slice(0, 4)))) {
    const countsByDate = sliceCounts(history, `${year}-01-01`, `${year}-12-31`);
    setRecord(transaction, collections.yearHistories(summary.id), { id: year, countsByDate });
  }
  const historySummary = summarizeHistory(history, summary.joinedOn, getLocalDate(nowMs, summary.timezone));
  const updatedSummary = { ...summary, ...historySummary };
  if (!isDeepStrictEqual(updatedSummary, summary)) {
    setRecord(transaction, collections.summaries, updatedSummary);
  }
  awardBadges(transaction, summary, listEarnedBadges(historySummary), nowMs);
}
