import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { Dog } from "../records/dog";

export function queryTrainerDogs(trainerId: string): QueryOf<Dog> {
  return {
    collection: collections.dogs,
    where: [
      ["trainerId", "==", trainerId],
      ["archived", "==", false],
    ],
  };
}
