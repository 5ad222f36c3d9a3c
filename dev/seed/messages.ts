import { randomUUID } from "node:crypto";
import { collections } from "@/domain/collections";
import { MINUTE_MS } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import type { Message } from "@/domain/records/thread";
import { commitWrites, setRecord } from "../../functions/src/core/database";
import { refreshThread } from "../../functions/src/questions/refreshThread";
import type { SeededUser } from "./users";

type MessageOptions = { by: SeededUser; text: string; minutesAgo?: number };

/** Writes a conversation, oldest message first, and its thread. By default the messages are a minute apart. */
export async function seedMessages(
  dog: Dog,
  threadId: string,
  conversation: MessageOptions[],
): Promise<Message[]> {
  const messages = conversation.map(({ by, text, minutesAgo }, index) => ({
    id: randomUUID(),
    authorId: by.id,
    authorName: by.displayName,
    threadId,
    text,
    createdAt: Date.now() - (minutesAgo ?? conversation.length - 1 - index) * MINUTE_MS,
  }));
  await commitWrites((writer) =>
    messages.forEach((message) => setRecord(writer, collections.messages(dog.id), message)),
  );
  await refreshThread(dog.id, threadId);
  return messages;
}
