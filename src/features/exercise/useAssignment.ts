import { useDocument, useQuery } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { queryActiveAssignments } from "@/domain/queries/day";
import { idSchema } from "@/domain/records/fields";
import type { Assignment } from "@/domain/records/plan";

/** An active assignment comes from the cached plan; only a paused one costs a read. */
export function useAssignment(
  dogId: string,
  assignmentId: string,
): { data: Assignment | null; status: LoadStatus } {
  const activeAssignments = useQuery(queryActiveAssignments(dogId), { keepOffline: true });
  const activeAssignment = activeAssignments.data.find(({ id }) => id === assignmentId);
  const mayBePaused =
    activeAssignments.status === "ready" && !activeAssignment && idSchema.safeParse(assignmentId).success;
  const pausedAssignment = useDocument(collections.assignments(dogId), mayBePaused ? assignmentId : null);
  return {
    data: activeAssignment ?? pausedAssignment.data,
    status: combineStatuses(activeAssignments, pausedAssignment),
  };
}
