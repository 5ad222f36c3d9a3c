import { collections } from "@/domain/collections";
import { isDraftOpen, type Draft, type TrainingSession } from "@/domain/records/session";
import { findRecord, getRecord, updateRecord, type Transaction, type Writer } from "../core/database";
import type { SessionCaller } from "../core/guards";

/** Reads the caller's session again, since it can be cancelled or confirmed after the guard has passed. */
export async function readSessionDraft(
  transaction: Transaction,
  { userId, session: { id } }: SessionCaller,
): Promise<{ session: TrainingSession; draft: Draft | null }> {
  const [session, draft] = await Promise.all([
    getRecord(collections.sessions(userId), id, transaction),
    findRecord(collections.drafts(userId), id, transaction),
  ]);
  return { session, draft };
}

/** Keeps the transcript of `previousDraft`, which is all that remains of a voice note after Confirm. */
export function buildEmptyDraft(
  session: TrainingSession,
  previousDraft: Draft | null,
  fields: Pick<Draft, "state" | "requestId" | "updatedAt">,
): Draft {
  return {
    ...fields,
    id: session.id,
    dogId: session.dogId,
    assessments: [],
    assignmentChanges: [],
    recap: "",
    transcript: previousDraft?.transcript ?? null,
  };
}

/** Leaves a confirmed or already discarded `draft` unchanged. */
export function writeDiscardedDraft(writer: Writer, trainerId: string, draft: Draft, nowMs: number): void {
  if (!isDraftOpen(draft)) return;
  updateRecord(writer, collections.drafts(trainerId), draft.id, { state: "discarded", updatedAt: nowMs });
}
