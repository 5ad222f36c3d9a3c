import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { Dog } from "../records/dog";
import type { Household } from "../records/household";
import type { Summary } from "../records/progress";

export function queryMemberDogs(userId: string): QueryOf<Dog> {
  return {
    collection: collections.dogs,
    where: [
      ["memberIds", "array-contains", userId],
      ["archived", "==", false],
    ],
  };
}

export function queryOwnedDogs(ownerId: string): QueryOf<Dog> {
  return {
    collection: collections.dogs,
    where: [
      ["ownerId", "==", ownerId],
      ["archived", "==", false],
    ],
  };
}

/** Includes archived dogs, so only the server can run it. */
export function queryHouseholdDogs(householdId: string): QueryOf<Dog> {
  return { collection: collections.dogs, where: [["householdId", "==", householdId]] };
}

export function queryClientSummaries(trainerId: string): QueryOf<Summary> {
  return {
    collection: collections.summaries,
    where: [
      ["trainerId", "==", trainerId],
      ["archived", "==", false],
    ],
  };
}

export function querySummariesDueForSweep(nowMs: number): QueryOf<Summary> {
  return {
    collection: collections.summaries,
    where: [["nextSweepAt", "<=", nowMs]],
    orderBy: ["nextSweepAt", "asc"],
  };
}

export function queryMemberHouseholds(userId: string): QueryOf<Household> {
  return { collection: collections.households, where: [["memberIds", "array-contains", userId]] };
}

export function queryClientHouseholds(trainerId: string): QueryOf<Household> {
  return { collection: collections.households, where: [["trainerIds", "array-contains", trainerId]] };
}
