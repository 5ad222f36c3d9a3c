import { z } from "zod";
import { defineCallable } from "../callable";
import { idSchema, timezoneSchema } from "../records/fields";

export const removeMemberCallable = defineCallable({
  name: "removeMember",
  input: z.object({ householdId: idSchema, memberId: idSchema }),
  output: z.null(),
});

export const leaveHouseholdCallable = defineCallable({
  name: "leaveHousehold",
  input: z.object({ householdId: idSchema }),
  output: z.null(),
});

export const setHouseholdTimezoneCallable = defineCallable({
  name: "setHouseholdTimezone",
  input: z.object({ householdId: idSchema, timezone: timezoneSchema }),
  output: z.null(),
});

/** The owner can name any of the household's trainers, and a trainer only themselves. */
export const unlinkTrainerCallable = defineCallable({
  name: "unlinkTrainer",
  input: z.object({ householdId: idSchema, trainerId: idSchema }),
  output: z.null(),
});
