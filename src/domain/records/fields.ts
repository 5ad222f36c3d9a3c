import { z } from "zod";
import { isValidTimezone } from "../dates";
import { LIMITS } from "../limits";

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: () => `Keep this to ${maxLength.toLocaleString("en-US")} characters or fewer.`,
    });
}

/** Restricted to characters that cannot change the meaning of a document path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const shortTextSchema = createTextSchema(LIMITS.titleLength);
export const titleSchema = shortTextSchema.min(1, "Enter a title.");
export const nameSchema = shortTextSchema.min(1, "Enter a name.");
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const bodySchema = createTextSchema(LIMITS.bodyLength);
export const stepsSchema = z
  .array(noteSchema.min(1, "Write this step or remove it."))
  .max(LIMITS.stepCount, `Keep this to ${LIMITS.stepCount} steps or fewer.`);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long.")
  .pipe(z.email("Enter an email address like name@example.com."));
export const dateSchema = z.iso.date("Choose a date.");
export const timeSchema = z
  .string("Choose a time.")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time like 7:30.");
export const timezoneSchema = z.string().max(64).refine(isValidTimezone, "Choose a time zone.");
/** Milliseconds since the Unix epoch. Numbers survive the JSON cache and outbox unchanged. */
export const epochMsSchema = z.int().nonnegative();
export const weekdaySchema = z.int().min(0).max(6);
export const weekdaysSchema = z.array(weekdaySchema).min(1, "Choose at least one day.").max(7);
export const durationSchema = z.int().min(1).max(LIMITS.durationMin);
export const countSchema = z.int().nonnegative();
export const levelSchema = z.int().min(0).max(5);

/** A record as it is read: its stored fields plus its document id, which is not stored. */
export type WithId<Fields> = Fields & { id: string };
