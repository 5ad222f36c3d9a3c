import { collections, SCHEDULE_ID } from "@/domain/collections";
import { EMPTY_SCHEDULE } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { getDogDate, seedClientFamily, seedDog, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedInvite } from "../../dev/seed/invites";
import { seedAssignment, seedElement, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { seedUser } from "../../dev/seed/users";
import { expect, getButton, getField, getVisibleText, test } from "./fixtures";
import { getRadio, getTaskRow, openTaskRow } from "./todayPage";

test("check 4: a helper joins by invite and logs a walk, which the owner sees within 10 seconds", async ({
  openApp,
}) => {
  const owner = await seedUser();
  const household = await seedHousehold({ owner });
  await seedRoutineItem(await seedDog(household), { kind: "walk", title: "Morning walk" });
  const invite = await seedInvite(household);
  const ownerPage = await openApp(owner);
  await expect(getButton(ownerPage, "Log Morning walk")).toBeVisible();
  const helperPage = await openApp(
    await seedUser({ displayName: "Priya Nair" }),
    routes.invite(invite.token),
  );

  await getButton(helperPage, "Accept invite").click();
  await getButton(helperPage, "Log Morning walk").click();

  await expect(getTaskRow(ownerPage, "Morning walk")).toContainText("Done by Priya", { timeout: 10_000 });
});

test("Undo takes back a one-tap log", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog);
  const page = await openApp(owner);
  await getButton(page, "Log Breakfast").click();
  await expect(getTaskRow(page, "Breakfast")).toContainText("07:30 · Done by Sam");

  await getButton(page, "Undo").click();

  await expect(getButton(page, "Log Breakfast")).toBeVisible();
});

test("a late log repairs the streak", async ({ openApp }) => {
  const { owner, dog } = await seedFamily({ ageDays: 3 });
  await seedRoutineItem(dog);
  await seedHistory(dog, (_, daysAgo) => (daysAgo === 1 ? null : { by: owner }));
  const page = await openApp(owner, routes.todayOn(getDogDate(dog, -1)));
  await expect(page.getByTestId("day-summary")).toContainText("1-day streak");

  await getButton(page, "Log Breakfast").click();

  await expect(page.getByTestId("day-summary")).toContainText("4-day streak");
});

test("next week is read-only, with a way back to today", async ({ openApp }) => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog);
  const page = await openApp(owner);

  await getButton(page, "Next week").click();
  await expect(page.getByTestId("day-summary")).toContainText("1 planned");
  await expect(getButton(page, "Log Breakfast")).toHaveCount(0);

  await getButton(page, "Back to today").click();
  await expect(getButton(page, "Log Breakfast")).toBeVisible();
});

test("task detail lists every log and offers Undo only for one's own", async ({ openApp }) => {
  const { owner, helper, dog } = await seedClientFamily();
  await seedRoutineItem(dog);
  await seedHistory(dog, () => ({ by: owner }));
  const page = await openApp(helper);
  await openTaskRow(page, "Breakfast");

  await getButton(page, "Add a log").click();
  await getRadio(page, "Partial").click();
  await getButton(page, "Add a duration").click();
  await getField(page, "Note").fill("Left half of it.");
  await page.getByRole("switch", { name: "Flag for Dana" }).click();
  await getButton(page, "Change time").click();
  await getField(page, "What time?").fill("7.45 am");
  await getButton(page, "Save").click();

  await expect(page.getByTestId("log-row")).toHaveText([
    /Partly done by Priya at 07:45.*10\smin · Entered at.*Left half of it.*Flagged for the trainer.*Undo$/,
    /Done by Sam at 07:30$/,
  ]);
});

test("a helper's quick entry shows on the owner's day", async ({ openApp }) => {
  const { owner, helper } = await seedFamily();
  const page = await openApp(helper);

  await getButton(page, "Add").click();
  await getButton(page, "Reaction").click();
  await getField(page, "What happened?").fill("Barked at a scooter.");
  await getButton(page, "Save").click();

  const ownerPage = await openApp(owner);
  await expect(ownerPage.getByTestId("quick-entry-row")).toHaveText(
    /Reaction.*Added by Priya.*Barked at a scooter/,
  );
});

test("the safety card is one tap from Today for a helper", async ({ openApp }) => {
  const safety = {
    triggers: "Scooters",
    equipment: "Harness",
    vetName: "Elm Vets",
    vetPhone: "555 010 4567",
  };
  const { helper } = await seedFamily({ safety });
  const page = await openApp(helper);

  await getButton(page, "Safety card").click();

  await expect(page.getByRole("dialog")).toHaveText(
    /Scooters.*Harness.*Elm Vets\s555 010 4567.*Call the vet$/s,
  );
});

test("a rest day keeps care and drops exercises", async ({ openApp }) => {
  const { owner, trainer, dog } = await seedClientFamily();
  await seedRoutineItem(dog);
  await seedAssignment(dog, await seedElement(trainer.id));
  await seedRecord(collections.schedules(dog.id), {
    ...EMPTY_SCHEDULE,
    id: SCHEDULE_ID,
    restDates: [getDogDate(dog)],
  });

  const page = await openApp(owner);

  await expect(getVisibleText(page, "Rest day")).toBeVisible();
  await expect(page.getByTestId("task-row")).toHaveText([/Breakfast/]);
});

test("Practice ends in a filled-in log", async ({ openApp }) => {
  const { owner, trainer, dog } = await seedClientFamily();
  await seedAssignment(dog, await seedElement(trainer.id), { currentStepIndex: 1 });
  const page = await openApp(owner);
  await openTaskRow(page, "Settle on mat");
  await expect(page.getByTestId("exercise-step")).toHaveText([
    /Put the mat/,
    /Biscuit is on this step/,
    /Count to three/,
  ]);

  for (const name of [
    "Practice",
    "Got it",
    "Got it",
    "Not yet",
    "Got it",
    "Got it",
    "Finish and log",
    "Save",
  ]) {
    await getButton(page, name).click();
  }

  await expect(page.getByTestId("log-row")).toBeVisible();
  await expect(page.getByTestId("log-row")).toHaveText(/Easy · 1\smin · Step 2.*Got it in 4 of 5 tries/);
});

test("the trainer reads an exercise without log controls", async ({ openApp }) => {
  const { trainer, dog } = await seedClientFamily();
  const assignment = await seedAssignment(dog, await seedElement(trainer.id));

  const page = await openApp(trainer, routes.exercise(dog.id, assignment.id));

  await expect(getVisibleText(page, assignment.successCriteria)).toBeVisible();
  await expect(getButton(page, /^(Log it|Practice)$/)).toHaveCount(0);
});
