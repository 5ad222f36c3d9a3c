import { useQueries } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import type { ArrangingContext, DogPlan } from "@/domain/arranging/listItems";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import { queryLogs } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import { useMemberDogs } from "../dogs/useMemberDogs";
import { usePlans } from "../dogs/usePlan";
import { useAvailability } from "../freeTime/availabilityData";

/** Reads the household's plans, today's logs and the free time. `context` is null until `status` is "ready". */
export function useArrangingContext(dog: Dog): { context: ArrangingContext | null; status: LoadStatus } {
  const today = useToday(dog.timezone);
  const { data: memberDogs } = useMemberDogs();
  const dogs = [
    dog,
    ...memberDogs.filter(({ id, householdId }) => householdId === dog.householdId && id !== dog.id),
  ];
  const availability = useAvailability(dog);
  const plans = usePlans(dogs.map(({ id }) => id));
  const logs = useQueries(
    dogs.map(({ id }) => queryLogs(id, today)),
    { keepOffline: true },
  );

  // After an offline midnight today's logs cannot load, and the device's own logs are all that it knows.
  const status = combineStatuses(
    availability,
    ...plans,
    ...logs.filter((result) => result.status !== "failed"),
  );
  const [dogPlan, ...otherDogs] = dogs.flatMap(({ id, name }, index): DogPlan[] => {
    const plan = plans[index]?.data;
    return plan ? [{ id, name, plan, logs: logs[index]?.data ?? [] }] : [];
  });
  if (status !== "ready" || !dogPlan) return { context: null, status };
  return { context: { dog: dogPlan, otherDogs, availability: availability.data }, status };
}
