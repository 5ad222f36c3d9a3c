import { collections } from "../collections";
import type { QueryOf } from "../query";
import { feedbackCollection, type Feedback } from "../records/accountRecords";
import type { Dog } from "../records/dog";
import type { Household } from "../records/household";
import type { Recap } from "../records/session";

/** Includes archived dogs, so only the server can run it. */
export function queryAllOwnedDogs(ownerId: string): QueryOf<Dog> {
  return { collection: collections.dogs, where: [["ownerId", "==", ownerId]] };
}

export function queryOwnedHouseholds(ownerId: string): QueryOf<Household> {
  return { collection: collections.households, where: [["ownerId", "==", ownerId]] };
}

export function queryAuthoredRecaps(dogId: string, trainerId: string): QueryOf<Recap> {
  return { collection: collections.recaps(dogId), where: [["trainerId", "==", trainerId]] };
}

export function queryUserFeedback(userId: string): QueryOf<Feedback> {
  return { collection: feedbackCollection, where: [["userId", "==", userId]] };
}
