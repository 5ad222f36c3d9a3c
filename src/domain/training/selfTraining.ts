import type { Dog } from "../records/dog";

type OwnedDog = Pick<Dog, "id" | "trainerId" | "isSelfTrained" | "createdAt">;

/** An owner self-trains one dog for free. After a Pro lapse that is the oldest of their self-trained dogs. */
export function isSelfTrainingFree(dogId: string, ownedDogs: OwnedDog[]): boolean {
  const [freeDog] = ownedDogs
    .filter((dog) => dog.isSelfTrained && dog.trainerId === null)
    .sort((first, second) => first.createdAt - second.createdAt);
  return freeDog === undefined || freeDog.id === dogId;
}
