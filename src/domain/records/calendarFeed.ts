import { z } from "zod";
import { defineCollection, type Collection } from "../collections";
import { countSchema, epochMsSchema, type WithId } from "./fields";

const feedTokenSchema = z.object({ token: z.string(), createdAt: epochMsSchema });
export type FeedToken = WithId<z.infer<typeof feedTokenSchema>>;

/** Only the server reads it. The document id is the user's id. */
export const feedTokensCollection = defineCollection("feedTokens", feedTokenSchema);

/** What a feed last served for one task, from which its SEQUENCE and DTSTAMP follow. */
const eventRevisionSchema = z.object({
  taskId: z.string(),
  contentHash: z.string(),
  sequence: countSchema,
  revisedAt: epochMsSchema,
});
export type EventRevision = z.infer<typeof eventRevisionSchema>;

const feedStateSchema = z.object({ revisions: z.array(eventRevisionSchema) });

/** The id of the only document in a dog's `feedStates` collection. */
export const FEED_STATE_ID = "current";

/** Only the server reads it. The feeds of all the dog's members share it. */
export function getFeedStatesCollection(dogId: string): Collection<z.infer<typeof feedStateSchema>> {
  return defineCollection(`dogs/${dogId}/feedStates`, feedStateSchema);
}
