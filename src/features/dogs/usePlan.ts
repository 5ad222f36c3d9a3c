import { useMemo } from "react";
import { useDocuments, useQueries, type QueryResult } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { collections, SCHEDULE_ID } from "@/domain/collections";
import { addDays } from "@/domain/dates";
import { combineStatuses } from "@/domain/loadStatus";
import {
  queryActiveAssignments,
  queryOpenEndedRoutineItems,
  queryRoutineItemsEndingFrom,
} from "@/domain/queries/day";
import { EMPTY_SCHEDULE, type Plan } from "@/domain/records/plan";

/** Items that ended this recently are still read: it covers every time zone's yesterday. */
const ENDED_ITEM_LOOKBACK_DAYS = 2;

const OFFLINE = { keepOffline: true };
const EMPTY_RESULT: QueryResult<Plan> = {
  data: { routineItems: [], assignments: [], schedule: EMPTY_SCHEDULE },
  status: "loading",
  staleSince: null,
};

/** Each dog's current plan, in the order of `dogIds`. Available offline. */
export function usePlans(dogIds: string[]): QueryResult<Plan>[] {
  const cutoffDate = addDays(useToday("utc"), -ENDED_ITEM_LOOKBACK_DAYS);
  const openEndedResults = useQueries(dogIds.map(queryOpenEndedRoutineItems), OFFLINE);
  const endingResults = useQueries(
    dogIds.map((dogId) => queryRoutineItemsEndingFrom(dogId, cutoffDate)),
    // Named, so that a medication course is still cached after the date changes offline.
    { ...OFFLINE, cacheName: "ending" },
  );
  const assignmentResults = useQueries(dogIds.map(queryActiveAssignments), OFFLINE);
  const scheduleResults = useDocuments(
    dogIds.map((dogId) => ({ collection: collections.schedules(dogId), id: SCHEDULE_ID })),
    OFFLINE,
  );

  return useMemo(
    () =>
      openEndedResults.map((openEnded, index) => {
        const ending = endingResults[index];
        const assignments = assignmentResults[index];
        const schedule = scheduleResults[index];
        if (!ending || !assignments || !schedule) return EMPTY_RESULT;
        // While an edit moves an item from one query to the other, both can hold it.
        const itemsById = new Map([...openEnded.data, ...ending.data].map((item) => [item.id, item]));
        return {
          data: {
            routineItems: [...itemsById.values()],
            assignments: assignments.data,
            schedule: schedule.data ?? EMPTY_SCHEDULE,
          },
          status: combineStatuses(openEnded, ending, assignments, schedule),
          staleSince: openEnded.staleSince,
        };
      }),
    [openEndedResults, endingResults, assignmentResults, scheduleResults],
  );
}

export function usePlan(dogId: string): QueryResult<Plan> {
  return usePlans([dogId])[0] ?? EMPTY_RESULT;
}
