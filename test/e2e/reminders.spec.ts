import { getEpochMs } from "@/domain/dates";
import { routes } from "@/domain/routes";
import { getDogDate, seedDog, seedHousehold } from "../../dev/seed/dogs";
import { PILL_FIELDS } from "../../dev/seed/logs";
import { seedRoutineItem } from "../../dev/seed/plans";
import { seedUser } from "../../dev/seed/users";
import { expect, getButton, test } from "./fixtures";
import { getReminderBanner, resumeAppAt, startClockAt } from "./todayPage";

async function openAppAtLateDose(openApp, path: string) {
  const owner = await seedUser({ reminderKinds: ["medication"] });
  const dog = await seedDog(await seedHousehold({ owner }));
  await seedRoutineItem(dog, { ...PILL_FIELDS, times: ["23:30"] });
  const page = await openApp(owner, path, startClockAt(getEpochMs(getDogDate(dog), "23:30", dog.timezone)));
  await expect(getReminderBanner(page)).toContainText("Check Biscuit's 23:30 dose");
  return { page, dog };
}

test("case 4: acting on a 23:30 reminder at 00:10 logs that dose and leaves the new day's pending", async ({
  openApp,
}) => {
  const { page, dog } = await openAppAtLateDose(openApp, routes.today);
  await resumeAppAt(page, getEpochMs(getDogDate(dog, 1), "00:10", dog.timezone));

  await getReminderBanner(page).getByRole("button").first().click();
  await getButton(page, "Mark given").click();

  await expect(page).toHaveURL(new RegExp(`/tasks/${getDogDate(dog)}_`));
  await expect(page.getByTestId("log-row")).toHaveText(/Given by Sam on .* at 00:1\d/);
  await getButton(page, "Back").click();
  await expect(getButton(page, "Log Fluoxetine")).toBeVisible();
  await expect(getReminderBanner(page)).toHaveCount(0);
});

test("turning a reminder kind off removes its in-app reminder", async ({ openApp }) => {
  const { page } = await openAppAtLateDose(openApp, routes.notificationSettings);

  await page.getByRole("switch", { name: "Medication" }).click();

  await expect(getReminderBanner(page)).toHaveCount(0);
});
