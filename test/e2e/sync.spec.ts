import type { Page } from "@playwright/test";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { getFunctionsUrl, PORTS } from "../../dev/ports";
import { seedFamily } from "../../dev/seed/dogs";
import { seedRoutineItem } from "../../dev/seed/plans";
import { seedUser } from "../../dev/seed/users";
import { commitWrites, deleteRecord } from "../../functions/src/core/database";
import { updateDogAccess } from "../../functions/src/dogs/dogRecords";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "./fixtures";

async function seedFamilyWithBreakfast() {
  const family = await seedFamily();
  await seedRoutineItem(family.dog);
  return family;
}

test("check 5: a log made offline appears on the other device after reconnecting", async ({ openApp }) => {
  const { owner, helper } = await seedFamilyWithBreakfast();
  const ownerPage = await openApp(owner);
  const helperPage = await openApp(helper);
  await expect(getButton(helperPage, "Log Breakfast")).toBeVisible();

  await setOnline(helperPage, false);
  await getButton(helperPage, "Log Breakfast").click();
  await expect(getVisibleText(helperPage, "You're offline. 1 change will sync later.")).toBeVisible();
  await expect(getButton(ownerPage, "Log Breakfast")).toBeVisible();
  await expect(getVisibleText(ownerPage, "Done by Priya")).toHaveCount(0);
  await setOnline(helperPage, true);

  await expect(getVisibleText(ownerPage, "Done by Priya")).toBeVisible();
});

test("a log made offline survives closing the app", async ({ openApp }) => {
  const { owner, helper } = await seedFamilyWithBreakfast();
  const helperPage = await openApp(helper);
  await expect(getButton(helperPage, "Log Breakfast")).toBeVisible();
  await setOnline(helperPage, false);
  await getButton(helperPage, "Log Breakfast").click();

  await helperPage.reload();
  await expect(getVisibleText(helperPage, "Done by Priya")).toBeVisible();
  await expect(getVisibleText(helperPage, "1 change will sync later")).toBeVisible();
  await setOnline(helperPage, true);

  await expect(getVisibleText(await openApp(owner), "Done by Priya")).toBeVisible();
});

const FUNCTIONS_URL_PATTERN = `${getFunctionsUrl(PORTS.test)}/**`;
const REFUSED_CONNECTION_ERROR = /net::ERR_CONNECTION_REFUSED/;

function blockFunctions(page: Page) {
  return page.route(FUNCTIONS_URL_PATTERN, (route) => route.abort("connectionrefused"));
}

test("with the functions down, a log still reaches the other device", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_CONNECTION_ERROR);
  const { owner, helper, dog } = await seedFamilyWithBreakfast();
  // Every trigger returns early for a dog without a summary, which stops them for this test alone.
  await commitWrites((writer) => deleteRecord(writer, collections.summaries, dog.id));
  const ownerPage = await openApp(owner, routes.today, { preparePage: blockFunctions });
  const helperPage = await openApp(helper, routes.today, { preparePage: blockFunctions });

  await getButton(helperPage, "Log Breakfast").click();

  await expect(getVisibleText(ownerPage, "Done by Priya")).toBeVisible();
});

test("with the functions down, a form reports it, keeps its values and succeeds later", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_CONNECTION_ERROR);
  const page = await openApp(await seedUser(), routes.newDog, { preparePage: blockFunctions });
  await getField(page, "Name").fill("Biscuit");
  await getButton(page, "Add dog").click();
  await expect(getVisibleText(page, "We couldn't reach Treatpouch")).toBeVisible();

  await page.unroute(FUNCTIONS_URL_PATTERN);
  await getButton(page, "Add dog").click();

  await expect(page.getByRole("heading", { name: "Biscuit" })).toBeVisible();
});

test("a refused listener shows the sync banner and recovers by itself", async ({ openApp }) => {
  const { dog } = await seedFamily();
  const newcomer = await seedUser();
  const page = await openApp(newcomer, routes.dogProfile(dog.id));
  await expect(getVisibleText(page, "Can't sync")).toBeVisible();

  // As the trainer, the user gets the dog only through the listener that failed.
  await commitWrites((writer) => updateDogAccess(writer, dog.id, { trainerId: newcomer.id }));

  await expect(page.getByRole("heading", { name: "Biscuit" })).toBeVisible();
  await expect(getVisibleText(page, "Can't sync")).toHaveCount(0);
});
