import { useDocument, type QueryResult } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { getThreadKey, isMessageUnread } from "@/domain/questions/messages";
import type { Thread } from "@/domain/records/thread";
import { useCurrentUser } from "../account/CurrentUserContext";

/** Listens to a thread and, only when someone else wrote its last message, to the user's read mark. */
export function useThread(
  dogId: string,
  threadId: string,
): QueryResult<Thread | null> & { isUnread: boolean } {
  const { userId } = useCurrentUser();
  const thread = useDocument(collections.threads(dogId), threadId);
  const lastMessage = thread.data?.lastMessage;
  const isIncoming = lastMessage !== undefined && lastMessage.authorId !== userId;
  const readMark = useDocument(
    collections.readMarks(userId),
    isIncoming ? getThreadKey(dogId, threadId) : null,
  );
  const isUnread =
    isIncoming &&
    readMark.status === "ready" &&
    isMessageUnread(lastMessage, userId, readMark.data?.readAt ?? 0);
  return { ...thread, isUnread };
}
