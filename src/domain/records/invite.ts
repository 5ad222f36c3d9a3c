import { z } from "zod";
import { defineCollection } from "../collections";
import { epochMsSchema, idSchema, type WithId } from "./fields";
import { inviteKindSchema } from "./household";
import { routineItemSchema } from "./plan";

const medicationSchema = routineItemSchema.safeExtend({ id: idSchema });

/** A medication that the trainer had listed for a merged dog and that the owner lacks or lists differently. */
const medicationDifferenceSchema = z.object({
  dogId: idSchema,
  dogName: z.string(),
  trainerItem: medicationSchema,
  ownerItem: medicationSchema.nullable(),
});
export type MedicationDifference = z.infer<typeof medicationDifferenceSchema>;

export const acceptanceSchema = z.object({
  householdId: idSchema,
  /** The dogs that the invite brought; for a merged dog, the id of the owner's. */
  dogIds: z.array(idSchema),
  medicationDifferences: z.array(medicationDifferenceSchema),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

const inviteSchema = z.object({
  token: z.string(),
  kind: inviteKindSchema,
  householdId: idSchema,
  state: z.enum(["pending", "used", "cancelled"]),
  createdBy: idSchema,
  createdAt: epochMsSchema,
  expiresAt: epochMsSchema,
  usedBy: idSchema.nullable(),
  /** The response that `usedBy` was given, which a repeated call returns again. */
  acceptance: acceptanceSchema.nullable(),
});
export type Invite = WithId<z.infer<typeof inviteSchema>>;

/** Only the server reads it. The document id is that of the household's pending invite. */
export const invitesCollection = defineCollection("invites", inviteSchema);
