import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useDocument, useQuery } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses } from "@/domain/loadStatus";
import { queryActiveAssignments } from "@/domain/queries/day";
import { idSchema } from "@/domain/records/fields";
import type { Assignment } from "@/domain/records/plan";
import { NotInPlanScreen } from "../tasks/NotInPlanScreen";

type AssignmentRouteProps = {
  dogId: string;
  /** The header's title while the assignment is loading or unavailable. */
  title: string;
  children: (assignment: Assignment) => ReactElement;
};

/** Loads the assignment that the route's `assignmentId` names. An active one comes from the cached plan. */
export function AssignmentRoute({
  dogId,
  title,
  children: renderScreen,
}: AssignmentRouteProps): ReactElement {
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const activeAssignments = useQuery(queryActiveAssignments(dogId), { keepOffline: true });
  const activeAssignment = activeAssignments.data.find(({ id }) => id === assignmentId);
  const mayBePaused =
    activeAssignments.status === "ready" && !activeAssignment && idSchema.safeParse(assignmentId).success;
  const pausedAssignment = useDocument(collections.assignments(dogId), mayBePaused ? assignmentId : null);
  const assignment = activeAssignment ?? pausedAssignment.data;
  if (assignment) return renderScreen(assignment);
  return <NotInPlanScreen title={title} status={combineStatuses(activeAssignments, pausedAssignment)} />;
}
