import { useQuery, type QueryOptions, type QueryResult } from "@/data/useQuery";
import { addDays, getEpochMs, type LocalDate } from "@/domain/dates";
import { querySessionsBetween } from "@/domain/queries/sessions";
import type { TrainingSession } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";

/** The trainer's sessions from `startDate` to `endDate`, both inclusive and in the trainer's time zone. */
export function useSessionsBetween(
  startDate: LocalDate,
  endDate: LocalDate,
  options?: QueryOptions,
): QueryResult<TrainingSession[]> {
  const { userId, profile } = useCurrentUser();
  const startMs = getEpochMs(startDate, "00:00", profile.timezone);
  const endMs = getEpochMs(addDays(endDate, 1), "00:00", profile.timezone);
  const result = useQuery(querySessionsBetween(userId, startMs, endMs), options);
  // A named cache entry holds the previous range until the new one has loaded.
  return { ...result, data: result.data.filter(({ start }) => start >= startMs && start < endMs) };
}
