import { z } from "zod";
import { epochMsSchema, idSchema, noteSchema, type WithId } from "./fields";
import { authorSchema } from "./task";

export const messageSchema = z.object({
  ...authorSchema.shape,
  /** The id of the assignment that the thread belongs to. */
  threadId: idSchema,
  text: noteSchema.min(1, "Write a message."),
  createdAt: epochMsSchema,
});
export type Message = WithId<z.infer<typeof messageSchema>>;

/** The document id is the assignment's id. */
export const threadSchema = z.object({
  title: z.string(),
  lastMessage: messageSchema,
  /** When anyone but the author of `lastMessage` last wrote; 0 if nobody has. */
  otherAuthorMessageAt: epochMsSchema.default(0),
  isUnanswered: z.boolean(),
});
export type Thread = WithId<z.infer<typeof threadSchema>>;

/** `readAt` is the `createdAt` of the newest message that the person has seen in one thread. */
export const readMarkSchema = z.object({ readAt: epochMsSchema });
