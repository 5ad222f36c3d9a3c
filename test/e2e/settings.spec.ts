import { readFile } from "node:fs/promises";
import { collections } from "@/domain/collections";
import { seedFamily } from "../../dev/seed/dogs";
import { seedRoutineItem } from "../../dev/seed/plans";
import { seedTrainer, seedUser } from "../../dev/seed/users";
import { listMailTo, mailStandIn } from "../../dev/standIns/mail/mail";
import { findAuthUser } from "../../functions/src/accounts/authUsers";
import { getRecord } from "../../functions/src/core/database";
import { getMailedLink } from "../support/mailedLink";
import { readLocalStorage, submitSignIn } from "./authSteps";
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  REFUSED_REQUEST_ERROR,
  setOnline,
  test,
} from "./fixtures";

test("the profile saves a name, a time zone and a clock format", async ({ openApp }) => {
  const user = await seedUser();
  const page = await openApp(user, "/settings");

  await getButton(page, /^Profile/).click();
  await getField(page, "Your name").fill("Samira Rivera");
  await getButton(page, /^Time zone/).click();
  await page
    .getByRole("dialog")
    .getByLabel(/Search/)
    .fill("tokyo");
  await page.getByRole("radio", { name: /Tokyo/ }).click();
  await page.getByRole("radio", { name: "12-hour" }).click();
  await getButton(page, "Save").click();

  await expect(getVisibleText(page, "Samira Rivera")).toBeVisible();
  await expect
    .poll(() => getRecord(collections.profiles, user.id))
    .toMatchObject({ timezone: "Asia/Tokyo", clockFormat: "12" });
});

test("a trainer switches between Trainer Home and Today", async ({ openApp }) => {
  const page = await openApp(await seedTrainer());

  await getButton(page, "Settings").click();
  await getButton(page, /^Today/).click();
  await expect(page).toHaveURL("/today");
  await getButton(page, "Settings").click();
  await getButton(page, /^Trainer Home/).click();

  await expect(page).toHaveURL("/home");
});

test("Pro that lapsed in the store can be restored", async ({ openApp }) => {
  const page = await openApp(await seedTrainer(), "/settings/subscription");
  await expect(getVisibleText(page, "300 of 300 left")).toBeVisible();

  const storePage = page.context().waitForEvent("page");
  await getButton(page, "Manage or cancel").click();
  await getButton(await storePage, "Let Pro lapse").click();
  await expect(getVisibleText(page, "20 of 20 left")).toBeVisible();
  await getButton(page, "Upgrade or restore").click();
  await getButton(page, "Restore purchase").click();

  await expect(getVisibleText(page, "300 of 300 left")).toBeVisible();
});

test("feedback reaches the operator's inbox", async ({ openApp }) => {
  const user = await seedUser();
  const page = await openApp(user, "/settings");

  await getButton(page, "Send feedback").click();
  await getField(page, "Your feedback").fill("Biscuit loves it");
  await getButton(page, "Send").click();

  await expect(page).toHaveURL("/settings");
  expect(await listMailTo(mailStandIn.feedbackAddress)).toContainEqual(
    expect.objectContaining({ replyTo: user.email, text: expect.stringContaining("Biscuit loves it") }),
  );
});

test("signing out warns about a log that has not synced", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog);
  const page = await openApp(owner, "/settings");
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Log Breakfast/)).toBeVisible();
  await setOnline(page, false);
  await getButton(page, /^Log Breakfast/).click();

  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();

  await expect(page.getByRole("heading", { name: "1 change hasn't synced" })).toBeVisible();
});

test("a second person on the same device sees nothing of the first", async ({ openApp }) => {
  const first = await seedFamily();
  const second = await seedFamily({ name: "Juno" });
  await seedRoutineItem(first.dog);
  const page = await openApp(first.owner);
  await expect(getButton(page, /^Log Breakfast/)).toBeVisible();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();

  await getButton(page, "Sign in").click();
  await submitSignIn(page, second.owner);

  await expect(getVisibleText(page, "Add a meal or walk to start your day")).toBeVisible();
  const firstUserPattern = new RegExp(`Biscuit|Breakfast|${first.owner.id}|${first.owner.email}`);
  await expect(page.locator("#root")).not.toContainText(firstUserPattern);
  expect(await readLocalStorage(page)).not.toMatch(firstUserPattern);
});

test("export downloads one JSON file", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  const page = await openApp(owner, "/settings/export");

  const download = page.waitForEvent("download");
  await getButton(page, "Export my data").click();

  expect(JSON.parse(await readFile(await (await download).path(), "utf8"))).toMatchObject({
    profile: { email: owner.email },
    [`dogs/${dog.id}`]: [{ name: "Biscuit" }],
  });
});

test("deleting on the public page signs the user's other device out and erases it", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const { owner } = await seedFamily();
  const otherPage = await openApp(owner);
  await expect(getVisibleText(otherPage, "Add a meal or walk to start your day")).toBeVisible();
  const page = await openApp(null, "/delete-account");

  await getButton(page, "Continue").click();
  await getField(page, "Email").fill(owner.email);
  await getField(page, "Password").fill(owner.password);
  await getButton(page, "Delete my account").click();

  await expect(getVisibleText(page, "Your account is deleted")).toBeVisible();
  await expect(otherPage).toHaveURL("/welcome");
  await expect.poll(() => readLocalStorage(otherPage)).not.toContain(owner.id);
});

test("someone without a password confirms the deletion by email link", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const user = await seedUser();
  const page = await openApp(user, "/settings");
  await getButton(page, "Delete account").click();
  await getButton(page, "Continue").click();
  await getButton(page, "No password? Email me a link").click();
  await expect(getVisibleText(page, `We emailed ${user.email}`)).toBeVisible();

  await page.goto(await getMailedLink(user.email));
  await getButton(page, "Delete my account").click();
  await getButton(page, "Done").click();

  await expect(page).toHaveURL("/welcome");
  expect(await findAuthUser({ uid: user.id })).toBeNull();
});
