import { z } from "zod";
import { elementContentSchema } from "./element";
import { countSchema, epochMsSchema, idSchema, type WithId } from "./fields";

export const importSchema = z.object({
  fileName: z.string(),
  state: z.enum(["uploaded", "parsing", "review", "done", "failed"]),
  proposalCount: countSchema,
  /** PDF pages that gave no text, such as a scan among typed pages. */
  textlessPageNumbers: z.array(countSchema),
  createdAt: epochMsSchema,
});
export type HandoutImport = WithId<z.infer<typeof importSchema>>;

export const proposalSchema = elementContentSchema.extend({ position: countSchema });
export type Proposal = WithId<z.infer<typeof proposalSchema>>;

/** The author's decision on one proposal, stored so that a review can be left and resumed. */
export const proposalReviewSchema = z.object({
  importId: idSchema,
  proposalId: idSchema,
  decision: z.enum(["accepted", "rejected"]),
  editedContent: elementContentSchema.nullable(),
});
export type ProposalReview = WithId<z.infer<typeof proposalReviewSchema>>;
