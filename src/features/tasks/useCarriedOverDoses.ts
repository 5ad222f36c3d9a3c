import { useMemo } from "react";
import { useDocuments, useQueries, useQuery } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { collections } from "@/domain/collections";
import { addDays } from "@/domain/dates";
import { listLatestDoseTaskIds, selectCarriedOverDoses, type DayTask } from "@/domain/day/doses";
import { foldTask } from "@/domain/day/foldLogs";
import { queryTaskLogs } from "@/domain/queries/day";
import { queryEndedMedications } from "@/domain/queries/today";
import type { Dog } from "@/domain/records/dog";
import { usePlan } from "../dogs/usePlan";

/** The missed last dose of a finished course is shown for at most this long. */
const ENDED_COURSE_LOOKBACK_DAYS = 31;

const OFFLINE = { keepOffline: true };

/** The earlier doses of infrequent medication that are overdue, or that were overdue and were logged today. */
export function useCarriedOverDoses(dog: Dog): DayTask[] {
  const today = useToday(dog.timezone);
  const { routineItems } = usePlan(dog.id).data;
  const { data: endedMedications } = useQuery(
    queryEndedMedications(dog.id, addDays(today, -ENDED_COURSE_LOOKBACK_DAYS), addDays(today, -1)),
    { ...OFFLINE, cacheName: "endedMedications" },
  );
  const taskIds = useMemo(
    () => listLatestDoseTaskIds([...routineItems, ...endedMedications], today),
    [routineItems, endedMedications, today],
  );
  const taskResults = useDocuments(
    taskIds.map((id) => ({ collection: collections.tasks(dog.id), id })),
    OFFLINE,
  );
  const logResults = useQueries(
    taskIds.map((taskId) => queryTaskLogs(dog.id, taskId)),
    OFFLINE,
  );
  const latestDoses = taskResults.flatMap(({ data: task }, index) => {
    const logs = logResults[index];
    // A dose whose logs are unknown may have been given, so it is not called overdue.
    return task && logs?.status === "ready" ? [foldTask(task, logs.data)] : [];
  });
  return selectCarriedOverDoses(latestDoses, dog, today);
}
