import { z } from "zod";
import {
  dateSchema,
  epochMsSchema,
  idSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  timezoneSchema,
  type WithId,
} from "./fields";

/** The fields that the owner writes. */
export const dogProfileSchema = z.object({
  name: nameSchema,
  birthDate: dateSchema.nullable(),
  breed: shortTextSchema.nullable(),
  weightKg: z.number().positive().max(200).nullable(),
  notes: noteSchema,
  safety: z.object({
    triggers: noteSchema,
    equipment: noteSchema,
    vetName: shortTextSchema,
    vetPhone: shortTextSchema,
  }),
});
export type DogProfile = z.infer<typeof dogProfileSchema>;

/** The fields that the server keeps identical on a dog and its summary. */
export const dogAccessSchema = z.object({
  householdId: idSchema,
  /** The family's name as its trainer knows it. */
  householdName: z.string(),
  ownerId: idSchema,
  memberIds: z.array(idSchema),
  trainerId: idSchema.nullable(),
  trainerName: z.string().nullable(),
  timezone: timezoneSchema,
  /** The date on which a family first had the dog in the app; null while the plan is on paper. */
  joinedOn: dateSchema.nullable(),
  archived: z.boolean(),
});
export type DogAccess = z.infer<typeof dogAccessSchema>;

export const dogSchema = z.object({
  ...dogProfileSchema.shape,
  ...dogAccessSchema.shape,
  /** Only "own" dogs count toward the free limit. */
  origin: z.enum(["own", "client"]),
  /** Set when the owner first uses a trainer tool on the dog; a second such dog needs Pro. */
  isSelfTrained: z.boolean(),
  createdAt: epochMsSchema,
});
export type Dog = WithId<z.infer<typeof dogSchema>>;

export function createDogProfile(name: string): DogProfile {
  return {
    name,
    birthDate: null,
    breed: null,
    weightKg: null,
    notes: "",
    safety: { triggers: "", equipment: "", vetName: "", vetPhone: "" },
  };
}

/** The user who writes the dog's training plan: its trainer or, without one, its owner. */
export function getCoachId(dog: Pick<DogAccess, "trainerId" | "ownerId">): string {
  return dog.trainerId ?? dog.ownerId;
}
