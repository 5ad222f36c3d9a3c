import type { Page } from "@playwright/test";
import { routes } from "@/domain/routes";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedTrainer } from "../../dev/seed/users";
import { listGoogleEvents, updateGoogleAccount } from "../../dev/standIns/google/control";
import { getStandInUrl } from "../../dev/standIns/request";
import { bookSession, connectCalendar, seedSyncedSession } from "../support/googleCalendar";
import { expect, getButton, getField, getVisibleText, test } from "./fixtures";

const UP_TO_DATE_MESSAGE = "Google Calendar is up to date.";

async function allowAccess(page: Page, googleEmail: string) {
  await getField(page, "Google account").fill(googleEmail);
  await getButton(page, "Allow").click();
}

test("connecting sends the trainer's upcoming sessions to Google Calendar", async ({ openApp }) => {
  const { trainer, dog } = await seedClientFamily();
  await bookSession(trainer, dog);
  const page = await openApp(trainer, routes.googleCalendarSettings);

  await getButton(page, "Connect Google Calendar").click();
  await allowAccess(page, trainer.email);

  await expect(getVisibleText(page, UP_TO_DATE_MESSAGE)).toBeVisible();
  await expect(page).toHaveURL(routes.googleCalendarSettings);
  expect(await listGoogleEvents(trainer.email)).toMatchObject([{ summary: "Training with Biscuit" }]);
});

test("declining on the consent page says that nothing changed", async ({ openApp }) => {
  const page = await openApp(await seedTrainer(), routes.googleCalendarSettings);

  await getButton(page, "Connect Google Calendar").click();
  await getButton(page, "Cancel").click();

  await expect(
    getVisibleText(page, "Google didn't give Treatpouch access, so nothing changed."),
  ).toBeVisible();
});

test("a move in Google Calendar reaches the family after Sync now", async ({ openApp }) => {
  const { trainer, owner } = await seedSyncedSession();
  const googlePage = await openApp(null, getStandInUrl("/google"));
  const googleAccount = googlePage.locator("form", { hasText: trainer.email });
  await googleAccount.getByRole("button", { name: "Move an hour later" }).click();
  const trainerPage = await openApp(trainer, routes.googleCalendarSettings);

  await getButton(trainerPage, "Sync now").click();

  await expect(
    getVisibleText(await openApp(owner, routes.notices), /is now on .* at 3:00\sPM/),
  ).toBeVisible();
});

test("a revoked grant asks to reconnect", async ({ openApp }) => {
  const trainer = await seedTrainer();
  await connectCalendar(trainer);
  await updateGoogleAccount(trainer.email, { refreshTokens: [], accessTokens: [] });
  const page = await openApp(trainer, routes.googleCalendarSettings);

  await getButton(page, "Sync now").click();
  await getButton(page, "Reconnect").click();
  await allowAccess(page, trainer.email);

  await expect(getVisibleText(page, UP_TO_DATE_MESSAGE)).toBeVisible();
});

test("disconnecting asks first and then offers to connect again", async ({ openApp }) => {
  const trainer = await seedTrainer();
  await connectCalendar(trainer);
  const page = await openApp(trainer, routes.googleCalendarSettings);

  await getButton(page, "Disconnect").click();
  await page.getByRole("dialog").getByRole("button", { name: "Disconnect" }).click();

  await expect(getButton(page, "Connect Google Calendar")).toBeVisible();
});
