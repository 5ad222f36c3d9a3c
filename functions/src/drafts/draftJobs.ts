import { collections } from "@/domain/collections";
import { queryOverdueDraftJobs } from "@/domain/queries/drafts";
import { draftJobs, type DraftJob } from "@/domain/records/draftJob";
import {
  deleteRecord,
  findRecord,
  listRecords,
  runTransaction,
  updateRecord,
  type Transaction,
} from "../core/database";

/** False once the trainer has discarded the job's draft, started it again or chosen to write by hand. */
export async function isJobCurrent(transaction: Transaction, job: DraftJob): Promise<boolean> {
  const draft = await findRecord(collections.drafts(job.trainerId), job.sessionId, transaction);
  return draft?.state === "generating" && draft.requestId === job.requestId;
}

export function failDraftJob(job: DraftJob, nowMs: number): Promise<void> {
  return runTransaction(async (transaction) => {
    if (await isJobCurrent(transaction, job)) {
      const fields = { state: "failed", updatedAt: nowMs } as const;
      updateRecord(transaction, collections.drafts(job.trainerId), job.sessionId, fields);
    }
    deleteRecord(transaction, draftJobs, job.id);
  });
}

/** Fails the drafts whose function was terminated before it could store an outcome. */
export async function failOverdueDrafts(nowMs: number): Promise<void> {
  const jobs = await listRecords(queryOverdueDraftJobs(nowMs));
  await Promise.all(jobs.map((job) => failDraftJob(job, nowMs)));
}
