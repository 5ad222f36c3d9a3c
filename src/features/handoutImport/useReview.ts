import { useLocalSearchParams } from "expo-router";
import { useCallback, useMemo } from "react";
import { useDocument, useQuery } from "@/data/useQuery";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import {
  applyReviews,
  decideInBulk,
  type Decision,
  type ReviewChange,
  type ReviewedProposal,
} from "@/domain/methodology/review";
import { queryProposalReviews, queryProposals } from "@/domain/queries/methodology";
import { idSchema } from "@/domain/records/fields";
import type { HandoutImport } from "@/domain/records/handoutImport";
import { useCurrentUser } from "../account/CurrentUserContext";

export type Review = {
  handoutImport: HandoutImport;
  items: ReviewedProposal[];
  saveChange: (change: ReviewChange) => Promise<void>;
  saveBulkDecision: (decision: Decision) => Promise<unknown>;
};

export const FINISHED_REVIEW_MESSAGE = "This review is finished. What you accepted is in your methodology.";

/** The review that the route's `importId` names. `review` is null while it loads and after it is finished. */
export function useReview(): { review: Review | null; status: LoadStatus } {
  const { userId } = useCurrentUser();
  const importId = idSchema.catch("invalid").parse(useLocalSearchParams().importId);
  const importResult = useDocument(collections.imports(userId), importId);
  const proposals = useQuery(queryProposals(userId, importId));
  const reviews = useQuery(queryProposalReviews(userId, importId));
  const items = useMemo(() => applyReviews(proposals.data, reviews.data), [proposals.data, reviews.data]);

  const saveChange = useCallback(
    (change: ReviewChange) => {
      const record = { ...change, id: `${importId}_${change.proposalId}`, importId };
      return saveRecord(collections.proposalReviews(userId), record, "Your review of a handout");
    },
    [userId, importId],
  );

  function saveBulkDecision(decision: Decision): Promise<unknown> {
    return Promise.all(decideInBulk(items, reviews.data, decision).map(saveChange));
  }

  const status = combineStatuses(importResult, proposals, reviews);
  const handoutImport = importResult.data;
  const isOpen = status === "ready" && handoutImport?.state === "review";
  return { review: isOpen ? { handoutImport, items, saveChange, saveBulkDecision } : null, status };
}
