import { useQuery, type QueryResult } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import type { MethodElement } from "@/domain/records/element";
import { useCurrentUser } from "../account/CurrentUserContext";

/** The user's whole methodology, in no particular order. */
export function useElements(): QueryResult<MethodElement[]> {
  return useQuery({ collection: collections.elements(useCurrentUser().userId) });
}
