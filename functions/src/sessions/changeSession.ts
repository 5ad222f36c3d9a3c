import { isDeepStrictEqual } from "node:util";
import type { SessionTimes } from "@/domain/coaching/sessionTimes";
import { collections } from "@/domain/collections";
import { findRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { writeDiscardedDraft } from "../drafts/draftRecords";
import { notifyFamily, type SessionEvent } from "./notifyFamily";
import { computeUpcomingSessions } from "./upcomingSessions";

export type SessionChange = SessionTimes | { status: "cancelled" };

/**
 * Moves or cancels a planned session, updates its dog's summary and notifies the family. It does nothing
 * when the session is missing, is no longer planned or already matches `change`.
 */
export async function changeSession(
  trainerId: string,
  sessionId: string,
  change: SessionChange,
  nowMs: number,
): Promise<void> {
  const event = await runTransaction(async (transaction): Promise<SessionEvent | null> => {
    const before = await findRecord(collections.sessions(trainerId), sessionId, transaction);
    if (before?.status !== "planned" || isDeepStrictEqual({ ...before, ...change }, before)) return null;
    const after = { ...before, ...change, updatedAt: nowMs };
    const [summary, draft, upcomingSessions] = await Promise.all([
      findRecord(collections.summaries, after.dogId, transaction),
      findRecord(collections.drafts(trainerId), sessionId, transaction),
      computeUpcomingSessions(transaction, trainerId, after, nowMs),
    ]);
    setRecord(transaction, collections.sessions(trainerId), after);
    if (draft && after.status === "cancelled") writeDiscardedDraft(transaction, trainerId, draft, nowMs);
    if (summary?.trainerId !== trainerId || summary.archived) return null;
    updateRecord(transaction, collections.summaries, summary.id, { upcomingSessions });
    return { trainerId, summary, before, after };
  });
  if (event) await notifyFamily(event, nowMs);
}
