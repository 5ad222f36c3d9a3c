import { AppError } from "../errors";
import { LIMITS } from "../limits";
import type { ElementLink, MethodElement } from "../records/element";

export type Relation = ElementLink["relation"];

export const RELATIONS: readonly Relation[] = ["requires", "trains", "helpsWith"];

export const RELATION_LABELS: Record<Relation, { outgoing: string; incoming: string }> = {
  requires: { outgoing: "Requires", incoming: "Required by" },
  trains: { outgoing: "Trains", incoming: "Trained by" },
  helpsWith: { outgoing: "Helps with", incoming: "Helped by" },
};

/** Returns the shortest chain of "requires" links from `startId` to `endId`, both included, or null. */
function findRequirementChain(
  elements: MethodElement[],
  startId: string,
  endId: string,
): MethodElement[] | null {
  const elementsById = new Map(elements.map((element) => [element.id, element]));
  // Entries added during iteration are visited too, which makes this a breadth-first search.
  const chainsById = new Map<string, MethodElement[]>([[startId, []]]);
  for (const [id, precedingElements] of chainsById) {
    const element = elementsById.get(id);
    if (!element) continue;
    const chain = [...precedingElements, element];
    if (id === endId) return chain;
    for (const { relation, targetId } of element.links) {
      if (relation === "requires" && !chainsById.has(targetId)) chainsById.set(targetId, chain);
    }
  }
  return null;
}

export function removeLink(links: ElementLink[], { relation, targetId }: ElementLink): ElementLink[] {
  return links.filter((link) => link.relation !== relation || link.targetId !== targetId);
}

/** Returns the links of `source` with `link` added once. Throws when `link` would close a loop of "requires". */
export function addLink(source: MethodElement, link: ElementLink, elements: MethodElement[]): ElementLink[] {
  const chain = link.relation === "requires" && findRequirementChain(elements, link.targetId, source.id);
  if (chain) {
    const [firstTitle, ...otherTitles] = chain.map(({ title }) => `“${title}”`);
    const explanation = `${firstTitle} already requires ${otherTitles.join(", which requires ")}`;
    throw new AppError("invalidInput", `That would make a loop: ${explanation}.`);
  }
  const links = [...removeLink(source.links, link), link];
  if (links.length > LIMITS.linkCount)
    throw new AppError("limitExceeded", `This already has ${LIMITS.linkCount} links. Remove one first.`);
  return links;
}
