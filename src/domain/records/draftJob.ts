import { z } from "zod";
import { defineCollection } from "../collections";
import { epochMsSchema, idSchema, type WithId } from "./fields";

const draftJobSchema = z.object({
  trainerId: idSchema,
  sessionId: idSchema,
  requestId: idSchema,
  deadlineAt: epochMsSchema,
});
export type DraftJob = WithId<z.infer<typeof draftJobSchema>>;

/** Server-only. One document per running `draftSession` call; it outlives `deadlineAt` only if the call died. */
export const draftJobs = defineCollection("draftJobs", draftJobSchema);
