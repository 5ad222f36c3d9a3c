import type { z } from "zod";
import { dogSchema } from "./records/dog";
import { elementSchema } from "./records/element";
import type { WithId } from "./records/fields";
import { importSchema, proposalReviewSchema, proposalSchema } from "./records/handoutImport";
import { availabilitySchema, householdSchema } from "./records/household";
import { assignmentSchema, routineItemSchema, scheduleSchema } from "./records/plan";
import { programSchema } from "./records/program";
import {
  badgeSchema,
  milestoneSchema,
  skillLevelSchema,
  summarySchema,
  yearHistorySchema,
} from "./records/progress";
import {
  draftEditSchema,
  draftSchema,
  recapSchema,
  sessionNotesSchema,
  sessionSchema,
} from "./records/session";
import { logSchema, quickEntrySchema, taskSchema } from "./records/task";
import { messageSchema, readMarkSchema, threadSchema } from "./records/thread";
import { accountSchema, noticeSchema, profileSchema } from "./records/user";

/** A Firestore collection path with the schema of its documents. */
export type Collection<Fields> = { path: string; schema: z.ZodType<Fields> };

export function defineCollection<Fields>(path: string, schema: z.ZodType<Fields>): Collection<Fields> {
  return { path, schema };
}

/**
 * Returns null when `fields` do not match the schema. Security rules cannot inspect the items of a list,
 * so readers skip a malformed document instead of failing the whole query.
 */
export function parseRecord<Fields>(
  collection: Collection<Fields>,
  id: string,
  fields: unknown,
): WithId<Fields> | null {
  const result = collection.schema.safeParse(fields);
  return result.success ? { ...result.data, id } : null;
}

/** The id of the only document in a dog's `schedules` collection. */
export const SCHEDULE_ID = "current";

export const collections = {
  // Written and read by one user.
  profiles: defineCollection("users", profileSchema),
  readMarks: (userId: string) => defineCollection(`users/${userId}/readMarks`, readMarkSchema),
  elements: (userId: string) => defineCollection(`users/${userId}/elements`, elementSchema),
  programs: (userId: string) => defineCollection(`users/${userId}/programs`, programSchema),
  proposalReviews: (userId: string) =>
    defineCollection(`users/${userId}/proposalReviews`, proposalReviewSchema),
  sessionNotes: (userId: string) => defineCollection(`users/${userId}/sessionNotes`, sessionNotesSchema),
  draftEdits: (userId: string) => defineCollection(`users/${userId}/draftEdits`, draftEditSchema),

  // Written by the server, read by one user.
  accounts: defineCollection("accounts", accountSchema),
  notices: (userId: string) => defineCollection(`accounts/${userId}/notices`, noticeSchema),
  imports: (userId: string) => defineCollection(`accounts/${userId}/imports`, importSchema),
  proposals: (userId: string, importId: string) =>
    defineCollection(`accounts/${userId}/imports/${importId}/proposals`, proposalSchema),
  sessions: (userId: string) => defineCollection(`accounts/${userId}/sessions`, sessionSchema),
  drafts: (userId: string) => defineCollection(`accounts/${userId}/drafts`, draftSchema),

  // Shared. An availability document has its household's id, and a summary has its dog's id.
  households: defineCollection("households", householdSchema),
  availability: defineCollection("availability", availabilitySchema),
  dogs: defineCollection("dogs", dogSchema),
  summaries: defineCollection("summaries", summarySchema),
  routineItems: (dogId: string) => defineCollection(`dogs/${dogId}/routineItems`, routineItemSchema),
  schedules: (dogId: string) => defineCollection(`dogs/${dogId}/schedules`, scheduleSchema),
  assignments: (dogId: string) => defineCollection(`dogs/${dogId}/assignments`, assignmentSchema),
  tasks: (dogId: string) => defineCollection(`dogs/${dogId}/tasks`, taskSchema),
  logs: (dogId: string) => defineCollection(`dogs/${dogId}/logs`, logSchema),
  quickEntries: (dogId: string) => defineCollection(`dogs/${dogId}/quickEntries`, quickEntrySchema),
  threads: (dogId: string) => defineCollection(`dogs/${dogId}/threads`, threadSchema),
  messages: (dogId: string) => defineCollection(`dogs/${dogId}/messages`, messageSchema),
  skillLevels: (dogId: string) => defineCollection(`dogs/${dogId}/skillLevels`, skillLevelSchema),
  milestones: (dogId: string) => defineCollection(`dogs/${dogId}/milestones`, milestoneSchema),
  badges: (dogId: string) => defineCollection(`dogs/${dogId}/badges`, badgeSchema),
  recaps: (dogId: string) => defineCollection(`dogs/${dogId}/recaps`, recapSchema),
  yearHistories: (dogId: string) => defineCollection(`dogs/${dogId}/yearHistories`, yearHistorySchema),
};
