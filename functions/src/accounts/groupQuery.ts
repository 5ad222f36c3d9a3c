import { getFirestore, type Query } from "firebase-admin/firestore";
import { COLLECTION_GROUP_FILTERS } from "@/domain/collectionGroups";

export function buildGroupQuery(filterName: keyof typeof COLLECTION_GROUP_FILTERS, value: string): Query {
  const { collectionId, field, operator } = COLLECTION_GROUP_FILTERS[filterName];
  return getFirestore().collectionGroup(collectionId).where(field, operator, value);
}
