import { routes } from "@/domain/routes";
import { getDogDate, seedFamily } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { PILL_FIELDS } from "../../dev/seed/logs";
import { seedRoutineItem } from "../../dev/seed/plans";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "./fixtures";
import { getTaskRow } from "./todayPage";

const DOUBLE_DOSE_WARNING = "Sam and Priya each logged this dose.";

test("logging a dose that someone gave first shows who and when", async ({ openApp }) => {
  const { owner, helper, dog } = await seedFamily();
  await seedRoutineItem(dog, PILL_FIELDS);
  await seedHistory(dog, () => ({ by: owner }));
  const page = await openApp(helper);

  await getButton(page, "Fluoxetine: done. Change").click();

  await expect(page.getByRole("dialog")).toContainText("This dose is already logged. Given by Sam at 08:00.");
});

test("case 8: a dose that an offline helper logs again warns both people and notifies the owner", async ({
  openApp,
}) => {
  const { owner, helper, dog } = await seedFamily();
  await seedRoutineItem(dog, PILL_FIELDS);
  const ownerPage = await openApp(owner);
  const helperPage = await openApp(helper);
  await expect(getButton(helperPage, "Log Fluoxetine")).toBeVisible();
  await setOnline(helperPage, false);
  await expect(getTaskRow(helperPage, "Fluoxetine")).toContainText("Last in sync at");

  await getButton(ownerPage, "Log Fluoxetine").click();
  await getButton(helperPage, "Log Fluoxetine").click();
  await setOnline(helperPage, true);

  await expect(getTaskRow(helperPage, "Fluoxetine")).toContainText(DOUBLE_DOSE_WARNING);
  await expect(getTaskRow(ownerPage, "Given by Priya")).toContainText(DOUBLE_DOSE_WARNING);
  await ownerPage.goto(routes.notices);
  await expect(ownerPage.getByTestId("notice")).toHaveText([/Check Biscuit's Fluoxetine 20 mg/]);
});

test("a missed monthly dose is overdue until it is logged, unless it predates the medication's entry", async ({
  openApp,
}) => {
  const { owner, dog } = await seedFamily({ ageDays: 3 });
  const monthlyFields = { ...PILL_FIELDS, recurrence: { type: "monthly" }, startDate: getDogDate(dog, -3) };
  await seedRoutineItem(dog, { ...monthlyFields, id: "flea", title: "Flea tablet" });
  await seedHistory(dog, () => null);
  await seedRoutineItem(dog, { ...monthlyFields, id: "wormer", title: "Wormer" });
  const page = await openApp(owner);
  await expect(getTaskRow(page, "Flea tablet")).toContainText("Overdue");
  await expect(page.getByTestId("day-summary")).toContainText("Nothing new today");

  await getButton(page, "Log Flea tablet").click();

  await expect(page.getByTestId("task-row")).toHaveText([/Flea tablet.*Given by Sam/]);
  await expect(getVisibleText(page, "Overdue")).toHaveCount(0);
});

test("a medication cannot be restarted on the day that its late dose was given", async ({ openApp }) => {
  const { owner, dog } = await seedFamily({ ageDays: 3 });
  const pill = await seedRoutineItem(dog, {
    ...PILL_FIELDS,
    recurrence: { type: "monthly" },
    startDate: getDogDate(dog, -3),
  });
  await seedHistory(dog, () => null);
  const page = await openApp(owner);
  await getVisibleText(page, pill.title).click();
  await getButton(page, "Mark given").click();
  await getButton(page, "Edit in the plan").click();

  await getField(page, "First day").fill(getDogDate(dog));
  await getButton(page, "Save").click();

  await expect(page.getByRole("alert")).toContainText("A late dose was given today");
});
