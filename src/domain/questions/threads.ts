import type { Summary } from "../records/progress";
import type { Message, Thread } from "../records/thread";

/** Bounds the summary document. The least recently active threads leave the inbox first. */
const MAX_INDEXED_THREAD_COUNT = 100;

/** `receivedAt` is when the server stored the message, which no device's clock affects. */
export type ReceivedMessage = Message & { receivedAt: number };

type ThreadIndex = Pick<Summary, "unansweredThreadIds" | "lastMessageAtByThreadId">;

/** A question written offline can sort before a reply whose author never saw it, so both orders have to agree. */
function isReplyTo(reply: ReceivedMessage, question: ReceivedMessage): boolean {
  return reply.createdAt > question.createdAt && reply.receivedAt >= question.receivedAt;
}

/** Computes a thread's state from its latest `messages`, newest first. Returns null when there are none. */
export function summarizeMessages(
  messages: ReceivedMessage[],
  trainerId: string | null,
): Pick<Thread, "lastMessage" | "isUnanswered"> | null {
  const [newestMessage] = messages;
  if (!newestMessage) return null;
  if (trainerId === null) return { lastMessage: newestMessage, isUnanswered: false };
  const replies = messages.filter((message) => message.authorId === trainerId);
  const openQuestion = messages.find(
    (message) => message.authorId !== trainerId && !replies.some((reply) => isReplyTo(reply, message)),
  );
  return { lastMessage: openQuestion ?? newestMessage, isUnanswered: openQuestion !== undefined };
}

/** Computes a thread's `otherAuthorMessageAt` from its latest `messages`, newest first. */
export function getOtherAuthorMessageAt(messages: Message[], { authorId }: Thread["lastMessage"]): number {
  return messages.find((message) => message.authorId !== authorId)?.createdAt ?? 0;
}

/** When anyone but `readerId` last wrote in `thread`; 0 if nobody has. */
export function getLatestIncomingAt({ lastMessage, otherAuthorMessageAt }: Thread, readerId: string): number {
  return lastMessage.authorId === readerId ? otherAuthorMessageAt : lastMessage.createdAt;
}

/** Replaces one thread's entries in a summary. A null `thread` removes them. */
export function updateThreadIndex(index: ThreadIndex, threadId: string, thread: Thread | null): ThreadIndex {
  const otherEntries = Object.entries(index.lastMessageAtByThreadId)
    .filter(([id]) => id !== threadId)
    .sort(([, firstAt], [, secondAt]) => secondAt - firstAt)
    .slice(0, MAX_INDEXED_THREAD_COUNT - 1);
  const lastMessageAtByThreadId = Object.fromEntries(otherEntries);
  const unansweredThreadIds = index.unansweredThreadIds.filter((id) => id !== threadId);
  if (thread) lastMessageAtByThreadId[threadId] = thread.lastMessage.createdAt;
  if (thread?.isUnanswered) unansweredThreadIds.push(threadId);
  return {
    lastMessageAtByThreadId,
    unansweredThreadIds: unansweredThreadIds.slice(-MAX_INDEXED_THREAD_COUNT),
  };
}
