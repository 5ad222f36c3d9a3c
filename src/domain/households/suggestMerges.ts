import type { DogMerge } from "../callables/invites";
import { normalizeSearchText } from "../typedInput";

type NamedDog = { id: string; name: string };

/** Pairs each arriving dog with an own dog of the same name. No own dog is paired twice. */
export function suggestMerges(arrivingDogs: NamedDog[], ownDogs: NamedDog[]): DogMerge[] {
  const merges: DogMerge[] = [];
  for (const arrivingDog of arrivingDogs) {
    const ownDog = ownDogs
      .filter(({ id }) => !merges.some((merge) => merge.ownDogId === id))
      .find(({ name }) => normalizeSearchText(name) === normalizeSearchText(arrivingDog.name));
    if (ownDog) merges.push({ arrivingDogId: arrivingDog.id, ownDogId: ownDog.id });
  }
  return merges;
}
