import { z } from "zod";
import type { SessionTimes } from "@/domain/coaching/sessionTimes";
import { getEpochMs, MINUTE_MS } from "@/domain/dates";
import { dateSchema, durationSchema, timeSchema } from "@/domain/records/fields";

export const sessionFormSchema = z.object({
  dogId: z.string().min(1, "Choose a dog."),
  date: dateSchema,
  time: timeSchema,
  durationMin: durationSchema,
});
export type SessionFormValues = z.infer<typeof sessionFormSchema>;

export const sessionTimeFormSchema = sessionFormSchema.omit({ dogId: true });

export function convertToSessionTimes(
  { date, time, durationMin }: z.infer<typeof sessionTimeFormSchema>,
  timezone: string,
): SessionTimes {
  const start = getEpochMs(date, time, timezone);
  return { start, end: start + durationMin * MINUTE_MS };
}
