import { randomUUID } from "node:crypto";
import { finishImportCallable } from "@/domain/callables/methodology";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { queryProposalReviews, queryProposals } from "@/domain/queries/methodology";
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

export const finishImport = defineHandler(
  finishImportCallable,
  requireAccount,
  ({ importId, accepted }, { userId, nowMs }) =>
    runTransaction(async (transaction) => {
      const handoutImport = await findRecord(collections.imports(userId), importId, transaction);
      if (!handoutImport) throw new AppError("forbidden");
      if (handoutImport.state !== "review") return null;
      const [proposals, reviews] = await Promise.all([
        listRecords(queryProposals(userId, importId), transaction),
        listRecords(queryProposalReviews(userId, importId), transaction),
      ]);

      const editsByProposalId = new Map(accepted.map((item) => [item.proposalId, item.editedContent]));
      for (const proposal of proposals.filter(({ id }) => editsByProposalId.has(id))) {
        setRecord(transaction, collections.elements(userId), {
          ...(editsByProposalId.get(proposal.id) ?? proposal),
          id: randomUUID(),
          links: [],
          sourceImportId: importId,
          // Lists show the newest element first, so this keeps the handout's order.
          updatedAt: nowMs - proposal.position,
        });
      }
      for (const review of reviews) deleteRecord(transaction, collections.proposalReviews(userId), review.id);
      updateRecord(transaction, collections.imports(userId), importId, { state: "done" });
      return null;
    }),
);
