import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { Recap, TrainingSession } from "../records/session";
import type { Task } from "../records/task";
import type { LocalDate } from "../dates";
import { queryTasks } from "./day";

/** Half a year of weekly sessions. A summary holds this many, and is refilled at each change to a session. */
export const MAX_UPCOMING_SESSION_COUNT = 26;
const RECENT_SESSION_COUNT = 5;
const BOOKED_STATUSES: TrainingSession["status"][] = ["planned", "done"];

/** The sessions that start from `startMs` and before `endMs`, without cancelled ones. */
export function querySessionsBetween(
  trainerId: string,
  startMs: number,
  endMs: number,
): QueryOf<TrainingSession> {
  return {
    collection: collections.sessions(trainerId),
    where: [
      ["status", "in", BOOKED_STATUSES],
      ["start", ">=", startMs],
      ["start", "<", endMs],
    ],
    orderBy: ["start", "asc"],
  };
}

export function queryUpcomingSessions(
  trainerId: string,
  dogId: string,
  nowMs: number,
): QueryOf<TrainingSession> {
  return {
    collection: collections.sessions(trainerId),
    where: [
      ["dogId", "==", dogId],
      ["status", "==", "planned"],
      ["end", ">", nowMs],
    ],
    orderBy: ["end", "asc"],
  };
}

/** A dog's latest sessions that start before `endMs`, newest first and without cancelled ones. */
export function queryRecentSessions(
  trainerId: string,
  dogId: string,
  endMs: number,
): QueryOf<TrainingSession> {
  return {
    collection: collections.sessions(trainerId),
    where: [
      ["dogId", "==", dogId],
      ["status", "in", BOOKED_STATUSES],
      ["start", "<", endMs],
    ],
    orderBy: ["start", "desc"],
    limit: RECENT_SESSION_COUNT,
  };
}

export function queryExerciseTasks(dogId: string, startDate: LocalDate, endDate: LocalDate): QueryOf<Task> {
  const { collection, where = [] } = queryTasks(dogId, startDate, endDate);
  return { collection, where: [["kind", "==", "exercise"], ...where] };
}

/** Only the dog's owner can run it. */
export function queryRecaps(dogId: string, limit: number): QueryOf<Recap> {
  return { collection: collections.recaps(dogId), orderBy: ["sessionStart", "desc"], limit };
}

export function queryRecapsByTrainer(dogId: string, trainerId: string, limit: number): QueryOf<Recap> {
  return { ...queryRecaps(dogId, limit), where: [["trainerId", "==", trainerId]] };
}
