import type { Page } from "@playwright/test";
import { collections } from "@/domain/collections";
import { addDays, getWeekStart } from "@/domain/dates";
import { routes } from "@/domain/routes";
import { getDogDate, seedClientFamily, seedDog, seedFamily } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedAssignment, seedElement, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { seedMilestone } from "../../dev/seed/progress";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { expect, getButton, getField, getVisibleText, REFUSED_REQUEST_ERROR, test } from "./fixtures";

async function selectElements(page: Page, titles: string[]) {
  for (const title of titles) await page.getByRole("checkbox", { name: title }).click();
  await getButton(page, `Continue with ${titles.length}`).click();
}

async function assignFirstElement(page: Page) {
  await page.getByRole("checkbox").first().click();
  await getButton(page, "Continue with 1").click();
  await getButton(page, "Add to the plan").click();
}

async function seedAssignedClient(overrides = {}) {
  const family = await seedClientFamily({ ageDays: 6 });
  const element = await seedElement(family.trainer.id);
  await seedAssignment(family.dog, element, overrides);
  return { ...family, element };
}

test("a trainer searches, assigns two elements, and the family has them today", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedClientFamily();
  await seedElement(trainer.id);
  await seedElement(trainer.id, { type: "management", title: "Close the blinds" });
  const page = await openApp(trainer, routes.dogTraining(dog.id));

  await getButton(page, "Assign exercises").click();
  await page.getByRole("checkbox", { name: "Settle on mat" }).click();
  await getField(page, "Search your methodology").fill("BLINDS ");
  await expect(page.getByRole("checkbox")).toHaveCount(1);
  await page.getByRole("checkbox").click();
  await getButton(page, "Continue with 2").click();
  await getButton(page, "How often: more").click();
  await getButton(page, "Add to the plan").click();

  const ownerPage = await openApp(owner);
  await expect(getButton(ownerPage, "Log Settle on mat")).toHaveCount(2);
  await expect(getButton(ownerPage, "Log Close the blinds")).toHaveCount(1);
});

test("case 19: Mon, Wed, Fri picked in a Sunday-first week are those days in a Monday-first week", async ({
  openApp,
}) => {
  const { trainer, owner, dog } = await seedClientFamily();
  await Promise.all([seedElement(trainer.id), seedRoutineItem(dog)]);
  const page = await openApp(trainer, routes.assignElement(dog.id), { locale: "en-US" });
  await selectElements(page, ["Settle on mat"]);
  const dayOptions = page.getByRole("group", { name: "Days" });
  await expect(dayOptions.getByRole("checkbox").first()).toHaveAccessibleName("Sunday");

  for (const name of ["Sunday", "Tuesday", "Thursday", "Saturday"])
    await dayOptions.getByRole("checkbox", { name }).click();
  await getButton(page, "Add to the plan").click();
  await expect(getButton(page, /Mon, Wed, Fri.*Step 1 of 3/)).toBeVisible();

  const nextMonday = addDays(getWeekStart(getDogDate(dog), 1), 7);
  const ownerPage = await openApp(owner, routes.todayOn(nextMonday), { locale: "en-GB" });
  const expectedCounts = {
    Monday: 1,
    Tuesday: 0,
    Wednesday: 1,
    Thursday: 0,
    Friday: 1,
    Saturday: 0,
    Sunday: 0,
  };
  for (const [index, [weekday, expectedCount]] of Object.entries(expectedCounts).entries()) {
    await ownerPage.getByRole("radio").nth(index).click();
    await expect(ownerPage.getByRole("radio", { name: weekday })).toBeChecked();
    await expect(getVisibleText(ownerPage, `${expectedCount + 1} planned`)).toBeVisible();
    await expect(getVisibleText(ownerPage, "Settle on mat")).toHaveCount(expectedCount);
  }
});

test("a sixth exercise brings the short-plan note and is still assigned", async ({ openApp }) => {
  const { trainer, dog } = await seedClientFamily();
  for (const title of ["Sit", "Down", "Stay", "Come", "Heel"])
    await seedAssignment(dog, await seedElement(trainer.id, { title }));
  await seedElement(trainer.id);
  const page = await openApp(trainer, routes.assignElement(dog.id));

  await selectElements(page, ["Settle on mat"]);
  await expect(getVisibleText(page, "Families follow short plans better")).toBeVisible();
  await getButton(page, "Add to the plan").click();

  await expect(getButton(page, /^Settle on mat.*Step 1 of 3/)).toBeVisible();
});

test("the family reads the steps and note that were tailored to their dog", async ({ openApp }) => {
  const { trainer, owner, dog, element } = await seedAssignedClient();
  const page = await openApp(trainer, routes.dogTraining(dog.id));

  await getButton(page, /^Settle on mat/).click();
  await getButton(page, /^Tailor for Biscuit/).click();
  await getField(page, "Note (optional)").fill("Stop if he pants.");
  await getButton(page, "Current step: more").click();
  await getField(page, "Step 1").fill("Use the blue bath mat.");
  await getButton(page, "Save changes").click();
  await expect(getVisibleText(page, "Step 2 of 3 · Tailored")).toBeVisible();

  const ownerPage = await openApp(owner, routes.exercise(dog.id, element.id));
  await expect(getVisibleText(ownerPage, "Use the blue bath mat.")).toBeVisible();
  await expect(getVisibleText(ownerPage, "Stop if he pants.")).toBeVisible();
});

