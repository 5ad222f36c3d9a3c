import { seedFamily } from "../../dev/seed/dogs";
import { seedRoutineItem } from "../../dev/seed/plans";
import { expect, getButton, getVisibleText, setOnline, test } from "./fixtures";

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
