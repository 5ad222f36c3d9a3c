import { z } from "zod";
import { defineCollection, type Collection } from "../collections";
import { epochMsSchema } from "./fields";

/** A summary keeps this many of the newest flags. */
export const MAX_FLAG_COUNT = 50;

const seenFlagSchema = z.object({ seenAt: epochMsSchema });

/** Server-only. The document id is the flagged record's id, so a repeated trigger cannot raise its flag again. */
export function getSeenFlags(dogId: string): Collection<z.infer<typeof seenFlagSchema>> {
  return defineCollection(`dogs/${dogId}/seenFlags`, seenFlagSchema);
}