test("an edited element reaches a tailored dog only when the trainer replaces its steps", async ({
  openApp,
}) => {
  const { trainer, owner, dog, element } = await seedAssignedClient({
    steps: ["Use the blue mat."],
    hasCustomSteps: true,
  });
  await seedElement(trainer.id, { id: element.id, title: "Mat work", steps: ["Toss a treat on the mat."] });
  const ownerPage = await openApp(owner, routes.exercise(dog.id, element.id));
  const page = await openApp(trainer, routes.element(element.id));

  await getButton(page, "Update the dogs using this").click();
  await getButton(page, "Update 1 dog").click();
  await expect(getVisibleText(ownerPage, "Mat work")).toBeVisible();
  await expect(getVisibleText(ownerPage, "Use the blue mat.")).toBeVisible();

  await getButton(page, "Update the dogs using this").click();
  await page.getByRole("checkbox", { name: "Replace Biscuit's steps" }).click();
  await getButton(page, "Update 1 dog").click();
  await expect(getVisibleText(ownerPage, "Toss a treat on the mat.")).toBeVisible();
});

test("pausing, resuming and removing an exercise each change the family's day", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedAssignedClient();
  const logButton = getButton(await openApp(owner), "Log Settle on mat");
  const page = await openApp(trainer, routes.dogTraining(dog.id));
  await expect(logButton).toBeVisible();

  for (const [buttonNames, expectedCount] of [
    [["Pause"], 0],
    [["Resume"], 1],
    [["Remove from the plan", "Remove"], 0],
  ] as const) {
    await getButton(page, /^Settle on mat/).click();
    for (const name of buttonNames) await getButton(page, name).click();
    await expect(logButton).toHaveCount(expectedCount);
  }
});

test("a dog's plan is saved as a program and applied to another dog", async ({ openApp }) => {
  const { trainer, household, dog } = await seedAssignedClient({ frequencyPerDay: 3 });
  await seedMilestone(dog, "Calm greetings");
  const otherDog = await seedDog(household, { trainer, name: "Juno" });
  const page = await openApp(trainer, routes.dogTraining(dog.id));
  await getButton(page, "Save as a program").click();
  await getField(page, "Title").fill("Puppy foundations");
  await getButton(page, "Save program").click();
  await expect(getVisibleText(page, "Program saved.")).toBeVisible();

  await page.goto(routes.dogTraining(otherDog.id));
  await getButton(page, "Apply a program").click();
  await getButton(page, "Add to the plan").click();

  await expect(getButton(page, /^Settle on mat 3 times a day/)).toBeVisible();
  await expect(getButton(page, /^Calm greetings/)).toBeVisible();
});

test("a program is edited and then deleted", async ({ openApp }) => {
  const { trainer } = await seedAssignedClient();
  const milestones = [{ title: "Calm greetings", targets: [] }];
  await seedRecord(collections.programs(trainer.id), {
    id: "puppy",
    title: "Puppy",
    assignments: [],
    milestones,
    updatedAt: 0,
  });
  const page = await openApp(trainer, routes.programs);

  await getButton(page, "Puppy 1 milestone").click();
  await getButton(page, "Add an exercise").click();
  await getButton(page, /^Settle on mat/).click();
  await getButton(page, "Save program").click();
  await getButton(page, "Puppy 1 exercise and 1 milestone").click();
  await getButton(page, "Delete program").click();
  await getButton(page, "Delete").click();

  await expect(getVisibleText(page, "A program is a set of exercises")).toBeVisible();
});

test("self-training is free for one dog and leads to the paywall for a second", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const { owner, household, dog } = await seedFamily();
  const secondDog = await seedDog(household, { name: "Juno" });
  const page = await openApp(owner, routes.assignElement(dog.id));
  await getButton(page, "Add the starter library").click();
  await assignFirstElement(page);
  await expect(getVisibleText(page, "Trained by you")).toBeVisible();

  await page.goto(routes.assignElement(secondDog.id));
  await assignFirstElement(page);

  await expect(getVisibleText(page, "Training a second dog yourself needs Treatpouch Pro.")).toBeVisible();
});

test("after Pro lapses a trainer still reads a dog's adherence", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedAssignedClient({ frequencyPerDay: 2 });
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 0 ? { by: owner } : null));
  await setPlanTier(trainer.id, "free");

  const page = await openApp(trainer, routes.dogTraining(dog.id));

  await expect(getVisibleText(page, "86%")).toBeVisible();
  await expect(getVisibleText(page, "12 of 14, 2 still to do today")).toBeVisible();
});

test("after Pro lapses a change leads to the paywall, and goes on after the purchase", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const { trainer, dog } = await seedClientFamily();
  await setPlanTier(trainer.id, "free");
  const page = await openApp(trainer, routes.dogTraining(dog.id));

  await getButton(page, "Add a milestone").click();
  await getField(page, "Goal").fill("Calm at the vet");
  await getButton(page, "Save milestone").click();
  await getButton(page, "Get Pro").click();

  await expect(getButton(page, /^Calm at the vet/)).toBeVisible();
});
