import { LIMITS } from "../limits";
import type { Dog } from "../records/dog";

/** Counts only the dogs that the user added: not one that came with an invite, nor one they help with. */
export function hasReachedFreeDogLimit(activeDogs: Dog[], userId: string): boolean {
  const ownDogs = activeDogs.filter((dog) => dog.ownerId === userId && dog.origin === "own");
  return ownDogs.length >= LIMITS.freeDogCount;
}
