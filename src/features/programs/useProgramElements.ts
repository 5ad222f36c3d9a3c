import { useDocuments } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import type { MethodElement } from "@/domain/records/element";
import { isAssignable } from "@/domain/training/assignments";
import type { ScheduledElement } from "@/domain/training/programs";
import { useCurrentUser } from "../account/CurrentUserContext";

/** Reads the elements that `entries` refer to, and omits those that were deleted or cannot be assigned. */
export function useProgramElements(entries: ScheduledElement[]): {
  elements: MethodElement[];
  status: LoadStatus;
} {
  const collection = collections.elements(useCurrentUser().userId);
  const results = useDocuments(entries.map(({ elementId }) => ({ collection, id: elementId })));
  return {
    elements: results.flatMap(({ data: element }) => (element && isAssignable(element) ? [element] : [])),
    status: combineStatuses(...results),
  };
}
