import type { QueryResult } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { addDays, getEpochMs } from "@/domain/dates";
import type { Summary } from "@/domain/records/progress";
import type { TrainingSession } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useClientSummaries } from "../trainerHome/useClientSummaries";
import { useSessionsBetween } from "./useSessionsBetween";

function listUpcomingSessions({ id: dogId, dogName, upcomingSessions }: Summary): TrainingSession[] {
  return upcomingSessions.map((session) => ({
    ...session,
    dogId,
    dogName,
    status: "planned",
    externalEventId: null,
    updatedAt: 0,
  }));
}

/** Offline, the cached list can be an earlier day's, so the dogs' cached summaries complete it. */
export function useTodaysSessions(): QueryResult<TrainingSession[]> {
  const { timezone } = useCurrentUser().profile;
  const today = useToday(timezone);
  const result = useSessionsBetween(today, today, { keepOffline: true, cacheName: "today" });
  const { data: summaries } = useClientSummaries();
  if (result.staleSince === null) return result;
  const startMs = getEpochMs(today, "00:00", timezone);
  const endMs = getEpochMs(addDays(today, 1), "00:00", timezone);
  const missingSessions = summaries
    .flatMap(listUpcomingSessions)
    .filter(({ start }) => start >= startMs && start < endMs)
    .filter(({ id }) => !result.data.some((session) => session.id === id));
  return {
    ...result,
    data: [...result.data, ...missingSessions].sort((first, second) => first.start - second.start),
  };
}
