import { expect, test } from "vitest";
import {
  connectGoogleCalendarCallable,
  disconnectGoogleCalendarCallable,
  startGoogleConsentCallable,
} from "@/domain/callables/googleCalendar";
import { collections } from "@/domain/collections";
import { googleCollections } from "@/domain/records/googleCalendar";
import { createEmulatorServices } from "../../dev/functions/services";
import { getAppUrl, getFunctionsUrl, PORTS } from "../../dev/ports";
import { seedTrainer } from "../../dev/seed/users";
import { allowConsent, getGoogleAccount } from "../../dev/standIns/google/control";
import { findRecord, getRecord } from "../../functions/src/core/database";
import { REDIRECT_FUNCTION_NAME } from "../../functions/src/googleCalendar/adapter/oauth";
import {
  CONSENT_LIFETIME_MS,
  consumeAuthRequest,
  startConsent,
} from "../../functions/src/googleCalendar/consent";
import { disconnectGoogleCalendar } from "../../functions/src/googleCalendar/disconnect";
import { connectCalendar, grantConsent } from "../support/googleCalendar";
import { callAs } from "../support/server";

const CONFLICT = { code: "conflict" };

test("the consent page asks only for the calendars that the app creates", async () => {
  const { consentUrl } = await callAs(await seedTrainer(), startGoogleConsentCallable, {
    returnTarget: "app",
  });

  expect(new URL(consentUrl).searchParams.get("scope")).toBe(
    "https://www.googleapis.com/auth/calendar.app.created",
  );
});

test.each([
  { returnTarget: "app" as const, expectedUrl: "treatpouch://settings/google-calendar" },
  { returnTarget: "web" as const, expectedUrl: `${getAppUrl(PORTS.test)}/settings/google-calendar` },
])("the redirect function passes the code on to $expectedUrl", async ({ returnTarget, expectedUrl }) => {
  const trainer = await seedTrainer();
  const { consentUrl } = await callAs(trainer, startGoogleConsentCallable, { returnTarget });
  const redirectUrl = await allowConsent(consentUrl, trainer.email);

  const response = await fetch(redirectUrl, { redirect: "manual" });

  expect(response.headers.get("location")).toBe(`${expectedUrl}${redirectUrl.search}`);
});

test("the redirect function refuses an unknown state", async () => {
  const url = `${getFunctionsUrl(PORTS.test)}/${REDIRECT_FUNCTION_NAME}?state=unknown&code=unknown`;

  expect((await fetch(url, { redirect: "manual" })).status).toBe(400);
});

test("a state works once", async () => {
  const trainer = await seedTrainer();
  const { state } = await grantConsent(trainer);
  await consumeAuthRequest(trainer.id, state, Date.now());

  await expect(consumeAuthRequest(trainer.id, state, Date.now())).rejects.toMatchObject(CONFLICT);
});

test("a state expires", async () => {
  const trainer = await seedTrainer();
  const { state } = await grantConsent(trainer);

  await expect(consumeAuthRequest(trainer.id, state, Date.now() + CONSENT_LIFETIME_MS)).rejects.toMatchObject(
    CONFLICT,
  );
});

test("a forwarded consent link connects neither its sender nor its recipient", async () => {
  const [sender, recipient] = await Promise.all([seedTrainer(), seedTrainer()]);
  const result = await grantConsent(sender, recipient.email);

  await fetch(`${getFunctionsUrl(PORTS.test)}/${REDIRECT_FUNCTION_NAME}?${new URLSearchParams(result)}`, {
    redirect: "manual",
  });
  await expect(callAs(recipient, connectGoogleCalendarCallable, result)).rejects.toMatchObject(CONFLICT);

  expect((await getGoogleAccount(recipient.email)).refreshTokens).toEqual([]);
});

test("a code cannot be redeemed with the state of another flow", async () => {
  const [trainer, otherTrainer] = await Promise.all([seedTrainer(), seedTrainer()]);
  const [{ state }, { code }] = await Promise.all([grantConsent(trainer), grantConsent(otherTrainer)]);

  await expect(callAs(trainer, connectGoogleCalendarCallable, { state, code })).rejects.toMatchObject(
    CONFLICT,
  );
});

test("disconnecting revokes the grant and erases its token", async () => {
  const trainer = await seedTrainer();
  await connectCalendar(trainer);

  await callAs(trainer, disconnectGoogleCalendarCallable, {});

  expect((await getGoogleAccount(trainer.email)).refreshTokens).toEqual([]);
  expect(await findRecord(googleCollections.grants, trainer.id)).toBeNull();
  expect((await getRecord(collections.accounts, trainer.id)).googleCalendarStatus).toBe("disconnected");
});

test("disconnecting erases the token even when the grant cannot be revoked", async () => {
  const trainer = await seedTrainer();
  await connectCalendar(trainer);

  await disconnectGoogleCalendar(trainer.id, createEmulatorServices());

  expect(await findRecord(googleCollections.grants, trainer.id)).toBeNull();
});

test("connecting again reuses the calendar", async () => {
  const trainer = await seedTrainer();
  await connectCalendar(trainer);
  await callAs(trainer, disconnectGoogleCalendarCallable, {});

  await connectCalendar(trainer);

  expect((await getGoogleAccount(trainer.email)).calendars).toMatchObject([
    { summary: "Treatpouch sessions" },
  ]);
});

test("without an OAuth client, starting the flow says that it is unavailable", async () => {
  const context = { services: createEmulatorServices(), nowMs: Date.now() };

  await expect(startConsent("trainer", "web", context)).rejects.toThrow("Google Calendar isn't available");
});
