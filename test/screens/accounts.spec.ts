import { createTestEmail, seedTrainer, seedUser } from "../../dev/seed/users";
import { requestLink, submitSignIn } from "../e2e/authSteps";
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  REFUSED_REQUEST_ERROR,
  setOnline,
  test,
} from "../e2e/fixtures";
import { getMailedLink } from "../support/mailedLink";
import { inspectScreen, LONG_PERSON_NAME } from "./inspectScreen";

async function inspectWhenVisible(page, text: string, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await inspectScreen(page, `accounts-${name}`);
}

test("welcome and sign-up", async ({ openApp }) => {
  const email = createTestEmail();
  const page = await openApp(null, "/no-such-page");
  await inspectWhenVisible(page, "We can't find that page", "not-found");
  await getButton(page, "Back to Treatpouch").click();
  await inspectWhenVisible(page, "I have a dog", "welcome");
  await getButton(page, "I'm a dog trainer").click();
  await inspectWhenVisible(page, "For your clients", "sign-up");
  await getButton(page, "Terms").click();
  await inspectWhenVisible(page, "Free and Pro", "terms");
  await getButton(page, "Read about privacy").click();
  await inspectWhenVisible(page, "What we store", "privacy");
  await getButton(page, "Back").click();
  await getField(page, "Your name").fill(LONG_PERSON_NAME);
  await requestLink(page, email);
  await inspectScreen(page, "accounts-sign-up-link-sent");

  const otherPage = await openApp(null, await getMailedLink(email));
  await inspectWhenVisible(otherPage, "Almost there", "email-link");
  await getField(otherPage, "Email").fill(email);
  await getButton(otherPage, "Continue").click();
  await inspectWhenVisible(otherPage, "Which are you?", "finish-sign-up");
});

test("sign-in and password reset", async ({ openApp, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const { email } = await seedUser();
  const page = await openApp(null, "/sign-in");
  await submitSignIn(page, { email, password: "wrong-password" });
  await inspectWhenVisible(page, "don't match", "sign-in-error");
  await requestLink(page, email, "Forgot your password?");
  await inspectScreen(page, "accounts-reset-link-sent");
  await page.goto(await getMailedLink(email));
  await inspectWhenVisible(page, "A fresh start", "reset-password");
  await page.goto("/reset-password?oobCode=used");
  await inspectWhenVisible(page, "already used", "reset-link-used");
});

test("settings", async ({ openApp }) => {
  const page = await openApp(
    await seedTrainer({ displayName: LONG_PERSON_NAME, planTier: "free" }),
    "/settings",
  );
  await inspectWhenVisible(page, LONG_PERSON_NAME, "settings");
  await getButton(page, /^Subscription/).click();
  await inspectWhenVisible(page, "20 of 20 left", "subscription-free");
  await getButton(page, "Upgrade or restore").click();
  await inspectWhenVisible(page, "$19.99", "paywall");
  await getButton(page, "Get Pro").click();
  await inspectWhenVisible(page, "300 of 300 left", "subscription-pro");
  await getButton(page, "Back").click();
  await getButton(page, "Send feedback").click();
  await inspectWhenVisible(page, "How are we doing?", "feedback");
  await getButton(page, "Back").click();
  await getButton(page, "Export my data").click();
  await inspectWhenVisible(page, "Everything in one file", "export");
  await getButton(page, "Back").click();
  await getButton(page, /^Profile/).click();
  await inspectWhenVisible(page, "12-hour", "profile");
  await setOnline(page, false);
  await getButton(page, "Save").click();
  await getButton(page, "Sign out").click();
  await inspectWhenVisible(page, "Sign out anyway", "sign-out-warning");
});

test("account deletion", async ({ openApp, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const user = await seedUser();
  const page = await openApp(user, "/settings");
  await getButton(page, "Delete account").click();
  await inspectWhenVisible(page, "billing continues", "delete");
  await getButton(page, "Continue").click();
  await getField(page, "Password").fill(user.password);
  await inspectScreen(page, "accounts-delete-confirm");
  await getButton(page, "Delete my account").click();
  await inspectWhenVisible(page, "Your account is deleted", "deleted");
});
