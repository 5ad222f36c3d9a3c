import { collections } from "@/domain/collections";
import { queryOpenDrafts } from "@/domain/queries/drafts";
import { queryUpcomingSessions } from "@/domain/queries/sessions";
import type { Dog } from "@/domain/records/dog";
import type { TrainingSession } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { findRecord, listRecords, runTransaction, updateRecord } from "../core/database";
import { writeDiscardedDraft } from "../drafts/draftRecords";
import { createNotices } from "../notices/createNotices";

function cancelSessionsAndDrafts(
  trainerId: string,
  dogId: string,
  nowMs: number,
): Promise<{ dog: Dog | null; cancelledSessions: TrainingSession[] }> {
  return runTransaction(async (transaction) => {
    const [dog, sessions, drafts] = await Promise.all([
      findRecord(collections.dogs, dogId, transaction),
      listRecords(queryUpcomingSessions(trainerId, dogId, nowMs), transaction),
      listRecords(queryOpenDrafts(trainerId), transaction),
    ]);
    // A late event can arrive after the same trainer was linked again.
    if (dog?.trainerId === trainerId && !dog.archived) return { dog, cancelledSessions: [] };
    for (const { id } of sessions)
      updateRecord(transaction, collections.sessions(trainerId), id, {
        status: "cancelled",
        updatedAt: nowMs,
      });
    for (const draft of drafts.filter((candidate) => candidate.dogId === dogId))
      writeDiscardedDraft(transaction, trainerId, draft, nowMs);
    return { dog, cancelledSessions: sessions };
  });
}

/** Cancels the upcoming sessions and discards the open drafts of a dog that `trainerId` no longer trains. */
export async function closeClientWork(trainerId: string, dogId: string, nowMs: number): Promise<void> {
  const { dog, cancelledSessions } = await cancelSessionsAndDrafts(trainerId, dogId, nowMs);
  const [session] = cancelledSessions;
  // The handlers that end or replace a trainer link send their own notices.
  const isDeletedByFamily = dog === null || (dog.archived && dog.ownerId !== trainerId);
  if (!session || !isDeletedByFamily) return;
  await createNotices(
    {
      eventKey: `dogDeleted:${dogId}`,
      recipientIds: [trainerId],
      kind: "session",
      title: `${dog?.name ?? session.dogName}'s sessions are canceled`,
      body: "The family removed this dog from Treatpouch.",
      href: routes.sessions,
      // An account deletion erases the notices that name its user or dogs, and this one has to stay.
      dogId: null,
      actorIds: [],
    },
    nowMs,
  );
}
