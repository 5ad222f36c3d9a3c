import { useQuery, type QueryResult } from "@/data/useQuery";
import { queryOpenDrafts } from "@/domain/queries/drafts";
import type { Draft } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";

/** The trainer's drafts that are neither confirmed nor discarded. */
export function useOpenDrafts(): QueryResult<Draft[]> {
  return useQuery(queryOpenDrafts(useCurrentUser().userId), { keepOffline: true });
}
