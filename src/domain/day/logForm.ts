import { z } from "zod";
import { addDays, getEpochMs, getLocalDate, getLocalTime, type LocalDate } from "../dates";
import { dateSchema, timeSchema } from "../records/fields";
import { logInputSchema, type Log, type LogInput } from "../records/task";

const logFormFieldsSchema = logInputSchema
  .omit({ doneAt: true })
  .extend({ doneDate: dateSchema, doneTime: timeSchema });
export type LogFormValues = z.infer<typeof logFormFieldsSchema>;

export function createLogFormValues({ doneAt, ...fields }: LogInput, timezone: string): LogFormValues {
  return { ...fields, doneDate: getLocalDate(doneAt, timezone), doneTime: getLocalTime(doneAt, timezone) };
}

/** What a new log takes over from its author's earlier one. The time of a skip is not when the task was done. */
export function getReusableInput(log: Log, newInput?: Partial<LogInput>): Partial<LogInput> {
  const { status, note, isFlagged } = log;
  // The trainer sees only the latest note, so new input adds to the earlier note and keeps its flag.
  if (newInput) return { ...newInput, isFlagged, note: [note, newInput.note].filter(Boolean).join(" ") };
  return status === "skipped" ? { status, note, isFlagged } : logInputSchema.parse(log);
}

type LogFormContext = { taskDate: LocalDate; timezone: string; nowMs: number };

/** Validates the log form and converts it to a LogInput. A skipped task has no outcome or duration. */
export function createLogFormSchema({
  taskDate,
  timezone,
  nowMs,
}: LogFormContext): z.ZodType<LogInput, LogFormValues> {
  const today = getLocalDate(nowMs, timezone);
  return logFormFieldsSchema
    .refine(({ doneDate }) => doneDate <= today, { path: ["doneDate"], error: "That day hasn't come yet." })
    .refine(({ doneDate }) => doneDate >= addDays(taskDate, -1), {
      path: ["doneDate"],
      error: "That's more than a day before this was planned.",
    })
    .refine(({ doneDate, doneTime }) => doneDate !== today || doneTime <= getLocalTime(nowMs, timezone), {
      path: ["doneTime"],
      error: "That time hasn't come yet.",
    })
    .transform(({ doneDate, doneTime, ...fields }) => ({
      ...fields,
      ...(fields.status === "skipped" && { outcome: null, durationMin: null }),
      doneAt: getEpochMs(doneDate, doneTime, timezone),
    }));
}
