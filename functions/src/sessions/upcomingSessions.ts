import { MAX_UPCOMING_SESSION_COUNT, queryUpcomingSessions } from "@/domain/queries/sessions";
import type { Summary } from "@/domain/records/progress";
import type { TrainingSession } from "@/domain/records/session";
import { listRecords, type Transaction } from "../core/database";

/** Computes the summary's `upcomingSessions` as they will be once `transaction` has stored `changedSession`. */
export async function computeUpcomingSessions(
  transaction: Transaction,
  trainerId: string,
  changedSession: TrainingSession,
  nowMs: number,
): Promise<Summary["upcomingSessions"]> {
  const query = queryUpcomingSessions(trainerId, changedSession.dogId, nowMs);
  // One more than the maximum, because `changedSession` may leave the list.
  const storedSessions = await listRecords({ ...query, limit: MAX_UPCOMING_SESSION_COUNT + 1 }, transaction);
  return [...storedSessions.filter((session) => session.id !== changedSession.id), changedSession]
    .filter((session) => session.status === "planned" && session.end > nowMs)
    .sort((first, second) => first.start - second.start)
    .slice(0, MAX_UPCOMING_SESSION_COUNT)
    .map(({ id, start, end }) => ({ id, start, end }));
}
