import { randomUUID } from "node:crypto";
import { finishImportCallable } from "@/domain/callables/methodology";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { queryImportedElements, queryProposalReviews, queryProposals } from "@/domain/queries/methodology";
import {
  deleteRecord,
  findRecord,
  listRecords,
  runTransaction,
  setRecord,
  updateRecord,
} from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";

/** An element id is part of longer ids, such as a task's, which have a length limit. */
const IMPORT_ID_PREFIX_LENGTH = 30;

/** The same at every review of a handout, so that a proposal which is already an element can be recognized. */
function getElementId(importId: string, proposalId: string): string {
  return `${importId.slice(0, IMPORT_ID_PREFIX_LENGTH)}-${proposalId}`;
}

export const finishImport = defineHandler(
  finishImportCallable,
  requireAccount,
  ({ importId, accepted }, { userId, nowMs }) =>
    runTransaction(async (transaction) => {
      const handoutImport = await findRecord(collections.imports(userId), importId, transaction);
      if (!handoutImport) throw new AppError("forbidden");
      if (handoutImport.state !== "review") return { addedCount: 0 };
      const [proposals, reviews, savedElements] = await Promise.all([
        listRecords(queryProposals(userId, importId), transaction),
        listRecords(queryProposalReviews(userId, importId), transaction),
        listRecords(queryImportedElements(userId, importId), transaction),
      ]);

      const editsByProposalId = new Map(accepted.map((item) => [item.proposalId, item.editedContent]));
      const savedIds = new Set(savedElements.map(({ id }) => id));
      let addedCount = 0;
      for (const proposal of proposals.filter(({ id }) => editsByProposalId.has(id))) {
        const editedContent = editsByProposalId.get(proposal.id);
        const elementId = getElementId(importId, proposal.id);
        if (savedIds.has(elementId) && !editedContent) continue;
        setRecord(transaction, collections.elements(userId), {
          ...(editedContent ?? proposal),
          id: savedIds.has(elementId) ? randomUUID() : elementId,
          links: [],
          sourceImportId: importId,
          // Lists show the newest element first, so this keeps the handout's order.
          updatedAt: nowMs - proposal.position,
        });
        addedCount += 1;
      }
      for (const review of reviews) deleteRecord(transaction, collections.proposalReviews(userId), review.id);
      updateRecord(transaction, collections.imports(userId), importId, { state: "done" });
      return { addedCount };
    }),
);
