import { collections } from "@/domain/collections";
import { listMessageRecipientIds } from "@/domain/questions/messages";
import type { Message } from "@/domain/records/thread";
import { routes } from "@/domain/routes";
import { getFirstName, joinDetails } from "@/domain/text";
import { findRecord } from "../core/database";
import { createNotices } from "../notices/createNotices";
import { refreshThread } from "./refreshThread";

/** Recomputes the message's thread and notifies the other side. Idempotent. */
export async function handleNewMessage(dogId: string, message: Message, nowMs: number): Promise<void> {
  const [thread, dog, authorAccount] = await Promise.all([
    refreshThread(dogId, message.threadId),
    findRecord(collections.dogs, dogId),
    findRecord(collections.accounts, message.authorId),
  ]);
  // A late event must not store the words of an account that has since been deleted.
  if (!thread || !dog || dog.archived || !authorAccount) return;
  const verb = dog.trainerId === null || dog.trainerId === message.authorId ? "wrote" : "asked";
  await createNotices(
    {
      eventKey: `message:${dogId}:${message.id}`,
      recipientIds: listMessageRecipientIds(dog, message.authorId),
      kind: "message",
      title: `${getFirstName(message.authorName)} ${verb} about ${dog.name}`,
      body: joinDetails([thread.title, message.text]),
      href: routes.questionThread(dogId, thread.id),
      dogId,
      actorIds: [message.authorId],
    },
    nowMs,
  );
}
