import { useQuery, type QueryResult } from "@/data/useQuery";
import { queryElementsOfTypes } from "@/domain/queries/training";
import type { MethodElement } from "@/domain/records/element";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ORDERED_ELEMENT_TYPES } from "./elementGuidance";

/** The user's whole methodology, in no particular order. */
export function useElements(): QueryResult<MethodElement[]> {
  // The link picker's search makes the same query, so the two share one listener.
  return useQuery(queryElementsOfTypes(useCurrentUser().userId, ORDERED_ELEMENT_TYPES));
}
