import { z } from "zod";
import { defineCallable } from "../callable";

const oauthValueSchema = z.string().min(1).max(2_048);

/** The query parameters with which Google ends the consent flow: `code` after consent, otherwise `error`. */
export const consentResultSchema = z.object({
  state: oauthValueSchema,
  code: oauthValueSchema.optional(),
  error: oauthValueSchema.optional(),
});
export type ConsentResult = z.infer<typeof consentResultSchema>;

/** Whether the consent flow ends at the app's URL scheme or at the web build. */
const returnTargetSchema = z.enum(["app", "web"]);
export type ReturnTarget = z.infer<typeof returnTargetSchema>;

const consentRequestSchema = z.object({
  consentUrl: z.string(),
  returnUrl: z.string(),
  clientId: z.string(),
  state: z.string(),
});
export type ConsentRequest = z.infer<typeof consentRequestSchema>;

/** Starts a consent flow, which replaces any that the caller started before. */
export const startGoogleConsentCallable = defineCallable({
  name: "startGoogleConsent",
  input: z.object({ returnTarget: returnTargetSchema }),
  output: consentRequestSchema,
});

/** Redeems an authorization code, once, and only for the user who started the flow with this `state`. */
export const connectGoogleCalendarCallable = defineCallable({
  name: "connectGoogleCalendar",
  input: z.object({ state: oauthValueSchema, code: oauthValueSchema }),
  output: z.null(),
});

export const syncGoogleCalendarCallable = defineCallable({
  name: "syncGoogleCalendar",
  input: z.object({}),
  /** `isConnected` is false when there was no working grant to sync with. */
  output: z.object({ isConnected: z.boolean() }),
});

export const disconnectGoogleCalendarCallable = defineCallable({
  name: "disconnectGoogleCalendar",
  input: z.object({}),
  output: z.null(),
});
