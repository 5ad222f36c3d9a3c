import { deleteRecord, updateRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import type { ElementContent, ElementLink, MethodElement } from "@/domain/records/element";

export function saveElementContent(
  userId: string,
  elementId: string,
  content: ElementContent,
): Promise<void> {
  const fields = { ...content, updatedAt: Date.now() };
  return updateRecord(collections.elements(userId), elementId, fields, `Your changes to ${content.title}`);
}

export function saveElementLinks(userId: string, source: MethodElement, links: ElementLink[]): Promise<void> {
  return updateRecord(collections.elements(userId), source.id, { links }, `The links of ${source.title}`);
}

/** `linkSources` are the elements that link to `element`. Assigned copies are separate documents and stay. */
export async function deleteElement(
  userId: string,
  element: MethodElement,
  linkSources: MethodElement[],
): Promise<void> {
  const linkWrites = linkSources.map((source) =>
    saveElementLinks(
      userId,
      source,
      source.links.filter(({ targetId }) => targetId !== element.id),
    ),
  );
  await Promise.all([
    ...linkWrites,
    deleteRecord(collections.elements(userId), element.id, `Deleting ${element.title}`),
  ]);
}
