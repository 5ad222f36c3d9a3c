import { collections } from "@/domain/collections";
import { isDraftOpen, type Draft, type TrainingSession } from "@/domain/records/session";
import { updateRecord, type Writer } from "../core/database";

export function buildEmptyDraft(
  session: TrainingSession,
  fields: Pick<Draft, "state" | "requestId" | "updatedAt">,
): Draft {
  return {
    ...fields,
    id: session.id,
    dogId: session.dogId,
    assessments: [],
    assignmentChanges: [],
    recap: "",
    transcript: null,
  };
}

/** Leaves a confirmed or already discarded `draft` unchanged. */
export function writeDiscardedDraft(writer: Writer, trainerId: string, draft: Draft, nowMs: number): void {
  if (!isDraftOpen(draft)) return;
  updateRecord(writer, collections.drafts(trainerId), draft.id, { state: "discarded", updatedAt: nowMs });
}
