import { discardDraftCallable, startManualDraftCallable } from "@/domain/callables/drafts";
import { collections } from "@/domain/collections";
import { runTransaction, setRecord } from "../core/database";
import { requirePro, requireSessionAuthor, requireSessionTrainer } from "../core/guards";
import { defineHandler } from "../core/handler";
import { assertPlanned } from "../sessions/assertPlanned";
import { buildEmptyDraft, readSessionDraft, writeDiscardedDraft } from "./draftRecords";

export const startManualDraft = defineHandler(
  startManualDraftCallable,
  requirePro(requireSessionTrainer),
  ({ requestId }, caller) =>
    runTransaction(async (transaction) => {
      const { session, draft } = await readSessionDraft(transaction, caller);
      assertPlanned(session);
      if (draft?.state === "ready") return null;
      const emptyDraft = buildEmptyDraft(session, draft, {
        state: "ready",
        requestId,
        updatedAt: caller.nowMs,
      });
      setRecord(transaction, collections.drafts(caller.userId), emptyDraft);
      return null;
    }),
);

export const discardDraft = defineHandler(
  discardDraftCallable,
  requireSessionAuthor,
  ({ requestId }, caller) =>
    runTransaction(async (transaction) => {
      const { draft } = await readSessionDraft(transaction, caller);
      if (draft?.requestId === requestId)
        writeDiscardedDraft(transaction, caller.userId, draft, caller.nowMs);
      return null;
    }),
);
