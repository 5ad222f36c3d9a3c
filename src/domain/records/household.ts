import { z } from "zod";
import { LIMITS } from "../limits";
import {
  epochMsSchema,
  idSchema,
  nameSchema,
  timeSchema,
  timezoneSchema,
  weekdaySchema,
  type WithId,
} from "./fields";

export const inviteKindSchema = z.enum(["client", "helper"]);
export type InviteKind = z.infer<typeof inviteKindSchema>;

/** What a household shows of an unused invite. The token is readable only by the server. */
const pendingInviteSchema = z.object({
  id: idSchema,
  kind: inviteKindSchema,
  label: z.string(),
  createdAt: epochMsSchema,
  expiresAt: epochMsSchema,
});
export type PendingInvite = z.infer<typeof pendingInviteSchema>;

export const householdSchema = z.object({
  name: nameSchema,
  /** The trainer, until a family accepts the client invite. */
  ownerId: idSchema,
  /** The family owner and helpers. Empty until a family accepts the client invite. */
  memberIds: z.array(idSchema),
  memberNames: z.record(z.string(), z.string()),
  /** A list, because one household's dogs can come from different trainers. */
  trainerIds: z.array(idSchema),
  timezone: timezoneSchema,
  /** The address that the trainer noted for the invite. Cleared when the family accepts. */
  contactEmail: z.string().nullable(),
  pendingInvites: z.array(pendingInviteSchema),
  createdAt: epochMsSchema,
});
export type Household = WithId<z.infer<typeof householdSchema>>;

const availabilityWindowSchema = z
  .object({ weekday: weekdaySchema, start: timeSchema, end: timeSchema })
  .refine((window) => window.start < window.end, {
    path: ["end"],
    error: "The end has to be after the start.",
  });

export const availabilitySchema = z.object({
  windows: z.array(availabilityWindowSchema).max(LIMITS.availabilityWindowCount),
  /** Manual mode hides auto-arrange. */
  isManual: z.boolean(),
});
export type Availability = z.infer<typeof availabilitySchema>;
