import { randomUUID } from "node:crypto";
import {
  connectGoogleCalendarCallable,
  startGoogleConsentCallable,
  syncGoogleCalendarCallable,
} from "@/domain/callables/googleCalendar";
import { bookSessionCallable } from "@/domain/callables/sessions";
import { getEpochMs } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import { getDogDate, seedClientFamily } from "../../dev/seed/dogs";
import type { SeededUser } from "../../dev/seed/users";
import { allowConsent } from "../../dev/standIns/google/control";
import { getEventId } from "../../functions/src/googleCalendar/eventLinks";
import { callAs } from "./server";

// A trainer's account at the Google stand-in has the trainer's email address.

/** Starts a flow as `trainer` and allows it, resolving to the parameters that Google sends back. */
export async function grantConsent(trainer: SeededUser, googleEmail = trainer.email) {
  const { consentUrl, state } = await callAs(trainer, startGoogleConsentCallable, { returnTarget: "web" });
  const { searchParams } = await allowConsent(consentUrl, googleEmail);
  return { state, code: searchParams.get("code")! };
}

export async function connectCalendar(trainer: SeededUser) {
  await callAs(trainer, connectGoogleCalendarCallable, await grantConsent(trainer));
}

export function syncCalendarAs(trainer: SeededUser) {
  return callAs(trainer, syncGoogleCalendarCallable, {});
}

export function getSessionTimes(dog: Dog, dayOffset: number) {
  const date = getDogDate(dog, dayOffset);
  return { start: getEpochMs(date, "14:00", dog.timezone), end: getEpochMs(date, "15:00", dog.timezone) };
}

export async function bookSession(trainer: SeededUser, dog: Dog, dayOffset = 1) {
  const sessionId = randomUUID();
  await callAs(trainer, bookSessionCallable, {
    sessionId,
    dogId: dog.id,
    ...getSessionTimes(dog, dayOffset),
  });
  return { sessionId, eventId: getEventId(sessionId) };
}

/** A connected trainer with a session at 14:00 tomorrow that has reached Google. */
export async function seedSyncedSession() {
  const family = await seedClientFamily();
  const booking = await bookSession(family.trainer, family.dog);
  await connectCalendar(family.trainer);
  await syncCalendarAs(family.trainer);
  return { ...family, ...booking };
}
