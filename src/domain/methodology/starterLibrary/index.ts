import type { MethodElement } from "../../records/element";
import { starterActivities } from "./activities";
import { starterHealth, starterManagement } from "./care";
import { starterCapabilities, starterSkills, starterStates } from "./foundations";

export const starterElements: MethodElement[] = [
  ...starterActivities,
  ...starterSkills,
  ...starterStates,
  ...starterCapabilities,
  ...starterManagement,
  ...starterHealth,
];

export function listMissingStarterElements(
  existingElements: MethodElement[],
  nowMs: number,
): MethodElement[] {
  const existingIds = new Set(existingElements.map(({ id }) => id));
  return (
    starterElements
      .filter(({ id }) => !existingIds.has(id))
      // Lists show the newest element first, so this keeps the teaching order.
      .map((element, index) => ({ ...element, updatedAt: nowMs - index }))
  );
}
