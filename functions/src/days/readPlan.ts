import { collections, SCHEDULE_ID } from "@/domain/collections";
import type { LocalDate } from "@/domain/dates";
import {
  queryActiveAssignments,
  queryOpenEndedRoutineItems,
  queryRoutineItemsEndingFrom,
} from "@/domain/queries/day";
import { EMPTY_SCHEDULE, type Plan } from "@/domain/records/plan";
import { findRecord, listRecords, type Transaction } from "../core/database";

/** Reads the part of a dog's plan that can produce tasks on `startDate` or later. */
export async function readPlan(
  dogId: string,
  startDate: LocalDate,
  transaction?: Transaction,
): Promise<Plan> {
  const [openEndedItems, endingItems, assignments, schedule] = await Promise.all([
    listRecords(queryOpenEndedRoutineItems(dogId), transaction),
    listRecords(queryRoutineItemsEndingFrom(dogId, startDate), transaction),
    listRecords(queryActiveAssignments(dogId), transaction),
    findRecord(collections.schedules(dogId), SCHEDULE_ID, transaction),
  ]);
  return {
    routineItems: [...openEndedItems, ...endingItems],
    assignments,
    schedule: schedule ?? EMPTY_SCHEDULE,
  };
}
