import { collections } from "../collections";
import type { QueryOf } from "../query";
import type { Message } from "../records/thread";

/** Newest first. */
export function queryLatestMessages(dogId: string, threadId: string, limit: number): QueryOf<Message> {
  return {
    collection: collections.messages(dogId),
    where: [["threadId", "==", threadId]],
    orderBy: ["createdAt", "desc"],
    limit,
  };
}
