import { useDocument, type QueryResult } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { getThreadKey } from "@/domain/questions/messages";
import { getLatestIncomingAt } from "@/domain/questions/threads";
import type { Thread } from "@/domain/records/thread";
import { useCurrentUser } from "../account/CurrentUserContext";

/** Listens to a thread and, only when someone else has written in it, to the user's read mark. */
export function useThread(
  dogId: string,
  threadId: string,
): QueryResult<Thread | null> & { isUnread: boolean } {
  const { userId } = useCurrentUser();
  const thread = useDocument(collections.threads(dogId), threadId);
  const incomingAt = thread.data ? getLatestIncomingAt(thread.data, userId) : 0;
  const readMark = useDocument(
    collections.readMarks(userId),
    incomingAt > 0 ? getThreadKey(dogId, threadId) : null,
  );
  const isUnread = readMark.status === "ready" && incomingAt > (readMark.data?.readAt ?? 0);
  return { ...thread, isUnread };
}
