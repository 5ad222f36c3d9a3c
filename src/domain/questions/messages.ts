import type { Dog } from "../records/dog";
import type { Author } from "../records/task";
import type { Message } from "../records/thread";
import { getFirstName } from "../text";

type MessageContext = {
  messageId: string;
  author: Author;
  nowMs: number;
  /** The thread's messages that the author's device holds. */
  seenMessages: Message[];
};

export function createMessage(
  threadId: string,
  text: string,
  { messageId, author, nowMs, seenMessages }: MessageContext,
): Message {
  return {
    id: messageId,
    ...author,
    threadId,
    text,
    // Sorts after every seen message even when another device's clock runs ahead of this one.
    createdAt: Math.max(nowMs, ...seenMessages.map((message) => message.createdAt + 1)),
  };
}

/** Identifies a thread across dogs; `threadId` alone is shared by every dog that has the exercise. */
export function getThreadKey(dogId: string, threadId: string): string {
  return `${dogId}_${threadId}`;
}

export function isMessageUnread(
  message: Pick<Message, "authorId" | "createdAt">,
  readerId: string,
  readAt: number,
): boolean {
  return message.authorId !== readerId && message.createdAt > readAt;
}

/** The other side of a thread: the trainer for a family's message, and otherwise the rest of the household. */
export function listMessageRecipientIds(
  dog: Pick<Dog, "trainerId" | "memberIds">,
  authorId: string,
): string[] {
  if (dog.trainerId !== null && dog.trainerId !== authorId) return [dog.trainerId];
  return dog.memberIds.filter((memberId) => memberId !== authorId);
}

export function getAuthorLabel({ authorId, authorName }: Author, readerId: string): string {
  return authorId === readerId ? "You" : getFirstName(authorName);
}
