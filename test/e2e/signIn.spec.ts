import type { Page } from "@playwright/test";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { getLoopbackUrl, PORTS, PROJECT_ID } from "../../dev/ports";
import { seedInvitedClient } from "../../dev/seed/invites";
import { createTestEmail, seedUser, TEST_PASSWORD } from "../../dev/seed/users";
import { findAuthUser } from "../../functions/src/accounts/authUsers";
import { getRecord } from "../../functions/src/core/database";
import { getMailedLink } from "../support/mailedLink";
import { fetchTokens } from "../support/server";
import { requestLink, submitSignIn } from "./authSteps";
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  REFUSED_REQUEST_ERROR,
  setOnline,
  test,
} from "./fixtures";

async function submitSignUp(page: Page, email: string) {
  await getField(page, "Your name").fill("Dana Whitfield");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(TEST_PASSWORD);
  await getButton(page, "Create account").click();
}

async function confirmEmail(page: Page, email: string) {
  await getField(page, "Email").fill(email);
  await getButton(page, "Continue").click();
}

async function finishSignUp(page: Page) {
  await getField(page, "Your name").fill("Dana Whitfield");
  await getButton(page, "Finish").click();
}

test("a wrong password is reported inline and can be corrected", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const user = await seedUser();
  const page = await openApp(null, "/sign-in");

  await submitSignIn(page, { email: `${user.email.toUpperCase()} `, password: "wrong-password" });
  await expect(getVisibleText(page, "That email and password don't match.")).toBeVisible();
  await getField(page, "Password").fill(user.password);
  await getButton(page, "Sign in").click();

  await expect(page).toHaveURL("/today");
});

test("a taken email is reported inline and the form keeps its values", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const page = await openApp(null, "/sign-up?role=trainer");

  await submitSignUp(page, (await seedUser()).email);

  await expect(getVisibleText(page, "That email already has an account.")).toBeVisible();
  await expect(getField(page, "Your name")).toHaveValue("Dana Whitfield");
});

test("a sign-up made offline creates nothing", async ({ openApp }) => {
  const email = createTestEmail();
  const page = await openApp(null, "/sign-up?role=family");
  await setOnline(page, false);

  await submitSignUp(page, email);

  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  expect(await findAuthUser({ email })).toBeNull();
});

test("a sign-up cut off midway finishes at the next start", async ({ openApp }) => {
  const email = createTestEmail();
  const page = await openApp(null, "/sign-up?role=trainer");
  await page.route("**/api", (route) => route.abort("internetdisconnected"));
  await submitSignUp(page, email);
  await expect(getButton(page, "Try again")).toBeVisible();

  await page.unroute("**/api");
  await page.reload();

  await expect(page).toHaveURL("/home");
  const { uid } = await findAuthUser({ email });
  expect(await getRecord(collections.profiles, uid)).toMatchObject({ displayName: "Dana Whitfield" });
});

test("a sign-up link opened on the same device asks for nothing more", async ({ openApp }) => {
  const email = createTestEmail();
  const page = await openApp(null, "/sign-up?role=trainer");
  await getField(page, "Your name").fill("Dana Whitfield");
  await requestLink(page, email);

  await page.goto(await getMailedLink(email));

  await expect(page).toHaveURL("/home");
});

test("a sign-up link opened on another device keeps the role", async ({ openApp }) => {
  const email = createTestEmail();
  const firstPage = await openApp(null, "/sign-up?role=trainer");
  await getField(firstPage, "Your name").fill("Dana Whitfield");
  await requestLink(firstPage, email);

  const page = await openApp(null, await getMailedLink(email));
  await confirmEmail(page, email);
  await finishSignUp(page);

  await expect(page).toHaveURL("/home");
});

test("a link opened on another device keeps a held invite", async ({ openApp }) => {
  const email = createTestEmail();
  const inviteUrl = routes.invite((await seedInvitedClient()).invite.token);
  const firstPage = await openApp(null, inviteUrl);
  await getButton(firstPage, "Sign in").click();
  await requestLink(firstPage, email);

  const page = await openApp(null, await getMailedLink(email));
  await confirmEmail(page, email);
  await finishSignUp(page);

  await expect(page.getByRole("heading", { name: "Biscuit", exact: true })).toBeVisible();
});

test("a sign-in link works once", async ({ openApp, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const { email } = await seedUser();
  const firstPage = await openApp(null, "/sign-in");
  await requestLink(firstPage, email);
  await firstPage.goto(await getMailedLink(email));
  await expect(firstPage).toHaveURL("/today");

  const page = await openApp(null, await getMailedLink(email));
  await confirmEmail(page, email);

  await expect(getVisibleText(page, "This link was already used")).toBeVisible();
});

test("a reset link sets a new password and signs in", async ({ openApp }) => {
  const { email } = await seedUser();
  const page = await openApp(null, "/sign-in");
  await requestLink(page, email, "Forgot your password?");

  await page.goto(await getMailedLink(email));
  await getField(page, "Password").fill("a-new-password");
  await getButton(page, "Save password").click();

  await expect(page).toHaveURL("/today");
  expect(await fetchTokens({ email, password: "a-new-password" })).toHaveProperty("idToken");
});

test("without Mail, Firebase sends a link that /__/auth/links signs in with", async ({ openApp }) => {
  const { email } = await seedUser();
  const page = await openApp(null, "/sign-in");
  // The response of a server that has no Mail service.
  await page.route("**/api", (route) => route.fulfill({ json: { result: { isSent: false } } }), { times: 1 });
  await requestLink(page, email);
  const response = await fetch(
    `${getLoopbackUrl(PORTS.test.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobLink } = (await response.json()).oobCodes.find((code) => code.email === email);

  await page.goto(`/__/auth/links?link=${encodeURIComponent(oobLink)}`);

  await expect(page).toHaveURL("/today");
});
