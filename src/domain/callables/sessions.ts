import { z } from "zod";
import { defineCallable } from "../callable";
import { MINUTE_MS } from "../dates";
import { LIMITS } from "../limits";
import { epochMsSchema, idSchema } from "../records/fields";
import { MAX_FLAG_COUNT } from "../records/seenFlag";

const YEAR_RANGE_MESSAGE = "Choose a date between 2000 and 2099.";

const sessionTimeSchema = z
  .int()
  .min(Date.UTC(2000, 0), YEAR_RANGE_MESSAGE)
  .lt(Date.UTC(2100, 0), YEAR_RANGE_MESSAGE);

const sessionTimesSchema = z
  .object({
    sessionId: idSchema,
    start: sessionTimeSchema,
    end: epochMsSchema,
  })
  .refine(({ start, end }) => end > start, "The end has to be after the start.")
  .refine(
    ({ start, end }) => end - start <= LIMITS.durationMin * MINUTE_MS,
    `A session can last up to ${LIMITS.durationMin / 60} hours.`,
  );

/** The caller makes `sessionId`, so a repeated call books one session. */
export const bookSessionCallable = defineCallable({
  name: "bookSession",
  input: sessionTimesSchema.safeExtend({ dogId: idSchema }),
  output: z.null(),
});

/** Stores a session that took place without a booking, so that it can be written up. An existing one is kept. */
export const recordUnbookedSessionCallable = defineCallable({
  name: "recordUnbookedSession",
  input: z.object({ sessionId: idSchema, dogId: idSchema, end: sessionTimeSchema }),
  output: z.null(),
});

export const moveSessionCallable = defineCallable({
  name: "moveSession",
  input: sessionTimesSchema,
  output: z.null(),
});

export const cancelSessionCallable = defineCallable({
  name: "cancelSession",
  input: z.object({ sessionId: idSchema }),
  output: z.null(),
});

/** Names the flags that were on the trainer's screen, so that one raised in the meantime stays. */
export const markFlagsSeenCallable = defineCallable({
  name: "markFlagsSeen",
  input: z.object({ dogId: idSchema, flagIds: z.array(idSchema).max(MAX_FLAG_COUNT) }),
  output: z.null(),
});
