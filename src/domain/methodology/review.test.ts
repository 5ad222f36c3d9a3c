import { expect, test } from "vitest";
import { buildElement } from "../../../dev/seed/records";
import { applyReviews, decideInBulk } from "./review";

const proposals = [0, 1, 2].map((position) => ({ ...buildElement(), id: String(position), position }));

function applyBulkDecision(reviews, decision) {
  return [...reviews, ...decideInBulk(applyReviews(proposals, reviews), reviews, decision)];
}

function listDecisions(reviews) {
  return applyReviews(proposals, reviews).map(({ decision }) => decision);
}

test("accepting the rest keeps an earlier rejection", () => {
  const reviews = applyBulkDecision(
    [{ proposalId: "1", decision: "rejected", editedContent: null }],
    "accepted",
  );
  expect(listDecisions(reviews)).toEqual(["accepted", "rejected", "accepted"]);
});

test("rejecting all overrides every earlier decision", () => {
  const allAccepted = applyBulkDecision(
    [{ proposalId: "1", decision: "accepted", editedContent: null }],
    "accepted",
  );
  expect(listDecisions(applyBulkDecision(allAccepted, "rejected"))).toEqual([
    "rejected",
    "rejected",
    "rejected",
  ]);
});
