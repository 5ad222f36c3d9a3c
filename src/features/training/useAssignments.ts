import { useQuery, type QueryResult } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import type { Assignment } from "@/domain/records/plan";

/** Every assignment of a dog, paused and ended ones included. */
export function useAssignments(dogId: string): QueryResult<Assignment[]> {
  return useQuery({ collection: collections.assignments(dogId) }, { keepOffline: true });
}
