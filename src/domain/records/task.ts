import { z } from "zod";
import {
  countSchema,
  dateSchema,
  durationSchema,
  epochMsSchema,
  idSchema,
  noteSchema,
  shortTextSchema,
  timeSchema,
  titleSchema,
  type WithId,
} from "./fields";

export const taskKindSchema = z.enum(["exercise", "meal", "walk", "medication", "management", "custom"]);
export type TaskKind = z.infer<typeof taskKindSchema>;

export const logStatusSchema = z.enum(["done", "partial", "skipped"]);
export type LogStatus = z.infer<typeof logStatusSchema>;
export type TaskStatus = LogStatus | "pending";

export const outcomeSchema = z.enum(["easy", "ok", "tooHard"]);
export type Outcome = z.infer<typeof outcomeSchema>;

/** What a task asks for. Each log carries a copy, so that it stands when the plan drops the task. */
export const taskDetailsSchema = z.object({
  kind: taskKindSchema,
  title: titleSchema,
  dose: shortTextSchema.nullable(),
  /** The id of the routine item or assignment. */
  sourceId: idSchema,
  slotId: idSchema,
  assignmentId: idSchema.nullable(),
  scheduledTime: timeSchema.nullable(),
  durationMin: durationSchema.nullable(),
});
export type TaskDetails = z.infer<typeof taskDetailsSchema>;

export const taskSchema = z.object({
  ...taskDetailsSchema.shape,
  date: dateSchema,
  hasNoFreeTime: z.boolean(),
  status: z.enum(["pending", ...logStatusSchema.options]),
  loggedBy: idSchema.nullable(),
  loggedAt: epochMsSchema.nullable(),
  note: z.string().nullable(),
  outcome: outcomeSchema.nullable(),
});
export type Task = WithId<z.infer<typeof taskSchema>>;

/** The name is copied, so that it stays on a record after its author leaves the household. */
export const authorSchema = z.object({ authorId: idSchema, authorName: shortTextSchema });
export type Author = z.infer<typeof authorSchema>;

/** What a person enters when logging a task. */
export const logInputSchema = z.object({
  status: logStatusSchema,
  note: noteSchema,
  durationMin: durationSchema.nullable(),
  outcome: outcomeSchema.nullable(),
  isFlagged: z.boolean(),
  /** The exercise step that was practiced. */
  stepIndex: countSchema.nullable(),
  /** When the task was done, which for a late log differs from `loggedAt`. */
  doneAt: epochMsSchema,
});
export type LogInput = z.infer<typeof logInputSchema>;

export const MAX_SEEN_LOG_COUNT = 200;

/** An immutable record. An undo is a log of its own that names the log it takes back. */
export const logSchema = z.object({
  ...logInputSchema.shape,
  ...authorSchema.shape,
  taskId: idSchema,
  date: dateSchema,
  task: taskDetailsSchema,
  undoesLogId: idSchema.nullable(),
  seenLogIds: z.array(idSchema).max(MAX_SEEN_LOG_COUNT),
  /** When the log was entered, raised above every log in `seenLogIds`. */
  loggedAt: epochMsSchema,
});
export type Log = WithId<z.infer<typeof logSchema>>;

export const quickEntryKindSchema = z.enum(["reaction", "toilet", "appetite", "practice", "note"]);
export type QuickEntryKind = z.infer<typeof quickEntryKindSchema>;

export const quickEntrySchema = z.object({
  ...authorSchema.shape,
  kind: quickEntryKindSchema,
  date: dateSchema,
  note: noteSchema,
  isFlagged: z.boolean(),
  createdAt: epochMsSchema,
});
export type QuickEntry = WithId<z.infer<typeof quickEntrySchema>>;
