import { useDocument, useQueries, useQuery } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { collections } from "@/domain/collections";
import { addDays } from "@/domain/dates";
import {
  isInfrequentMedication,
  selectCarriedOverDoses,
  selectLatestDoses,
  type DayTask,
} from "@/domain/day/doses";
import { foldTask } from "@/domain/day/foldLogs";
import { queryTaskLogs } from "@/domain/queries/day";
import { queryEndedMedications, queryLatestTasks } from "@/domain/queries/today";
import type { Dog } from "@/domain/records/dog";
import type { RoutineItem } from "@/domain/records/plan";
import { usePlan } from "../dogs/usePlan";

/** The missed last dose of a finished course is shown for at most this long. */
const ENDED_COURSE_LOOKBACK_DAYS = 31;

const OFFLINE = { keepOffline: true };

/** The latest earlier doses of `medications` that are pending, or that were logged late today. */
export function useLateDoses(dog: Dog, medications: RoutineItem[]): DayTask[] {
  const today = useToday(dog.timezone);
  const { data: summary } = useDocument(collections.summaries, dog.id, OFFLINE);
  const taskResults = useQueries(
    medications.map(({ id, slots }) => queryLatestTasks(dog.id, id, slots.length)),
    OFFLINE,
  );
  const tasks = medications.flatMap((medication, index) =>
    summary
      ? selectLatestDoses(medication, taskResults[index]?.data ?? [], {
          today,
          storedThrough: summary.generatedThrough,
        })
      : [],
  );
  const logResults = useQueries(
    tasks.map((task) => queryTaskLogs(dog.id, task.id)),
    OFFLINE,
  );
  const latestDoses = tasks.flatMap((task, index) => {
    const logs = logResults[index];
    if (!logs || logs.status === "loading") return [];
    // Without its logs, the stored status still shows that a dose was logged.
    if (logs.status === "failed" && task.status !== "pending") return [];
    return foldTask(task, logs.data);
  });
  return selectCarriedOverDoses(latestDoses, dog, today);
}

/** The earlier doses of infrequent medication that are overdue, or that were overdue and were logged today. */
export function useCarriedOverDoses(dog: Dog): DayTask[] {
  const today = useToday(dog.timezone);
  const { routineItems } = usePlan(dog.id).data;
  const { data: endedMedications } = useQuery(
    queryEndedMedications(dog.id, addDays(today, -ENDED_COURSE_LOOKBACK_DAYS), addDays(today, -1)),
    { ...OFFLINE, cacheName: "endedMedications" },
  );
  // A course that has only just ended is in both lists.
  const medications = [
    ...new Map([...routineItems, ...endedMedications].map((item) => [item.id, item])).values(),
  ].filter(isInfrequentMedication);
  return useLateDoses(dog, medications);
}
