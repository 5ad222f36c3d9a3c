import type { ReactElement } from "react";
import { LoadState } from "@/components/ui/LoadState";
import type { Dog } from "@/domain/records/dog";
import { usePlan } from "../dogs/usePlan";
import { RoutineSection } from "../routine/RoutineSection";

/** The routine of a client who is on paper. The trainer owns it until the family joins. */
export function ClientRoutineSection({ dog }: { dog: Dog }): ReactElement {
  const { data: plan, status } = usePlan(dog.id);
  if (status !== "ready") return <LoadState status={status} />;
  return (
    <>
      <RoutineSection dog={dog} items={plan.routineItems} category="routine" />
      <RoutineSection dog={dog} items={plan.routineItems} category="medication" />
    </>
  );
}
