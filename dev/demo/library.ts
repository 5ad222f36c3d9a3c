import { collections } from "@/domain/collections";
import { starterElements } from "@/domain/methodology/starterLibrary";
import type { MethodElement } from "@/domain/records/element";
import { seedRecords } from "../seed/plans";

export function getStarterElement(title: string): MethodElement {
  const element = starterElements.find((candidate) => candidate.title === title);
  if (!element) throw new Error(`The starter library has no element with title "${title}"`);
  return element;
}

export function seedStarterLibrary(userId: string): Promise<void> {
  const elements = starterElements.map((element, index) => ({ ...element, updatedAt: Date.now() - index }));
  return seedRecords(collections.elements(userId), elements);
}
