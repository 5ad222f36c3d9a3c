import { useEffect, useRef } from "react";
import { findAccountData } from "@/data/accountData";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";

/** Removes the cached copy of a dog, and of its household, as soon as it leaves `dogs`. */
export function useEvictLostDogs(dogs: Pick<Dog, "id" | "householdId">[]): void {
  const previousDogsRef = useRef(dogs);

  useEffect(() => {
    const dogIds = new Set(dogs.map((dog) => dog.id));
    const lostDogs = previousDogsRef.current.filter((previous) => !dogIds.has(previous.id));
    previousDogsRef.current = dogs;
    for (const { id, householdId } of lostDogs) {
      const paths = [`${collections.dogs.path}/${id}`, `${collections.summaries.path}/${id}`];
      if (!dogs.some((dog) => dog.householdId === householdId)) {
        paths.push(
          `${collections.households.path}/${householdId}`,
          `${collections.availability.path}/${householdId}`,
        );
      }
      paths.forEach((path) => findAccountData()?.listeners.evictDocument(path));
    }
  }, [dogs]);
}
