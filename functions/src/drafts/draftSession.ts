import { randomUUID } from "node:crypto";
import { logger } from "firebase-functions/logger";
import { DRAFT_FUNCTION_TIMEOUT_SECONDS, draftSessionCallable } from "@/domain/callables/drafts";
import { collections } from "@/domain/collections";
import { AppError, hasErrorCode } from "@/domain/errors";
import { draftJobs, type DraftJob } from "@/domain/records/draftJob";
import { assertAssistantAllowed, chargeCredit } from "../assistant/credits";
import { deleteRecord, getRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { requirePro, requireSessionTrainer, type SessionCaller } from "../core/guards";
import { defineHandler } from "../core/handler";
import { assertPlanned } from "../sessions/assertPlanned";
import { failDraftJob, isJobCurrent } from "./draftJobs";
import { buildEmptyDraft, readSessionDraft } from "./draftRecords";
import { generateDraft, type GeneratedDraft } from "./generateDraft";

/** Resolves to null when there is nothing to generate: the request is a repeat, or a draft awaits review. */
function startDraftJob(caller: SessionCaller, requestId: string, nowMs: number): Promise<DraftJob | null> {
  const trainerId = caller.userId;
  return runTransaction(async (transaction) => {
    const { session, draft } = await readSessionDraft(transaction, caller);
    const isRepeat = draft?.requestId === requestId && draft.state !== "failed";
    if (isRepeat || draft?.state === "ready") return null;
    assertPlanned(session);
    assertAssistantAllowed(caller, nowMs);
    const deadlineAt = nowMs + DRAFT_FUNCTION_TIMEOUT_SECONDS * 1_000;
    const job = { id: randomUUID(), trainerId, sessionId: session.id, requestId, deadlineAt };
    const generatingDraft = buildEmptyDraft(session, draft, {
      state: "generating",
      requestId,
      updatedAt: nowMs,
    });
    setRecord(transaction, collections.drafts(trainerId), generatingDraft);
    setRecord(transaction, draftJobs, job);
    return job;
  });
}

function completeDraftJob(job: DraftJob, generatedDraft: GeneratedDraft, nowMs: number): Promise<void> {
  return runTransaction(async (transaction) => {
    if (await isJobCurrent(transaction, job)) {
      chargeCredit(transaction, await getRecord(collections.accounts, job.trainerId, transaction), nowMs);
      // A draft from typed notes alone keeps an earlier draft's transcript.
      const { transcript, ...content } = generatedDraft;
      const fields = {
        ...content,
        ...(transcript !== null && { transcript }),
        state: "ready",
        updatedAt: nowMs,
      } as const;
      updateRecord(transaction, collections.drafts(job.trainerId), job.sessionId, fields);
    }
    deleteRecord(transaction, draftJobs, job.id);
  });
}

export const draftSession = defineHandler(
  draftSessionCallable,
  requirePro(requireSessionTrainer),
  async (input, caller) => {
    const { services, nowMs } = caller;
    if (!services.assistant)
      throw new AppError("conflict", "The assistant isn't available. You can write this session up by hand.");
    const job = await startDraftJob(caller, input.requestId, nowMs);
    if (!job) return null;
    try {
      await completeDraftJob(job, await generateDraft(services.assistant, input, caller), nowMs);
    } catch (error) {
      await failDraftJob(job, nowMs);
      // A simultaneous call took the last credit.
      if (hasErrorCode(error, "limitExceeded")) throw error;
      logger.warn(`Draft generation failed for sessionId ${job.sessionId}`, error);
    }
    return null;
  },
);
