import type { Dog } from "../records/dog";
import type { Household } from "../records/household";

/** False for a trainer's client until a family accepts the invite. */
export function hasFamilyJoined({ memberIds }: Pick<Household, "memberIds">): boolean {
  return memberIds.length > 0;
}

/** The value of `household.trainerIds` for `dogs`. A trainer keeps a client who has not joined, even with no dog. */
export function listTrainerIds(
  household: Pick<Household, "ownerId" | "memberIds">,
  dogs: Pick<Dog, "trainerId" | "archived">[],
): string[] {
  if (!hasFamilyJoined(household)) return [household.ownerId];
  return [...new Set(dogs.flatMap((dog) => (dog.trainerId && !dog.archived ? [dog.trainerId] : [])))];
}

/** Formats "Biscuit", "Biscuit and Juno" or "Biscuit, Juno and Mochi". */
export function joinNames(names: string[]): string {
  return names.length < 2 ? names.join("") : `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}
