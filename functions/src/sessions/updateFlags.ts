import { isDeepStrictEqual } from "node:util";
import { listCurrentNoteLogs } from "@/domain/coaching/homeNotes";
import { collections } from "@/domain/collections";
import { queryTaskLogs } from "@/domain/queries/day";
import type { Summary } from "@/domain/records/progress";
import { getSeenFlags, MAX_FLAG_COUNT } from "@/domain/records/seenFlag";
import type { Log, QuickEntry } from "@/domain/records/task";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";
import { findRecord, listRecords, runTransaction, updateRecord, type Transaction } from "../core/database";
import { createNotices } from "../notices/createNotices";

type FlaggedRecord = Pick<QuickEntry, "id" | "authorId" | "authorName" | "note" | "createdAt"> & {
  /** Null for a quick entry, which cannot be undone. */
  taskId: string | null;
};

async function isUndoneOrReplaced(
  transaction: Transaction,
  dogId: string,
  record: FlaggedRecord,
): Promise<boolean> {
  if (record.taskId === null) return false;
  const logs = await listRecords(queryTaskLogs(dogId, record.taskId), transaction);
  return !listCurrentNoteLogs(logs).some((log) => log.id === record.id);
}

/**
 * Derives the flag of `record` from stored state, so repeated and reordered events give the same result.
 * Resolves to the dog's summary while the flag is raised, and to null otherwise.
 */
function recomputeFlag(dogId: string, record: FlaggedRecord): Promise<Summary | null> {
  return runTransaction(async (transaction) => {
    const summary = await findRecord(collections.summaries, dogId, transaction);
    if (!summary?.trainerId || summary.archived) return null;
    const seenFlag = await findRecord(getSeenFlags(dogId), record.id, transaction);
    const isRaised = !seenFlag && !(await isUndoneOrReplaced(transaction, dogId, record));
    const flags = summary.flags
      .filter((flag) => flag.id !== record.id)
      .concat(isRaised ? [{ id: record.id, createdAt: record.createdAt }] : [])
      .sort((first, second) => second.createdAt - first.createdAt)
      .slice(0, MAX_FLAG_COUNT);
    if (!isDeepStrictEqual(flags, summary.flags))
      updateRecord(transaction, collections.summaries, dogId, { flags });
    return isRaised ? summary : null;
  });
}

async function updateFlag(dogId: string, record: FlaggedRecord, nowMs: number): Promise<void> {
  const summary = await recomputeFlag(dogId, record);
  if (!summary?.trainerId || summary.trainerId === record.authorId) return;
  // A late event still holds the name and note of an account that has since been deleted.
  if (!(await findRecord(collections.accounts, record.authorId))) return;
  await createNotices(
    {
      eventKey: `flag:${dogId}:${record.id}`,
      recipientIds: [summary.trainerId],
      kind: "flag",
      title: `${getFirstName(record.authorName)} flagged a note about ${summary.dogName}`,
      body: record.note || "Open the briefing to see it.",
      href: routes.briefing(dogId),
      dogId,
      actorIds: [record.authorId],
    },
    nowMs,
  );
}

export async function updateLogFlag(dogId: string, createdLog: Log, nowMs: number): Promise<void> {
  // An edit or an undo can clear or restore the flag of an earlier log. A task's first log costs no query.
  const isFirstLog = createdLog.seenLogIds.length === 0 && createdLog.undoesLogId === null;
  const logs = isFirstLog ? [createdLog] : await listRecords(queryTaskLogs(dogId, createdLog.taskId));
  for (const log of logs.filter(({ isFlagged }) => isFlagged))
    await updateFlag(dogId, { ...log, createdAt: log.loggedAt }, nowMs);
}

export async function updateQuickEntryFlag(dogId: string, entry: QuickEntry, nowMs: number): Promise<void> {
  if (entry.isFlagged) await updateFlag(dogId, { ...entry, taskId: null }, nowMs);
}
