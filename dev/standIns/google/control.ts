import type { SessionTimes } from "@/domain/coaching/sessionTimes";
import { requestStandIn } from "../request";
import { truncateTime, type EventFields, type GoogleAccount, type StoredEvent } from "./accounts";

// What a test does at Google's end. Each test uses a Google account of its own, named by `email`.

export function getGoogleAccount(email: string): Promise<GoogleAccount> {
  return requestStandIn(`/google/accounts/${email}`);
}

/** Sets faults, expires or revokes tokens, or deletes calendars. */
export function updateGoogleAccount(email: string, changes: Partial<GoogleAccount>): Promise<GoogleAccount> {
  return requestStandIn(`/google/accounts/${email}`, changes);
}

/** The events that are not deleted, in all of the account's calendars. */
export async function listGoogleEvents(email: string): Promise<StoredEvent[]> {
  const { calendars } = await getGoogleAccount(email);
  return calendars.flatMap(({ events }) => events).filter(({ status }) => status !== "cancelled");
}

/** Changes an event in the account's first calendar, or creates it. */
export function saveGoogleEvent(
  email: string,
  eventId: string,
  changes: Partial<EventFields>,
): Promise<StoredEvent> {
  return requestStandIn(`/google/accounts/${email}/events/${eventId}`, changes);
}

export function formatGoogleTimes({ start, end }: SessionTimes): Pick<EventFields, "start" | "end"> {
  return {
    start: truncateTime({ dateTime: new Date(start).toISOString() }),
    end: truncateTime({ dateTime: new Date(end).toISOString() }),
  };
}

/** Presses Allow on the consent page, and resolves to the address that the browser is sent to next. */
export async function allowConsent(consentUrl: string, email: string): Promise<URL> {
  const body = new URLSearchParams({ email, decision: "allow" });
  const response = await fetch(consentUrl, { method: "POST", body, redirect: "manual" });
  return new URL(response.headers.get("location") ?? "");
}
