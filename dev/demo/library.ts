import { collections } from "@/domain/collections";
import { starterElements } from "@/domain/methodology/starterLibrary";
import type { MethodElement } from "@/domain/records/element";
import { commitWrites, setRecord } from "../../functions/src/core/database";

export function getStarterElement(title: string): MethodElement {
  const element = starterElements.find((candidate) => candidate.title === title);
  if (!element) throw new Error(`The starter library has no element with title "${title}"`);
  return element;
}

export function seedStarterLibrary(userId: string): Promise<void> {
  return commitWrites((writer) =>
    starterElements.forEach((element, index) =>
      setRecord(writer, collections.elements(userId), { ...element, updatedAt: Date.now() - index }),
    ),
  );
}
