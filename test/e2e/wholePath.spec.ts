import type { Page } from "@playwright/test";
import { signUpAs } from "./authSteps";
import { copyLink } from "./copyLink";
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  REFUSED_REQUEST_ERROR,
  setOnline,
  test,
} from "./fixtures";
import { getRadio, getTaskRow, openTaskRow } from "./todayPage";

function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}

async function writeActivity(page: Page) {
  await openTab(page, "Methodology");
  await getButton(page, "New activity").click();
  await getField(page, "Title").fill("Hand touch");
  await getField(page, "Step 1").fill("Hold out your palm.");
  await getButton(page, "Add a step").click();
  await getField(page, "Step 2").fill("Mark the touch.");
  await getField(page, "Success criteria").fill("Touches in 4 of 5 tries.");
  await getButton(page, "Save").click();
  await expect(page.getByTestId("exercise-step")).toHaveCount(2);
  await getButton(page, "Back").click();
}

async function addClientThroughPaywall(page: Page) {
  await openTab(page, "Clients");
  await getButton(page, "Add a client").click();
  await getField(page, "Family name").fill("Rivera");
  await getField(page, "Dog's name").fill("Biscuit");
  await getButton(page, "Add client").click();
  await getButton(page, "Get Pro").click();
}

async function assignActivity(page: Page) {
  await getButton(page, "Assign a plan to Biscuit").click();
  await page.getByRole("checkbox", { name: "Hand touch" }).click();
  await getButton(page, "Continue with 1").click();
  await getButton(page, "Duration: more").click();
  await getButton(page, "Add to the plan").click();
}

async function addRoutineItem(page: Page, kindLabel: string, valuesByLabel: Record<string, string>) {
  await getButton(page, "Add").click();
  await getButton(page, kindLabel).click();
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
  await getButton(page, "Save").click();
  await expect(getTaskRow(page, valuesByLabel.Name)).toBeVisible();
}

test("a new trainer's plan becomes a family's shared day, and its adherence comes back", async ({
  openApp,
  expectedConsoleErrors,
}) => {
  test.slow();
  expectedConsoleErrors.push(REFUSED_REQUEST_ERROR);
  const trainerPage = await openApp(null);
  await getButton(trainerPage, "I'm a dog trainer").click();
  await signUpAs(trainerPage, "Dana Whitfield");
  await writeActivity(trainerPage);
  await addClientThroughPaywall(trainerPage);
  await assignActivity(trainerPage);
  await getButton(trainerPage, "Invite the family").click();

  const ownerPage = await openApp(null, await copyLink(trainerPage));
  await getButton(ownerPage, "Create account").click();
  await signUpAs(ownerPage, "Sam Rivera");
  await expect(getTaskRow(ownerPage, "Hand touch")).toContainText("10 min");
  await addRoutineItem(ownerPage, "Meal", { Name: "Breakfast", Time: "7:30" });
  await addRoutineItem(ownerPage, "Walk", { Name: "Evening walk", Time: "6 pm" });
  await addRoutineItem(ownerPage, "Medication", { Name: "Fluoxetine", Dose: "20 mg", Time: "8" });
  await openTaskRow(ownerPage, "Hand touch");
  await expect(ownerPage.getByTestId("exercise-step")).toHaveText([/Hold out your palm/, /Mark the touch/]);
  await expect(getVisibleText(ownerPage, "Touches in 4 of 5 tries.")).toBeVisible();
  await getButton(ownerPage, "Log it").click();
  await getRadio(ownerPage, "Partial").click();
  await getButton(ownerPage, "Duration: less").click();
  await getField(ownerPage, "Note").fill("The doorbell rang.");
  await getButton(ownerPage, "Save").click();
  await expect(ownerPage.getByTestId("log-row")).toHaveText(/5\smin.*The doorbell rang/);
  await getButton(ownerPage, "Back").click();
  await openTab(ownerPage, "Household");
  await getButton(ownerPage, "Invite a helper").click();
  await getButton(ownerPage, "Create invite link").click();

  const helperPage = await openApp(null, await copyLink(ownerPage));
  await getButton(helperPage, "Create account").click();
  await signUpAs(helperPage, "Priya Nair");
  await getButton(helperPage, "Log Breakfast").click();
  await setOnline(helperPage, false);
  await getButton(helperPage, "Log Fluoxetine").click();
  await setOnline(helperPage, true);

  await getButton(ownerPage, "Back").click();
  await openTab(ownerPage, "Today");
  await expect(ownerPage.getByTestId("task-row")).toHaveText([
    /Breakfast.*Done by Priya/,
    /Fluoxetine 20 mg.*Given by Priya/,
    /Evening walk.*18:00/,
    /Hand touch.*by Sam/,
  ]);
  await getButton(trainerPage, "Back").click();
  await getButton(trainerPage, "Back").click();
  await openTab(trainerPage, "Home");
  await expect(getButton(trainerPage, /Biscuit.*1 of 1.*100%/)).toBeVisible();
});
