import { collections } from "../collections";
import type { LocalDate } from "../dates";
import type { QueryOf } from "../query";
import type { RoutineItem } from "../records/plan";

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
