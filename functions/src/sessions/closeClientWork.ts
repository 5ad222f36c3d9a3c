import { collections } from "@/domain/collections";
import { queryOpenDrafts } from "@/domain/queries/drafts";
import { queryUpcomingSessions } from "@/domain/queries/sessions";
import { findRecord, listRecords, runTransaction, updateRecord } from "../core/database";
import { writeDiscardedDraft } from "../drafts/draftRecords";

/** Cancels the upcoming sessions and discards the open drafts of a dog that `trainerId` no longer trains. */
export function closeClientWork(trainerId: string, dogId: string, nowMs: number): Promise<void> {
  return runTransaction(async (transaction) => {
    const [dog, sessions, drafts] = await Promise.all([
      findRecord(collections.dogs, dogId, transaction),
      listRecords(queryUpcomingSessions(trainerId, dogId, nowMs), transaction),
      listRecords(queryOpenDrafts(trainerId), transaction),
    ]);
    // A late event can arrive after the same trainer was linked again.
    if (dog?.trainerId === trainerId && !dog.archived) return;
    for (const { id } of sessions)
      updateRecord(transaction, collections.sessions(trainerId), id, {
        status: "cancelled",
        updatedAt: nowMs,
      });
    for (const draft of drafts.filter((candidate) => candidate.dogId === dogId))
      writeDiscardedDraft(transaction, trainerId, draft, nowMs);
  });
}
