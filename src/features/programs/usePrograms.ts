import { useMemo } from "react";
import { useQuery, type QueryResult } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import type { Program } from "@/domain/records/program";
import { sortByTitle } from "@/domain/sorting";
import { useCurrentUser } from "../account/CurrentUserContext";

/** The user's programs, ordered by title. */
export function usePrograms(): QueryResult<Program[]> {
  const result = useQuery({ collection: collections.programs(useCurrentUser().userId) });
  const programs = useMemo(() => sortByTitle(result.data), [result.data]);
  return { ...result, data: programs };
}
