import { collections } from "../collections";
import type { LocalDate } from "../dates";
import type { Filter, QueryOf } from "../query";
import type { Assignment, RoutineItem } from "../records/plan";
import type { Log, QuickEntry, Task } from "../records/task";

function filterByDateRange(startDate: LocalDate, endDate: LocalDate): Filter<"date">[] {
  if (startDate === endDate) return [["date", "==", startDate]];
  return [
    ["date", ">=", startDate],
    ["date", "<=", endDate],
  ];
}

export function queryTasks(dogId: string, startDate: LocalDate, endDate = startDate): QueryOf<Task> {
  return { collection: collections.tasks(dogId), where: filterByDateRange(startDate, endDate) };
}

export function queryLogs(dogId: string, startDate: LocalDate, endDate = startDate): QueryOf<Log> {
  return { collection: collections.logs(dogId), where: filterByDateRange(startDate, endDate) };
}

export function queryQuickEntries(
  dogId: string,
  startDate: LocalDate,
  endDate = startDate,
): QueryOf<QuickEntry> {
  return { collection: collections.quickEntries(dogId), where: filterByDateRange(startDate, endDate) };
}

export function queryTaskLogs(dogId: string, taskId: string): QueryOf<Log> {
  return { collection: collections.logs(dogId), where: [["taskId", "==", taskId]] };
}

// A plan is read with the next three queries, so finished courses, past one-off tasks and paused
// assignments cost no reads as they accumulate.

export function queryOpenEndedRoutineItems(dogId: string): QueryOf<RoutineItem> {
  return { collection: collections.routineItems(dogId), where: [["endDate", "==", null]] };
}

export function queryRoutineItemsEndingFrom(dogId: string, date: LocalDate): QueryOf<RoutineItem> {
  return { collection: collections.routineItems(dogId), where: [["endDate", ">=", date]] };
}

export function queryActiveAssignments(dogId: string): QueryOf<Assignment> {
  return { collection: collections.assignments(dogId), where: [["active", "==", true]] };
}
