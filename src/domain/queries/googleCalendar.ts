import { collections } from "../collections";
import type { QueryOf } from "../query";
import { googleCollections, type GoogleAuthRequest, type GoogleGrant } from "../records/googleCalendar";
import type { TrainingSession } from "../records/session";

export function queryGoogleAuthRequests(stateHash: string): QueryOf<GoogleAuthRequest> {
  return { collection: googleCollections.authRequests, where: [["stateHash", "==", stateHash]] };
}

/** Least recently swept first. */
export function queryGrantsSweptBefore(nowMs: number, limit: number): QueryOf<GoogleGrant> {
  return {
    collection: googleCollections.grants,
    where: [["lastSweptAt", "<", nowMs]],
    orderBy: ["lastSweptAt", "asc"],
    limit,
  };
}

export function querySessionsEndingAfter(trainerId: string, nowMs: number): QueryOf<TrainingSession> {
  return { collection: collections.sessions(trainerId), where: [["end", ">", nowMs]] };
}

export function querySessionsUpdatedSince(trainerId: string, sinceMs: number): QueryOf<TrainingSession> {
  return { collection: collections.sessions(trainerId), where: [["updatedAt", ">=", sinceMs]] };
}

export function querySessionsByEvent(trainerId: string, eventId: string): QueryOf<TrainingSession> {
  return { collection: collections.sessions(trainerId), where: [["externalEventId", "==", eventId]] };
}
