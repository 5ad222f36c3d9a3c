import { z } from "zod";
import {
  countSchema,
  dateSchema,
  epochMsSchema,
  idSchema,
  nameSchema,
  timezoneSchema,
  type WithId,
} from "./fields";
import { taskKindSchema } from "./task";

export const roleSchema = z.enum(["trainer", "family"]);
export type Role = z.infer<typeof roleSchema>;

export const planTierSchema = z.enum(["free", "pro"]);
export type PlanTier = z.infer<typeof planTierSchema>;

export const noticeKindSchema = z.enum(["message", "recap", "session", "flag", "doubleDose", "household"]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

export const profileSchema = z.object({
  displayName: nameSchema,
  email: z.string(),
  timezone: timezoneSchema,
  clockFormat: z.enum(["device", "12", "24"]),
  /** The task kinds that this person gets reminders for. */
  reminderKinds: z.array(taskKindSchema),
  /** The notice kinds that stay in the in-app list and are not pushed. */
  mutedNoticeKinds: z.array(noticeKindSchema),
  assistantConsentAt: epochMsSchema.nullable(),
  /** The `createdAt` of the newest notice that this person has seen. */
  noticesReadAt: epochMsSchema,
});
export type Profile = WithId<z.infer<typeof profileSchema>>;

export const accountSchema = z.object({
  role: roleSchema,
  planTier: planTierSchema,
  assistantCreditsUsed: countSchema,
  creditsPeriodStart: dateSchema,
  googleCalendarStatus: z.enum(["disconnected", "connected", "reconnectRequired"]),
  /** The `createdAt` of the newest notice, so that the unread mark costs no query. */
  latestNoticeAt: epochMsSchema,
  createdAt: epochMsSchema,
});
export type Account = WithId<z.infer<typeof accountSchema>>;

export const noticeSchema = z.object({
  kind: noticeKindSchema,
  title: z.string(),
  body: z.string(),
  /** The in-app route that the notice opens. */
  href: z.string(),
  dogId: idSchema.nullable(),
  /** The users whose name or words the notice holds; it is deleted with their account. */
  actorIds: z.array(idSchema),
  createdAt: epochMsSchema,
});
export type Notice = WithId<z.infer<typeof noticeSchema>>;
