import type { Page } from "@playwright/test";
import { createTestEmail, TEST_PASSWORD } from "../../dev/seed/users";
import { expect, getButton, getField, getVisibleText } from "./fixtures";

/** Fills in and submits the sign-up form with a new address. */
export async function signUpAs(page: Page, displayName: string) {
  await getField(page, "Your name").fill(displayName);
  await getField(page, "Email").fill(createTestEmail());
  await getField(page, "Password").fill(TEST_PASSWORD);
  await getButton(page, "Create account").click();
}

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

/** Fills in the address, switches the form with the button `switchLabel` and waits until the link is sent. */
export async function requestLink(page: Page, email: string, switchLabel = "Email me a link instead") {
  await getField(page, "Email").fill(email);
  await getButton(page, switchLabel).click();
  await getButton(page, "Email me a link").click();
  await expect(getVisibleText(page, `We emailed ${email}`)).toBeVisible();
}

export function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
