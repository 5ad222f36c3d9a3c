import type { Page } from "@playwright/test";
import { routes } from "@/domain/routes";
import { seedClientFamily, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedInvite } from "../../dev/seed/invites";
import { seedRoutineItem } from "../../dev/seed/plans";
import { seedUser } from "../../dev/seed/users";
import { copyLink } from "./copyLink";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "./fixtures";

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("an owner invites a helper, who joins and appears in the household", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog);
  const ownerPage = await openApp(owner, routes.household);
  await getButton(ownerPage, "Invite a helper").click();
  await getField(ownerPage, "Their name (optional)").fill("Our walker");
  await getButton(ownerPage, "Create invite link").click();
  const inviteUrl = await copyLink(ownerPage);
  await getButton(ownerPage, "Back").click();
  await expect(getButton(ownerPage, /^Our walker/)).toBeVisible();

  const walkerPage = await openApp(await seedUser({ displayName: "Wes Park" }), inviteUrl);
  await getButton(walkerPage, "Accept invite").click();

  await expect(getButton(walkerPage, "Log Breakfast")).toBeVisible();
  await expect(getButton(ownerPage, "Remove Wes Park")).toBeVisible();
  await expect(getButton(ownerPage, /^Our walker/)).toHaveCount(0);
});

test("an owner without a dog cancels a pending invite", async ({ openApp }) => {
  const owner = await seedUser();
  await seedInvite(await seedHousehold({ owner }), { label: "Our walker" });
  const page = await openApp(owner, routes.household);
  await getButton(page, /^Our walker/).click();

  await getButton(page, "Cancel this invite").click();
  await getButton(page, "Cancel invite").click();

  await expect(getButton(page, "Invite a helper")).toBeVisible();
  await expect(getVisibleText(page, "Our walker")).toHaveCount(0);
});

test("an owner changes the household's time zone", async ({ openApp }) => {
  const { owner } = await seedFamily();
  const page = await openApp(owner, routes.household);

  await getButton(page, /^Time zone/).click();
  await getField(page, "Search by city or country").fill("japan");
  await page.getByRole("radio", { name: "Tokyo" }).click();

  await expect(getButton(page, "Time zone: Tokyo")).toBeVisible();
});

test("a helper leaves a household", async ({ openApp }) => {
  const { helper } = await seedClientFamily();
  const page = await openApp(helper, routes.household);

  await getButton(page, "Leave this household").click();
  await getButton(page, "Leave").click();

  await expect(getButton(page, "Add your dog")).toBeVisible();
  await expect(getVisibleText(page, "Can't sync")).toHaveCount(0);
});

test("a member removed while offline loses the dog and its cached copy, and sees their log as not saved", async ({
  openApp,
}) => {
  const { owner, helper, dog } = await seedFamily({ notes: "Key under the mat" });
  await seedRoutineItem(dog);
  await seedRoutineItem(dog, { kind: "medication", title: "Fluoxetine", times: ["20:00"] });
  const helperPage = await openApp(helper);
  await expect(getButton(helperPage, "Log Breakfast")).toBeVisible();
  await expect.poll(() => readDeviceStorage(helperPage)).toContain("Fluoxetine");
  await setOnline(helperPage, false);
  await getButton(helperPage, "Log Breakfast").click();

  const ownerPage = await openApp(owner, routes.household);
  await getButton(ownerPage, "Remove Priya Nair").click();
  await getButton(ownerPage, "Remove").click();
  await expect(getVisibleText(ownerPage, "Priya Nair")).toHaveCount(0);
  await setOnline(helperPage, true);

  await expect(getButton(helperPage, "Add your dog")).toBeVisible();
  await expect.poll(() => readDeviceStorage(helperPage)).not.toMatch(/Fluoxetine|Key under the mat/);
  await getButton(helperPage, "Review").click();
  await expect(helperPage.getByRole("dialog", { name: "Not saved" })).toContainText("Breakfast");
});

test("the calendar link serves the plan until it is rotated", async ({ openApp }) => {
  const { helper, dog } = await seedFamily();
  await seedRoutineItem(dog);
  const page = await openApp(helper, routes.household);
  await getButton(page, /^Calendar link/).click();
  await expect(getVisibleText(page, "Calendar apps refresh slowly")).toBeVisible();
  await page.getByRole("switch", { name: "Show the plan in my calendar" }).click();
  const oldUrl = await copyLink(page);
  expect(await (await fetch(oldUrl)).text()).toContain("Biscuit: Breakfast");

  await getButton(page, /^Rotate link/).click();
  await getButton(page, "Make a new link").click();
  await expect(getVisibleText(page, oldUrl)).toHaveCount(0);

  expect((await fetch(oldUrl)).status).toBe(404);
  expect((await fetch(await copyLink(page))).status).toBe(200);
});
