import { useQuery, type QueryResult } from "@/data/useQuery";
import { queryClientSummaries } from "@/domain/queries/dogs";
import type { Summary } from "@/domain/records/progress";
import { useCurrentUser } from "../account/CurrentUserContext";

/** One summary for each dog that the user trains, in no particular order. */
export function useClientSummaries(): QueryResult<Summary[]> {
  return useQuery(queryClientSummaries(useCurrentUser().userId), { keepOffline: true });
}

/** Null once the trainer link has ended, where listening to the document itself would be refused. */
export function useClientSummary(dogId: string | undefined): QueryResult<Summary | null> {
  const result = useClientSummaries();
  return { ...result, data: result.data.find((summary) => summary.id === dogId) ?? null };
}
