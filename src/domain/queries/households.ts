import { collections } from "../collections";
import type { QueryOf } from "../query";
import { feedTokensCollection, type FeedToken } from "../records/calendarFeed";
import type { Dog } from "../records/dog";
import { invitesCollection, type Invite } from "../records/invite";
import type { Draft, TrainingSession } from "../records/session";

export function queryInviteByToken(token: string): QueryOf<Invite> {
  return { collection: invitesCollection, where: [["token", "==", token]], limit: 1 };
}

export function queryInvitesCreatedBy(userId: string): QueryOf<Invite> {
  return { collection: invitesCollection, where: [["createdBy", "==", userId]] };
}

export function queryInvitesUsedBy(userId: string): QueryOf<Invite> {
  return { collection: invitesCollection, where: [["usedBy", "==", userId]] };
}

export function queryFeedToken(token: string): QueryOf<FeedToken> {
  return { collection: feedTokensCollection, where: [["token", "==", token]], limit: 1 };
}

/** Includes archived dogs, so only the server can run it. */
export function queryDogsLinkedToTrainer(trainerId: string): QueryOf<Dog> {
  return { collection: collections.dogs, where: [["trainerId", "==", trainerId]] };
}

export function queryAllDogSessions(trainerId: string, dogId: string): QueryOf<TrainingSession> {
  return { collection: collections.sessions(trainerId), where: [["dogId", "==", dogId]] };
}

export function queryAllDogDrafts(trainerId: string, dogId: string): QueryOf<Draft> {
  return { collection: collections.drafts(trainerId), where: [["dogId", "==", dogId]] };
}
