import { useEffect, useRef } from "react";
import { findAccountData } from "@/data/accountData";
import { collections } from "@/domain/collections";
import { useMemberDogs } from "./useMemberDogs";

/** Removes the cached copy of a dog, and of its household, as soon as the user loses access to it. */
export function useEvictLostDogs(): void {
  const { data: dogs } = useMemberDogs();
  const previousDogsRef = useRef(dogs);

  useEffect(() => {
    const lostDogs = previousDogsRef.current.filter(
      (previous) => !dogs.some((dog) => dog.id === previous.id),
    );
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
