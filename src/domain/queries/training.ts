import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { MethodElement } from "../records/element";

export function queryElementsOfTypes(userId: string, types: readonly string[]): QueryOf<MethodElement> {
  return { collection: collections.elements(userId), where: [["type", "in", [...types]]] };
}

export function queryElementsByTitle(
  userId: string,
  types: readonly string[],
  limit: number,
): QueryOf<MethodElement> {
  return { ...queryElementsOfTypes(userId, types), orderBy: ["title", "asc"], limit };
}
