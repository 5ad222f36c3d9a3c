import { z } from "zod";
import { defineCollection } from "../collections";
import { epochMsSchema, type WithId } from "./fields";

/** A consent flow in progress. The document id is the id of the user who started it. */
const authRequestSchema = z.object({
  stateHash: z.string(),
  codeVerifier: z.string(),
  /** Where the redirect function sends the browser afterwards. */
  returnUrl: z.string(),
  expiresAt: epochMsSchema,
});
export type GoogleAuthRequest = WithId<z.infer<typeof authRequestSchema>>;

/** Exists while a trainer is connected. The document id is the trainer's id. */
const grantSchema = z.object({ refreshToken: z.string(), lastSweptAt: epochMsSchema });
export type GoogleGrant = WithId<z.infer<typeof grantSchema>>;

/** Outlives the grant, so that connecting again reuses the calendar instead of creating a second one. */
const calendarStateSchema = z.object({
  calendarId: z.string(),
  /** Google's cursor into the calendar's changes; null before the first full listing. */
  syncToken: z.string().nullable(),
  /** Every session with an earlier `updatedAt` has reached Google; null before the first sync. */
  exportedThrough: epochMsSchema.nullable(),
});
export type GoogleCalendarState = WithId<z.infer<typeof calendarStateSchema>>;

/** The version of a session that last matched its event. The document id is the session's id. */
const eventLinkSchema = z.object({ calendarId: z.string(), sessionUpdatedAt: epochMsSchema });

/** The id of the only document in a trainer's `calendarStates` collection. */
export const CALENDAR_STATE_ID = "current";

/** Server-only collections, which the security rules deny to every client. */
export const googleCollections = {
  authRequests: defineCollection("googleAuthRequests", authRequestSchema),
  grants: defineCollection("googleGrants", grantSchema),
  calendarStates: (userId: string) =>
    defineCollection(`accounts/${userId}/googleCalendars`, calendarStateSchema),
  eventLinks: (userId: string) => defineCollection(`accounts/${userId}/googleEventLinks`, eventLinkSchema),
};
