import { useDocuments, useQueries } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { RELATION_LABELS, RELATIONS } from "@/domain/methodology/links";
import { queryLinkSources } from "@/domain/queries/methodology";
import type { ElementLink, MethodElement } from "@/domain/records/element";
import { useCurrentUser } from "../account/CurrentUserContext";

/** A link as seen from one of its ends. `source` stores the link, and `otherEnd` is where it leads from here. */
export type ResolvedLink = {
  label: string;
  link: ElementLink;
  source: MethodElement;
  otherEnd: MethodElement;
};

export type ElementLinks = { outgoing: ResolvedLink[]; incoming: ResolvedLink[]; status: LoadStatus };

/** Reads only the elements that are linked with `element`, whatever the size of the methodology. */
export function useElementLinks(element: MethodElement): ElementLinks {
  const { userId } = useCurrentUser();
  const collection = collections.elements(userId);
  const links = RELATIONS.flatMap((relation) => element.links.filter((link) => link.relation === relation));
  const targetResults = useDocuments(links.map(({ targetId }) => ({ collection, id: targetId })));
  const sourceResults = useQueries(
    RELATIONS.map((relation) => queryLinkSources(userId, relation, element.id)),
  );

  const outgoing = links.flatMap((link, index) => {
    const target = targetResults[index]?.data;
    return target
      ? [{ label: RELATION_LABELS[link.relation].outgoing, link, source: element, otherEnd: target }]
      : [];
  });
  const incoming = RELATIONS.flatMap((relation, index) =>
    (sourceResults[index]?.data ?? []).map((source) => ({
      label: RELATION_LABELS[relation].incoming,
      link: { relation, targetId: element.id },
      source,
      otherEnd: source,
    })),
  );
  return { outgoing, incoming, status: combineStatuses(...targetResults, ...sourceResults) };
}
