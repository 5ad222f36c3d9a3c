import { collections } from "../collections";
import type { QueryOf } from "../query";
import { draftJobs, type DraftJob } from "../records/draftJob";
import { OPEN_DRAFT_STATES, type Draft } from "../records/session";

export function queryOpenDrafts(trainerId: string): QueryOf<Draft> {
  return { collection: collections.drafts(trainerId), where: [["state", "in", OPEN_DRAFT_STATES]] };
}

export function queryOverdueDraftJobs(nowMs: number): QueryOf<DraftJob> {
  return { collection: draftJobs, where: [["deadlineAt", "<=", nowMs]], limit: 200 };
}
