import { z } from "zod";
import { defineCollection } from "../collections";
import { epochMsSchema, idSchema, noteSchema, type WithId } from "./fields";

export const feedbackTextSchema = noteSchema.min(1, "Write a few words first.");

const feedbackSchema = z.object({ userId: idSchema, text: feedbackTextSchema, createdAt: epochMsSchema });
export type Feedback = WithId<z.infer<typeof feedbackSchema>>;

/** Server-only. */
export const feedbackCollection = defineCollection("feedback", feedbackSchema);

const accountDeletionSchema = z.object({
  /** Replaces the user's id on the records that stay, so that an undo still matches its log's author. */
  anonymousId: idSchema,
  isAccessRevoked: z.boolean(),
  requestedAt: epochMsSchema,
});

/** Server-only. A document has the user's id and exists until the last of their data is gone. */
export const accountDeletions = defineCollection("accountDeletions", accountDeletionSchema);
