import { collections } from "@/domain/collections";
import { CALENDAR_NAME, CREATED_CALENDAR_ID, googleCollections } from "@/domain/records/googleCalendar";
import { commitWrites, findRecord, setRecord, updateRecord } from "../core/database";
import type { Caller } from "../core/guards";
import type { RequestContext } from "../core/handler";
import { createCalendar, createCalendarApi, hasCalendar } from "./adapter/calendarApi";
import { exchangeCode } from "./adapter/oauth";
import { consumeAuthRequest } from "./consent";

/** Stores the grant for `code`, and creates the calendar unless this Google account still has the earlier one. */
export async function connectGoogleCalendar(
  { state, code }: { state: string; code: string },
  { userId, profile, services, nowMs }: Caller & RequestContext,
): Promise<void> {
  const { codeVerifier } = await consumeAuthRequest(userId, state, nowMs);
  const refreshToken = await exchangeCode(services, code, codeVerifier);
  const api = await createCalendarApi(services, refreshToken);
  const createdCalendars = googleCollections.createdCalendars(userId);
  const earlierCalendar = await findRecord(createdCalendars, CREATED_CALENDAR_ID);
  const calendarId =
    earlierCalendar && (await hasCalendar(api, earlierCalendar.calendarId))
      ? earlierCalendar.calendarId
      : await createCalendar(api, CALENDAR_NAME, profile.timezone);
  await commitWrites((writer) => {
    setRecord(writer, googleCollections.grants, {
      id: userId,
      refreshToken,
      calendarId,
      connectedAt: nowMs,
      syncToken: null,
      exportedThrough: null,
      lastSweptAt: 0,
    });
    setRecord(writer, createdCalendars, { id: CREATED_CALENDAR_ID, calendarId });
    updateRecord(writer, collections.accounts, userId, { googleCalendarStatus: "connected" });
  });
}
