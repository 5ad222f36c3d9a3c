import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { MethodElement } from "../records/element";
import type { HandoutImport, Proposal, ProposalReview } from "../records/handoutImport";

export function queryRecentElements(userId: string, limit: number): QueryOf<MethodElement> {
  return { collection: collections.elements(userId), orderBy: ["updatedAt", "desc"], limit };
}

/** Newest first, so that an element is at the top of its tab after a save or an import. */
export function queryElementsOfType(userId: string, type: string, limit: number): QueryOf<MethodElement> {
  return { ...queryRecentElements(userId, limit), where: [["type", "==", type]] };
}

/** The elements that link to `targetId` with `relation`. */
export function queryLinkSources(userId: string, relation: string, targetId: string): QueryOf<MethodElement> {
  return {
    collection: collections.elements(userId),
    where: [["links", "array-contains", { relation, targetId }]],
  };
}

export function queryImportedElements(userId: string, importId: string): QueryOf<MethodElement> {
  return { collection: collections.elements(userId), where: [["sourceImportId", "==", importId]] };
}

export function queryImportsInReview(userId: string): QueryOf<HandoutImport> {
  return { collection: collections.imports(userId), where: [["state", "==", "review"]] };
}

export function queryProposals(userId: string, importId: string): QueryOf<Proposal> {
  return { collection: collections.proposals(userId, importId), orderBy: ["position", "asc"] };
}

export function queryProposalReviews(userId: string, importId: string): QueryOf<ProposalReview> {
  return { collection: collections.proposalReviews(userId), where: [["importId", "==", importId]] };
}
