import type { ElementLink, ElementType, MethodElement } from "../../records/element";
import { RELATIONS } from "../links";

/** A starter element as it is written. Each relation lists the keys of its targets. */
export type StarterEntry = Partial<Record<ElementLink["relation"], string[]>> & {
  key: string;
  title: string;
  body: string;
  steps?: string[];
  successCriteria?: string;
};

/** Ids are fixed, so that adding the library again finds the elements that already exist. */
function getStarterId(key: string): string {
  return `starter-${key}`;
}

export const FIRST_STARTER_ID = getStarterId("marker-word");

export function buildStarterElements(type: ElementType, entries: StarterEntry[]): MethodElement[] {
  return entries.map((entry) => ({
    id: getStarterId(entry.key),
    type,
    title: entry.title,
    body: entry.body,
    steps: entry.steps ?? [],
    successCriteria: entry.successCriteria ?? "",
    links: RELATIONS.flatMap((relation) =>
      (entry[relation] ?? []).map((key) => ({ relation, targetId: getStarterId(key) })),
    ),
    sourceImportId: null,
    updatedAt: 0,
  }));
}
