import { getDogDate, seedFamily } from "../../dev/seed/dogs";
import { seedAssignment, seedRoutineItem } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { expect, getButton, getField, getVisibleText, test } from "./fixtures";

test("case 6: replacing the time of a given dose adds no second dose today", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog, { kind: "medication", title: "Fluoxetine", dose: "20 mg", times: ["08:00"] });
  const page = await openApp(owner);
  await getButton(page, "Log Fluoxetine").click();

  await page.getByRole("tab", { name: "Plan" }).click();
  await getButton(page, /Fluoxetine/).click();
  await getButton(page, "Add another time").click();
  await getField(page, "Time 2").fill("9 am");
  await getButton(page, "Remove time 1").click();
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "20 mg · 09:00 · Every day")).toBeVisible();
  await page.getByRole("tab", { name: "Today" }).click();

  await expect(page.getByTestId("task-row")).toHaveText([/08:00 · Given by Sam/]);
});

test("a one-off task appears on its date", async ({ openApp }) => {
  const { owner, helper, dog } = await seedFamily();
  const tomorrow = getDogDate(dog, 1);
  const page = await openApp(owner, `/dogs/${dog.id}/routine/new?kind=custom&date=${tomorrow}`);

  await getField(page, "Name").fill("Vet visit");
  await getField(page, "Time").fill("2.30 pm");
  await getButton(page, "Save").click();

  const helperPage = await openApp(helper, `/today?date=${tomorrow}`);
  await expect(helperPage.getByTestId("task-row")).toHaveText([/Vet visit.*14:30/]);
});

test("an edited item is deleted without a question about the edit", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog);
  const page = await openApp(owner, "/plan");

  await getButton(page, /Breakfast/).click();
  await getField(page, "Name").fill("Brunch");
  await getButton(page, "Delete Breakfast").click();
  await getButton(page, "Delete").click();

  await expect(getVisibleText(page, "No meals, walks or reminders yet.")).toBeVisible();
});

test("a rest day drops the exercises and keeps the meals", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog);
  await seedAssignment(dog, buildElement());
  const page = await openApp(owner, "/plan");

  await getButton(page, "Add rest days").click();
  await getButton(page, "Save").click();
  await page.getByRole("tab", { name: "Today" }).click();

  await expect(page.getByTestId("task-row")).toHaveText([/Breakfast/]);
});
