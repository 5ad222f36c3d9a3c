import { z } from "zod";
import { defineCollection } from "../collections";
import { epochMsSchema, type WithId } from "./fields";

/** The calendar that the app creates in a trainer's Google account. */
export const CALENDAR_NAME = "Treatpouch sessions";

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
const grantSchema = z.object({
  refreshToken: z.string(),
  calendarId: z.string(),
  /** Tells this grant from the trainer's earlier and later ones. */
  connectedAt: epochMsSchema,
  /** Google's cursor into the calendar's changes; null before the first sync. */
  syncToken: z.string().nullable(),
  /** Every session with an earlier `updatedAt` has reached Google; null before the first sync. */
  exportedThrough: epochMsSchema.nullable(),
  lastSweptAt: epochMsSchema,
});
export type GoogleGrant = WithId<z.infer<typeof grantSchema>>;

/** Outlives the grant, so that connecting again reuses the calendar instead of creating a second one. */
const createdCalendarSchema = z.object({ calendarId: z.string() });

/** The id of the only document in a trainer's `createdCalendars` collection. */
export const CREATED_CALENDAR_ID = "current";

/**
 * The version of a session that last matched its event. It counts only under the grant with the same
 * `connectedAt`, so events deleted while disconnected cancel nothing. The document id is the session's id.
 */
const eventLinkSchema = z.object({ connectedAt: epochMsSchema, sessionUpdatedAt: epochMsSchema });

/** Server-only collections, which the security rules deny to every client. */
export const googleCollections = {
  authRequests: defineCollection("googleAuthRequests", authRequestSchema),
  grants: defineCollection("googleGrants", grantSchema),
  createdCalendars: (userId: string) =>
    defineCollection(`accounts/${userId}/googleCalendars`, createdCalendarSchema),
  eventLinks: (userId: string) => defineCollection(`accounts/${userId}/googleEventLinks`, eventLinkSchema),
};
