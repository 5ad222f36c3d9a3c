import { useMemo } from "react";
import { useLocalValue } from "@/data/useLocalValue";
import { useQuery, type QueryResult } from "@/data/useQuery";
import type { LoadStatus } from "@/domain/loadStatus";
import { queryMemberDogs } from "@/domain/queries/dogs";
import type { Dog } from "@/domain/records/dog";
import { useCurrentUser } from "../account/CurrentUserContext";

/** The dogs of every household that the user owns or helps in, oldest first. */
export function useMemberDogs(): QueryResult<Dog[]> {
  const result = useQuery(queryMemberDogs(useCurrentUser().userId), { keepOffline: true });
  const dogs = useMemo(
    () => [...result.data].sort((first, second) => first.createdAt - second.createdAt),
    [result.data],
  );
  return { ...result, data: dogs };
}

export type DogSelection = {
  dogs: Dog[];
  selectedDog: Dog | null;
  selectDog: (dogId: string) => void;
  status: LoadStatus;
};

/** The dog that the family tabs show. */
export function useDogSelection(): DogSelection {
  const { data: dogs, status } = useMemberDogs();
  const [selectedDogId, selectDog] = useLocalValue<string>("selectedDogId");
  return {
    dogs,
    selectedDog: dogs.find((dog) => dog.id === selectedDogId) ?? dogs[0] ?? null,
    selectDog,
    status,
  };
}
