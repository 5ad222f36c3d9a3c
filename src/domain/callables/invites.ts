import { z } from "zod";
import { defineCallable } from "../callable";
import { emailSchema, epochMsSchema, idSchema, shortTextSchema } from "../records/fields";
import { inviteKindSchema } from "../records/household";
import { acceptanceSchema } from "../records/invite";

const MAX_MERGE_COUNT = 100;

/** Any short text passes, so that a truncated link is reported as an unknown invite. */
const tokenSchema = z.string().min(1).max(200);
const inviteReferenceSchema = z.object({ householdId: idSchema, inviteId: idSchema });
export type InviteReference = z.infer<typeof inviteReferenceSchema>;
const linkSchema = z.object({ url: z.string() });

/**
 * Creates a client invite while no family has joined, and a helper invite after that. It cancels
 * `replacedInviteId` and any earlier client invite. The caller makes `inviteId`, so a repeated call adds one.
 */
export const createInviteCallable = defineCallable({
  name: "createInvite",
  input: inviteReferenceSchema.extend({
    label: shortTextSchema.default(""),
    replacedInviteId: idSchema.nullable().default(null),
  }),
  output: linkSchema,
});

const inviteLinkSchema = linkSchema.extend({
  /** The sentence that accompanies a shared link. */
  headline: z.string(),
  label: z.string(),
  expiresAt: epochMsSchema,
  contactEmail: z.string().nullable(),
});
export type InviteLink = z.infer<typeof inviteLinkSchema>;

/** Returns null once the invite is used or cancelled. */
export const getInviteLinkCallable = defineCallable({
  name: "getInviteLink",
  input: inviteReferenceSchema,
  output: inviteLinkSchema.nullable(),
});

/** Returns null when the household has no unexpired client invite. */
export const getClientInviteLinkCallable = defineCallable({
  name: "getClientInviteLink",
  input: z.object({ householdId: idSchema }),
  output: linkSchema.nullable(),
});

export const cancelInviteCallable = defineCallable({
  name: "cancelInvite",
  input: inviteReferenceSchema,
  output: z.null(),
});

export const emailInviteCallable = defineCallable({
  name: "emailInvite",
  input: inviteReferenceSchema.extend({ email: emailSchema }),
  output: z.null(),
});

const unusableInviteSchema = z.object({
  /** "own" is an invite that the caller made, and "member" one to a household that they are already in. */
  status: z.enum(["unknown", "used", "expired", "cancelled", "own", "member"]),
  kind: inviteKindSchema.nullable(),
});
export type UnusableInvite = z.infer<typeof unusableInviteSchema>;

const invitePreviewSchema = z.object({
  status: z.literal("pending"),
  kind: inviteKindSchema,
  inviterName: z.string(),
  dogs: z.array(z.object({ id: idSchema, name: z.string(), trainerName: z.string().nullable() })),
  createdAt: epochMsSchema,
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** Works signed out. */
export const previewInviteCallable = defineCallable({
  name: "previewInvite",
  input: z.object({ token: tokenSchema }),
  output: z.discriminatedUnion("status", [invitePreviewSchema, unusableInviteSchema]),
});

const dogMergeSchema = z.object({ arrivingDogId: idSchema, ownDogId: idSchema });
export type DogMerge = z.infer<typeof dogMergeSchema>;

export const acceptInviteCallable = defineCallable({
  name: "acceptInvite",
  input: z.object({ token: tokenSchema, merges: z.array(dogMergeSchema).max(MAX_MERGE_COUNT).default([]) }),
  output: acceptanceSchema,
  dedicated: { timeoutSeconds: 60, memory: "512MiB" },
});
