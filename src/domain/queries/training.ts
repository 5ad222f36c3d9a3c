import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { Dog } from "../records/dog";
import type { Recap } from "../records/session";

/** Tells whether a dog has recaps, at the cost of one read. */
export function queryAnyRecap(dogId: string): QueryOf<Recap> {
  return { collection: collections.recaps(dogId), limit: 1 };
}

export function queryTrainerDogs(trainerId: string): QueryOf<Dog> {
  return {
    collection: collections.dogs,
    where: [
      ["trainerId", "==", trainerId],
      ["archived", "==", false],
    ],
  };
}
