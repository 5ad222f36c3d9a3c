import { z } from "zod";
import { countsByDateCodec } from "./dayCounts";
import { dogAccessSchema } from "./dog";
import {
  countSchema,
  dateSchema,
  epochMsSchema,
  idSchema,
  levelSchema,
  noteSchema,
  titleSchema,
  type WithId,
} from "./fields";

export const badgeCodeSchema = z.enum(["firstLog", "streak7", "streak30", "level3", "milestone"]);
export type BadgeCode = z.infer<typeof badgeCodeSchema>;

/** The document id is the code, so a badge can be earned only once. */
export const badgeSchema = z.object({ code: badgeCodeSchema, earnedAt: epochMsSchema });

/** The document id is the skill element's id. */
export const skillLevelSchema = z.object({
  title: titleSchema,
  level: levelSchema,
  history: z.array(z.object({ level: levelSchema, comment: noteSchema, setAt: epochMsSchema })),
  updatedAt: epochMsSchema,
});
export type SkillLevel = WithId<z.infer<typeof skillLevelSchema>>;

export const milestoneGoalSchema = z.object({
  title: titleSchema,
  targets: z.array(z.object({ skillId: idSchema, title: titleSchema, level: levelSchema.min(1) })).max(20),
});
export type MilestoneGoal = z.infer<typeof milestoneGoalSchema>;

export const milestoneSchema = z.object({
  ...milestoneGoalSchema.shape,
  /** Milestones are ordered by this value; "next" is the first unmet one. */
  position: countSchema,
  /** Ticked by its author, whatever the skill levels are. */
  isTicked: z.boolean(),
  metAt: epochMsSchema.nullable(),
});
export type Milestone = WithId<z.infer<typeof milestoneSchema>>;

/** One document per calendar year, from which the server recomputes streaks. */
export const yearHistorySchema = z.object({ countsByDate: countsByDateCodec });

const flagSchema = z.object({ id: idSchema, createdAt: epochMsSchema });

/** Everything that Trainer Home and Today's summary card need about a dog, in one document. */
export const summarySchema = z.object({
  ...dogAccessSchema.shape,
  dogName: z.string(),
  /** The most recent days, from `windowStart`. Days before `joinedOn` are absent. */
  countsByDate: countsByDateCodec,
  windowStart: dateSchema,
  /** The streak at the end of the day before `windowStart`. */
  streakBeforeWindow: countSchema,
  bestStreak: countSchema,
  /** The latest date that has a logged task. */
  lastLoggedDate: dateSchema.nullable(),
  badgeCodes: z.array(badgeCodeSchema),
  nextMilestoneTitle: z.string().nullable(),
  /** Flagged logs and quick entries that the trainer has not yet reviewed. */
  flags: z.array(flagSchema),
  /** Threads whose last message is the family's. */
  unansweredThreadIds: z.array(idSchema),
  /** When each thread last had a message, so that the inbox sorts threads without reading them. */
  lastMessageAtByThreadId: z.record(z.string(), epochMsSchema),
  /** The next planned sessions, soonest first. Readers skip those that have ended. */
  upcomingSessions: z.array(z.object({ id: idSchema, start: epochMsSchema, end: epochMsSchema })),
  /** The archived dogs that were merged into this one. */
  mergedDogIds: z.array(idSchema).default([]),
  /** The last date whose tasks are stored. */
  generatedThrough: dateSchema,
  /** The household's next midnight; null for an archived dog, which the sweep ignores. */
  nextSweepAt: epochMsSchema.nullable(),
});
export type Summary = WithId<z.infer<typeof summarySchema>>;
