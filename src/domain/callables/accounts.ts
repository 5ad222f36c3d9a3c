import { z } from "zod";
import { authLinkIntentSchema, authLinkModeSchema } from "../authLinks";
import { defineCallable } from "../callable";
import { feedbackTextSchema } from "../records/accountRecords";
import { emailSchema, idSchema, nameSchema, timezoneSchema } from "../records/fields";
import { roleSchema } from "../records/user";

/** Creates the caller's profile and account together. A repeated call changes nothing. */
export const completeSignUpCallable = defineCallable({
  name: "completeSignUp",
  input: z.object({ role: roleSchema, displayName: nameSchema, timezone: timezoneSchema }),
  output: z.null(),
});

/** Reports which optional services the operator handed to the server. */
export const getCapabilitiesCallable = defineCallable({
  name: "getCapabilities",
  input: z.object({}),
  output: z.object({ hasAssistant: z.boolean(), hasMail: z.boolean(), hasGoogleCalendar: z.boolean() }),
});

/** Mails a sign-in or reset link. `isSent` is false only when the server has no Mail service. */
export const sendAuthLinkCallable = defineCallable({
  name: "sendAuthLink",
  input: z.object({ mode: authLinkModeSchema, email: emailSchema, intent: authLinkIntentSchema }),
  output: z.object({ isSent: z.boolean() }),
});

/** The caller makes `feedbackId`, so a repeated call stores and mails the text once. */
export const sendFeedbackCallable = defineCallable({
  name: "sendFeedback",
  input: z.object({ feedbackId: idSchema, text: feedbackTextSchema }),
  output: z.null(),
});

const exportCursorSchema = z.object({
  sectionKey: z.string().max(300),
  /** The last exported record of the section; null when the section has not started. */
  afterId: z.string().min(1).max(2_000).nullable(),
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

/** Returns one page of the caller's data. The pages' `text` values concatenate to one JSON document. */
export const exportDataCallable = defineCallable({
  name: "exportData",
  input: z.object({ cursor: exportCursorSchema.nullable() }),
  output: z.object({
    text: z.string(),
    nextCursor: exportCursorSchema.nullable(),
    completedFraction: z.number(),
  }),
  dedicated: { timeoutSeconds: 120, memory: "1GiB", concurrency: 10 },
});

export type ExportPage = z.infer<typeof exportDataCallable.output>;

/** Ends the caller's access before it returns; a background job then removes their data. */
export const deleteAccountCallable = defineCallable({
  name: "deleteAccount",
  input: z.object({}),
  output: z.null(),
  dedicated: { timeoutSeconds: 300, memory: "512MiB" },
});
