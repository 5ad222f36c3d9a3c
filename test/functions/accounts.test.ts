import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { describe, expect, test } from "vitest";
import { collections } from "@/domain/collections";
import { MINUTE_MS } from "@/domain/dates";
import { queryUserFeedback } from "@/domain/queries/accounts";
import { createDevServices } from "../../dev/functions/services";
import { getAppUrl, PORTS, PROJECT_ID } from "../../dev/ports";
import { initializeAdmin } from "../../dev/seed/admin";
import { createTestEmail, seedUser } from "../../dev/seed/users";
import { listMailTo, mailStandIn } from "../../dev/standIns/mail/mail";
import { completeSignUp } from "../../functions/src/accounts/completeSignUp";
import { sendAuthLink } from "../../functions/src/accounts/sendAuthLink";
import { sendFeedback } from "../../functions/src/accounts/sendFeedback";
import { getRecord, listRecords } from "../../functions/src/core/database";
import { getMailedLink } from "../support/mailedLink";
import { runHandlerAs } from "../support/server";

initializeAdmin();

function requestLink(email: string, { mode = "signIn", intent = {}, ...context } = {}) {
  return runHandlerAs(null, sendAuthLink, { mode, email, intent }, context);
}

test("repeating completeSignUp cannot change the role", async () => {
  const user = await seedUser();

  await runHandlerAs(user, completeSignUp, { role: "trainer", displayName: "Sam", timezone: "UTC" });

  expect(await getRecord(collections.accounts, user.id)).toMatchObject({ role: "family" });
});

describe("sendAuthLink", () => {
  test("mails a link at the public address, with the intent and without the email", async () => {
    const email = createTestEmail();

    await requestLink(` ${email.toUpperCase()} `, { intent: { role: "trainer", inviteToken: "abc" } });

    const link = await getMailedLink(email);
    expect(link).toContain(`${getAppUrl(PORTS.test)}/email-link?role=trainer&inviteToken=abc&`);
    expect(decodeURIComponent(link)).not.toContain(email);
  });

  test.each(["signIn", "resetPassword"])("answers a %s request the same for any address", async (mode) => {
    const { email } = await seedUser();

    expect(await requestLink(email, { mode })).toEqual({ isSent: true });
    expect(await requestLink(createTestEmail(), { mode })).toEqual({ isSent: true });
  });

  test("sends four links an hour to one address", async () => {
    const email = createTestEmail();
    for (let count = 0; count < 4; count += 1) await requestLink(email);

    await expect(requestLink(email)).rejects.toMatchObject({ code: "limitExceeded" });
    await requestLink(email, { nowMs: Date.now() + 61 * MINUTE_MS });

    expect(await listMailTo(email)).toHaveLength(5);
  });

  test("sends thirty links an hour for one IP address", async () => {
    const context = { ipAddress: randomUUID() };
    for (let count = 0; count < 30; count += 1) await requestLink(createTestEmail(), context);

    await expect(requestLink(createTestEmail(), context)).rejects.toMatchObject({ code: "limitExceeded" });
  });
});

describe("sendFeedback", () => {
  const input = { feedbackId: "feedback1", text: "More <b>treats</b>" };

  test("stores and mails a repeated request once", async () => {
    const user = await seedUser();

    await runHandlerAs(user, sendFeedback, input);
    await runHandlerAs(user, sendFeedback, input);

    const messages = await listMailTo(mailStandIn.feedbackAddress);
    expect(messages.filter(({ replyTo }) => replyTo === user.email)).toMatchObject([
      { text: expect.stringContaining(input.text) },
    ]);
    expect(await listRecords(queryUserFeedback(user.id))).toMatchObject([{ text: input.text }]);
  });

  test("keeps the feedback when Mail fails", async () => {
    const user = await seedUser();
    const mail = { ...mailStandIn, send: () => Promise.reject(new Error("Simulated Mail failure")) };

    await runHandlerAs(user, sendFeedback, input, { services: { ...createDevServices(), mail } });

    expect(await listRecords(queryUserFeedback(user.id))).toHaveLength(1);
  });

  test("accepts twenty messages a day", async () => {
    const user = await seedUser();
    for (let count = 0; count < 20; count += 1)
      await runHandlerAs(user, sendFeedback, { ...input, feedbackId: randomUUID() });

    await expect(runHandlerAs(user, sendFeedback, input)).rejects.toMatchObject({ code: "limitExceeded" });
  });
});

describe("the set-plan script", () => {
  // The child process inherits the emulators' addresses from this one.
  function runScript(email: string, planTier: string) {
    return promisify(execFile)(process.execPath, [
      "--import",
      "tsx",
      "scripts/setPlan.ts",
      PROJECT_ID,
      email,
      planTier,
    ]);
  }

  test.each([
    ["free", "pro"],
    ["pro", "free"],
  ] as const)("changes %s to %s", async (initialTier, planTier) => {
    const user = await seedUser({ planTier: initialTier });

    await runScript(user.email.toUpperCase(), planTier);

    expect(await getRecord(collections.accounts, user.id)).toMatchObject({ planTier });
  });

  test("fails for an unknown email and names it", async () => {
    const email = createTestEmail();

    await expect(runScript(email, "pro")).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`no account with the email ${email}`),
    });
  });
});
