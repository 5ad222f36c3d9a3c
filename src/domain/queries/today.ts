import { collections } from "../collections";
import type { LocalDate } from "../dates";
import type { QueryOf } from "../query";
import type { RoutineItem } from "../records/plan";
import type { Task } from "../records/task";

/** The medication courses whose last day is from `startDate` to `endDate`, both inclusive. */
export function queryEndedMedications(
  dogId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): QueryOf<RoutineItem> {
  return {
    collection: collections.routineItems(dogId),
    where: [
      ["kind", "==", "medication"],
      ["endDate", ">=", startDate],
      ["endDate", "<=", endDate],
    ],
  };
}

/** The most recent stored tasks of one routine item, latest date first. */
export function queryLatestTasks(dogId: string, sourceId: string, limit: number): QueryOf<Task> {
  return {
    collection: collections.tasks(dogId),
    where: [["sourceId", "==", sourceId]],
    orderBy: ["date", "desc"],
    limit,
  };
}
