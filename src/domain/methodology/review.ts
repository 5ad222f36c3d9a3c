import type { ElementContent } from "../records/element";
import type { Proposal, ProposalReview } from "../records/handoutImport";

export type Decision = ProposalReview["decision"];

export type ReviewedProposal = {
  proposal: Proposal;
  decision: Decision | null;
  editedContent: ElementContent | null;
};

export type ReviewChange = Omit<ProposalReview, "id" | "importId">;

/** The `proposalId` of the review that decides every proposal without a review of its own. */
const DEFAULT_REVIEW_ID = "default";

export function applyReviews(proposals: Proposal[], reviews: ReviewChange[]): ReviewedProposal[] {
  const reviewsByProposalId = new Map(reviews.map((review) => [review.proposalId, review]));
  return proposals.map((proposal) => {
    const review = reviewsByProposalId.get(proposal.id) ?? reviewsByProposalId.get(DEFAULT_REVIEW_ID);
    return { proposal, decision: review?.decision ?? null, editedContent: review?.editedContent ?? null };
  });
}

/**
 * Returns the reviews to save so that `decision` applies to the undecided proposals or, when there are none,
 * to all of them. Their number does not depend on the number of undecided proposals.
 */
export function decideInBulk(
  items: ReviewedProposal[],
  reviews: ReviewChange[],
  decision: Decision,
): ReviewChange[] {
  const defaultReview = { proposalId: DEFAULT_REVIEW_ID, decision, editedContent: null };
  if (items.some((item) => item.decision === null)) return [defaultReview];
  const opposingReviews = reviews.filter(
    (review) => review.proposalId !== DEFAULT_REVIEW_ID && review.decision !== decision,
  );
  return [defaultReview, ...opposingReviews.map((review) => ({ ...review, decision }))];
}
