import type { Page } from "@playwright/test";
import { addDays, getEpochMs } from "@/domain/dates";
import { routes } from "@/domain/routes";
import { getDogDate, seedDog, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { PILL_FIELDS } from "../../dev/seed/logs";
import { seedRoutineItem } from "../../dev/seed/plans";
import { seedUser } from "../../dev/seed/users";
import { expect, getButton, getVisibleText, setOnline, test } from "./fixtures";
import { getTaskRow, resumeAppAt, startClockAt } from "./todayPage";

function expectTodayToBe(page: Page, date: string) {
  return expect(page.getByRole("radio", { checked: true })).toHaveAccessibleName(
    new RegExp(` ${Number(date.slice(8))} \\w+, today$`),
  );
}

test("case 2: at 21:30 in Los Angeles, an owner in New York sees the dog's date and streak", async ({
  openApp,
}) => {
  const owner = await seedUser({ timezone: "America/Los_Angeles" });
  const dog = await seedDog(await seedHousehold({ owner }), { ageDays: 3 });
  const date = getDogDate(dog);
  await seedRoutineItem(dog);
  await seedHistory(dog, (task) => (task.date < date ? { by: owner } : null));

  const page = await openApp(owner, routes.today, {
    timezoneId: "America/New_York",
    ...startClockAt(getEpochMs(date, "21:30", dog.timezone)),
  });

  await expectTodayToBe(page, date);
  await expect(page.getByTestId("day-summary")).toHaveText(/0 of 1 done.*3-day streak/);
});

test("case 3: an app that leaves at 23:50 and returns offline at 07:00 shows the new day, all pending", async ({
  openApp,
}) => {
  const { owner, dog } = await seedFamily();
  const date = getDogDate(dog);
  await seedRoutineItem(dog);
  await seedRoutineItem(dog, PILL_FIELDS);
  await seedHistory(dog, () => ({ by: owner }));
  const page = await openApp(owner, routes.today, startClockAt(getEpochMs(date, "23:50", dog.timezone)));
  await expect(getTaskRow(page, "Fluoxetine")).toContainText("Given by Sam");

  await setOnline(page, false);
  await resumeAppAt(page, getEpochMs(addDays(date, 1), "07:00", dog.timezone));

  await expectTodayToBe(page, addDays(date, 1));
  await expect(getButton(page, "Log Breakfast")).toBeVisible();
  await expect(getButton(page, "Log Fluoxetine")).toBeVisible();
});

test("a monthly dose that came due while the app was offline stays on Today", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  const date = getDogDate(dog);
  await seedRoutineItem(dog);
  await seedRoutineItem(dog, {
    ...PILL_FIELDS,
    recurrence: { type: "monthly" },
    startDate: addDays(date, 1),
  });
  await seedHistory(dog, () => ({ by: owner }));
  const page = await openApp(owner, routes.today, startClockAt(getEpochMs(date, "23:50", dog.timezone)));
  await expect(getVisibleText(page, "1-day streak")).toBeVisible();

  await setOnline(page, false);
  await resumeAppAt(page, getEpochMs(addDays(date, 2), "07:00", dog.timezone));

  await expect(getTaskRow(page, "Fluoxetine")).toContainText("Check if anyone gave this");
});

test("offline, a past day that was never loaded shows the plan", async ({ openApp }) => {
  const { owner, dog } = await seedFamily({ ageDays: 7 });
  await seedRoutineItem(dog);
  const page = await openApp(owner);
  await expect(getButton(page, "Log Breakfast")).toBeVisible();
  await setOnline(page, false);

  await getButton(page, "Previous week").click();

  await expect(getVisibleText(page, "Other people's logs for this day will appear")).toBeVisible();
  await expect(getButton(page, "Log Breakfast")).toBeVisible();
});
