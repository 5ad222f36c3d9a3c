import { z } from "zod";
import { bodySchema, epochMsSchema, idSchema, levelSchema, noteSchema, type WithId } from "./fields";
import { assignmentChangesSchema } from "./plan";

export const sessionSchema = z.object({
  dogId: idSchema,
  /** Copied at booking, so that a session reads well after the trainer link ends. */
  dogName: z.string(),
  start: epochMsSchema,
  end: epochMsSchema,
  status: z.enum(["planned", "done", "cancelled"]),
  externalEventId: z.string().nullable(),
  updatedAt: epochMsSchema,
});
export type TrainingSession = WithId<z.infer<typeof sessionSchema>>;

/** The document id is the session's id. */
export const sessionNotesSchema = z.object({ text: bodySchema, updatedAt: epochMsSchema });

export const MAX_DRAFT_ITEM_COUNT = 50;

export const draftContentSchema = z.object({
  assessments: z
    .array(z.object({ skillId: idSchema, level: levelSchema, comment: noteSchema }))
    .max(MAX_DRAFT_ITEM_COUNT),
  assignmentChanges: z
    .array(z.object({ elementId: idSchema, changes: assignmentChangesSchema }))
    .max(MAX_DRAFT_ITEM_COUNT),
  recap: bodySchema,
});
export type DraftContent = z.infer<typeof draftContentSchema>;
export type Assessment = DraftContent["assessments"][number];
export type AssignmentChange = DraftContent["assignmentChanges"][number];

/** The document id is the session's id. */
export const draftSchema = z.object({
  ...draftContentSchema.shape,
  dogId: idSchema,
  state: z.enum(["generating", "ready", "confirmed", "discarded", "failed"]),
  /** Identifies the request that produced this content. */
  requestId: idSchema,
  transcript: z.string().nullable(),
  updatedAt: epochMsSchema,
});
export type Draft = WithId<z.infer<typeof draftSchema>>;

/** The states in which a draft still waits for its trainer. */
export const OPEN_DRAFT_STATES: Draft["state"][] = ["generating", "ready", "failed"];

export function isDraftOpen(draft: Draft | null): boolean {
  return draft !== null && OPEN_DRAFT_STATES.includes(draft.state);
}

/** The trainer's edited copy of the draft with the same id and `requestId`. */
export const draftEditSchema = draftContentSchema.extend({ requestId: idSchema, updatedAt: epochMsSchema });

/** The document id is the session's id. */
export const recapSchema = z.object({
  trainerId: idSchema,
  trainerName: z.string(),
  sessionStart: epochMsSchema,
  text: bodySchema,
  createdAt: epochMsSchema,
});
export type Recap = WithId<z.infer<typeof recapSchema>>;
