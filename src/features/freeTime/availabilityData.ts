import { useDocument, type QueryResult } from "@/data/useQuery";
import { saveRecord } from "@/data/writes";
import { EMPTY_AVAILABILITY } from "@/domain/arranging/availability";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";
import type { Availability } from "@/domain/records/household";
import { useEnsureCanEdit } from "../plan/useEnsureCanEdit";

/** The availability of the dog's household, which its members and its owner can read. */
export function useAvailability(dog: Dog): QueryResult<Availability> {
  const result = useDocument(collections.availability, dog.householdId, { keepOffline: true });
  return { ...result, data: result.data ?? EMPTY_AVAILABILITY };
}

export function useSaveAvailability(dog: Dog): (availability: Availability) => Promise<void> {
  const ensureCanEdit = useEnsureCanEdit(dog);
  return async (availability) => {
    await ensureCanEdit();
    await saveRecord(collections.availability, { ...availability, id: dog.householdId }, "Your free time");
  };
}
