import { useMemo } from "react";
import { useQueries } from "@/data/useQuery";
import { queryLogs } from "@/domain/queries/day";
import { listReminderLogDates, type ReminderSource } from "@/domain/reminders/planReminders";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useMemberDogs } from "../dogs/useMemberDogs";
import { usePlans } from "../dogs/usePlan";

/** The plan and recent logs of each of the user's dogs; null while a plan is loading. Shares Today's listeners. */
export function useReminderSources(nowMs: number): ReminderSource[] | null {
  const hasReminderKinds = useCurrentUser().profile.reminderKinds.length > 0;
  const { data: memberDogs, status: dogsStatus } = useMemberDogs();
  const dogs = useMemo(() => (hasReminderKinds ? memberDogs : []), [hasReminderKinds, memberDogs]);
  const dogDates = useMemo(
    () =>
      dogs.flatMap((dog) =>
        listReminderLogDates(nowMs, dog.timezone).map((date) => ({ dogId: dog.id, date })),
      ),
    [dogs, nowMs],
  );
  const planResults = usePlans(dogs.map((dog) => dog.id));
  const logResults = useQueries(
    dogDates.map(({ dogId, date }) => queryLogs(dogId, date)),
    { keepOffline: true },
  );

  return useMemo(() => {
    if (dogsStatus !== "ready" || planResults.some(({ status }) => status === "loading")) return null;
    return dogs.flatMap((dog, dogIndex) => {
      const plan = planResults[dogIndex]?.data;
      const logs = logResults
        .filter((_, index) => dogDates[index]?.dogId === dog.id)
        .flatMap(({ data }) => data);
      return plan ? [{ dog, plan, logs }] : [];
    });
  }, [dogs, dogsStatus, dogDates, planResults, logResults]);
}
