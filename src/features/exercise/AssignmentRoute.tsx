import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import type { Assignment } from "@/domain/records/plan";
import { NotInPlanScreen } from "../tasks/NotInPlanScreen";
import { useAssignment } from "./useAssignment";

type AssignmentRouteProps = {
  dogId: string;
  /** The header's title while the assignment is loading or unavailable. */
  title: string;
  /** Replaces the default screen for an assignment that was removed or cannot be loaded. */
  fallback?: ReactElement;
  children: (assignment: Assignment) => ReactElement;
};

/** Loads the assignment that the route's `assignmentId` names. */
export function AssignmentRoute({
  dogId,
  title,
  fallback,
  children: renderScreen,
}: AssignmentRouteProps): ReactElement {
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const { data: assignment, status } = useAssignment(dogId, assignmentId);
  if (assignment) return renderScreen(assignment);
  if (status !== "loading" && fallback) return fallback;
  return <NotInPlanScreen title={title} status={status} />;
}
