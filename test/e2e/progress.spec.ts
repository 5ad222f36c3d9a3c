import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { seedClientFamily, seedFamily } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedRoutineItem } from "../../dev/seed/plans";
import { seedMilestone } from "../../dev/seed/progress";
import { findRecord } from "../../functions/src/core/database";
import { expect, getButton, getField, getVisibleText, test } from "./fixtures";

test("check 10: seven days at 100% earn the 7-day streak badge", async ({ openApp }) => {
  const { owner, dog } = await seedFamily({ ageDays: 6 });
  await seedRoutineItem(dog);
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 0 ? { by: owner } : null));
  const page = await openApp(owner, routes.progress);
  await expect(getButton(page, "7-day streak badge, still to come")).toBeVisible();

  await page.getByRole("tab", { name: "Today" }).click();
  await getButton(page, "Log Breakfast").click();

  await expect(page.getByRole("status").filter({ hasText: "New badge" })).toContainText("7-day streak");
  await page.getByRole("tab", { name: "Progress" }).click();
  await expect(getButton(page, "7-day streak badge, earned")).toBeVisible();
  await expect(page.getByRole("img", { name: "7 days with at least 80% done" })).toBeVisible();
  expect(await findRecord(collections.badges(dog.id), "streak7")).not.toBeNull();
});

test("a level that the trainer sets meets a milestone on the family's Progress", async ({ openApp }) => {
  const { trainer, helper, dog } = await seedClientFamily();
  const page = await openApp(trainer, routes.dogTraining(dog.id));
  await getButton(page, "Add a milestone").click();
  await getField(page, "Goal").fill("Polite hellos");
  await getButton(page, "Add a skill to reach").click();
  await getField(page, "Search").fill("Sit");
  await getButton(page, "Add “Sit” as a new skill").click();
  await getButton(page, "Sit: less").click();
  await getButton(page, "Save milestone").click();

  await getButton(page, /^Sit, level 0/).click();
  await getButton(page, "Level: more").click();
  await getButton(page, "Level: more").click();
  await getField(page, "Comment").fill("Steady in the kitchen.");
  await getButton(page, "Save level").click();

  const helperPage = await openApp(helper, routes.progress);
  await expect(getVisibleText(helperPage, /^Reached /)).toBeVisible();
  await getButton(helperPage, "Sit, level 2 of 5, On cue at home").click();
  await expect(getVisibleText(helperPage, "Steady in the kitchen.")).toBeVisible();
});

test("moving and marking milestones changes the next one on Today", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedClientFamily();
  await seedMilestone(dog, "Calm greetings");
  await seedMilestone(dog, "Cafe visit");
  const ownerPage = await openApp(owner);
  const page = await openApp(trainer, routes.dogTraining(dog.id));

  await getButton(page, "Cafe visit").click();
  await getButton(page, "Move up").click();
  await expect(getVisibleText(ownerPage, "Next milestone: Cafe visit")).toBeVisible();

  await getButton(page, "Mark as reached").click();
  await expect(getVisibleText(ownerPage, "Next milestone: Calm greetings")).toBeVisible();
});
