import { collections, SCHEDULE_ID } from "@/domain/collections";
import { getEpochMs } from "@/domain/dates";
import { EMPTY_SCHEDULE } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { getDogDate, seedClientFamily, seedDog, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { PILL_FIELDS } from "../../dev/seed/logs";
import { seedAssignment, seedElement, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { seedTrainer, seedUser } from "../../dev/seed/users";
import { PUSH_OPT_IN_KEY } from "../../dev/standIns/push/testOptIn";
import { commitWrites, getRecord, updateRecord } from "../../functions/src/core/database";
import { updateDogAccess } from "../../functions/src/dogs/dogRecords";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "../e2e/fixtures";
import { getRadio, getReminderBanner, getTaskRow, openTaskRow, startClockAt } from "../e2e/todayPage";
import { inspectScreen, inspectSheet, LONG_DOG_NAME, LONG_PERSON_NAME, LONG_TITLE } from "./inspectScreen";

const SAFETY = {
  triggers: "Scooters, and dogs within ten meters.",
  equipment: "Front-clip harness and the long line.",
  vetName: "Elm Street Vets",
  vetPhone: "555 010 4567",
};

async function seedFullDay() {
  const { owner, helper, trainer, dog } = await seedClientFamily({ ageDays: 2, safety: SAFETY });
  await seedRoutineItem(dog);
  await seedRoutineItem(dog, { ...PILL_FIELDS, note: "With food." });
  await seedRoutineItem(dog, { kind: "walk", title: "Morning walk", times: ["09:30"], durationMin: 30 });
  await seedRoutineItem(dog, { title: "Dinner", times: ["19:00"] });
  await seedAssignment(dog, await seedElement(trainer.id), { currentStepIndex: 1, note: "Keep it short." });
  await seedHistory(dog, (task, daysAgo) =>
    daysAgo > 0 || (task.scheduledTime ?? "24:00") < "12:00"
      ? { by: task.kind === "walk" ? helper : owner }
      : null,
  );
  await commitWrites((writer) =>
    updateRecord(writer, collections.summaries, dog.id, { nextMilestoneTitle: "Calm greetings" }),
  );
  return owner;
}

async function seedDayWithWarnings(dog, owner) {
  await seedRoutineItem(dog, PILL_FIELDS);
  await seedRoutineItem(dog, {
    ...PILL_FIELDS,
    id: "flea",
    title: "Flea tablet",
    recurrence: { type: "monthly" },
  });
  await seedRoutineItem(dog, { kind: "management", title: LONG_TITLE, times: ["14:00"] });
  await seedRoutineItem(dog, { id: "brush", kind: "custom", title: "Brush teeth", times: [null] });
  await seedRecord(collections.schedules(dog.id), {
    ...EMPTY_SCHEDULE,
    id: SCHEDULE_ID,
    placementsByDate: { [getDogDate(dog)]: { brush_slot1: { time: null, isHandPlaced: false } } },
  });
  const [log] = await seedHistory(dog, (task, daysAgo) =>
    daysAgo === 0 && task.sourceId === "pill" ? { by: owner } : null,
  );
  await seedRecord(collections.logs(dog.id), {
    ...log,
    id: "second",
    authorId: "priya",
    authorName: "Priya",
    note: "In cheese.",
  });
}

test("a full day", async ({ openApp }) => {
  const page = await openApp(await seedFullDay());
  await expect(getVisibleText(page, "Next milestone")).toBeVisible();
  await inspectScreen(page, "today-full");
  await inspectSheet(page, "Safety card", "today-safety");
  await inspectSheet(page, "Fluoxetine: done. Change", "today-dose-guard");

  await getButton(page, "Add").click();
  await inspectScreen(page, "today-add");
  await getButton(page, "Reaction").click();
  await getField(page, "What happened?").fill("Barked at a scooter across the street.");
  await inspectScreen(page, "today-quick-entry");
  await getButton(page, "Save").click();
  await page.getByTestId("quick-entry-row").scrollIntoViewIfNeeded();
  await inspectScreen(page, "today-quick-entries");

  await getButton(page, "Next week").click();
  await inspectScreen(page, "today-future");
  await getButton(page, "Back to today").click();

  await openTaskRow(page, "Settle on mat");
  await expect(getButton(page, "Practice")).toBeVisible();
  await inspectScreen(page, "today-exercise");
  for (const name of ["Practice", "Got it", "Not yet", "Got it"]) await getButton(page, name).click();
  await inspectScreen(page, "today-practice");
  await inspectSheet(page, "Back", "today-discard-changes");
  await getButton(page, "Finish and log").click();
  await getRadio(page, "OK").click();
  await inspectScreen(page, "today-log-sheet");
  await getButton(page, "Save").click();
  await page.getByTestId("log-row").scrollIntoViewIfNeeded();
  await inspectScreen(page, "today-exercise-logged");
  await getButton(page, "Practice").click();
  await inspectSheet(page, "Finish and log", "today-extra-practice");
});

test("a walker's dogs, a past day and a refused log", async ({ openApp }) => {
  const walker = await seedUser({ displayName: "Priya Nair" });
  const page = await openApp(walker);
  await expect(getButton(page, "Add your dog")).toBeVisible();
  await inspectScreen(page, "today-no-dog");

  const household = await seedHousehold({
    name: LONG_PERSON_NAME,
    owner: await seedUser(),
    helpers: [walker],
  });
  const dog = await seedDog(household, { ageDays: 7 });
  await seedRoutineItem(dog);
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 0 ? { by: walker } : null));
  await seedRoutineItem(await seedDog(household, { name: LONG_DOG_NAME }));
  await getButton(page, "Previous week").click();
  await expect(getTaskRow(page, "Breakfast")).toContainText("Done by Priya");
  await inspectScreen(page, "today-past");
  await getButton(page, "Back to today").click();
  await expect(getVisibleText(page, "0 of 1 done today")).toBeVisible();
  await inspectScreen(page, "today-two-dogs");
  await inspectSheet(page, "Biscuit, switch dog", "today-dog-switcher");

  await setOnline(page, false);
  await getButton(page, "Log Breakfast").click();
  await commitWrites((writer) => updateDogAccess(writer, dog.id, { memberIds: [dog.ownerId] }));
  await setOnline(page, true);
  await expect(getButton(page, `${LONG_DOG_NAME}, switch dog`)).toBeVisible();
  await expect(getButton(page, "Review")).toBeVisible();
  await inspectScreen(page, "today-refused-banner");
  await inspectSheet(page, "Review", "today-refused-writes");
});

test("an empty day, warnings and long names", async ({ openApp }) => {
  const owner = await seedTrainer({ displayName: LONG_PERSON_NAME, reminderKinds: ["management"] });
  const dog = await seedDog(await seedHousehold({ owner }), { name: LONG_DOG_NAME, ageDays: 2 });
  const page = await openApp(
    owner,
    routes.today,
    startClockAt(getEpochMs(getDogDate(dog), "14:05", dog.timezone)),
  );
  await expect(getVisibleText(page, "Add a meal or walk to start your day")).toBeVisible();
  await inspectScreen(page, "today-empty");
  await inspectSheet(page, "Safety card", "today-safety-empty");

  await seedDayWithWarnings(dog, owner);
  await expect(getTaskRow(page, "Fluoxetine")).toContainText("each logged this dose");
  await expect(getTaskRow(page, "Brush teeth")).toContainText("No free time");
  await expect(getReminderBanner(page)).toBeVisible();
  await inspectScreen(page, "today-reminder");
  await getButton(page, "Dismiss reminder").click();
  await setOnline(page, false);
  await getTaskRow(page, "No free time").scrollIntoViewIfNeeded();
  await inspectScreen(page, "today-warnings");
  await openTaskRow(page, "Fluoxetine");
  await expect(getButton(page, "Edit my log")).toBeVisible();
  await inspectScreen(page, "today-task");

  await setOnline(page, true);
  await getButton(page, "Back").click();
  await openTaskRow(page, "Flea tablet");
  await expect(getButton(page, "Mark given")).toBeVisible();
  await inspectScreen(page, "today-task-overdue");
  await page.evaluate((key) => localStorage.setItem(key, "true"), PUSH_OPT_IN_KEY);
  await page.goto(routes.notificationSettings);
  await expect(page.getByRole("switch", { name: "Meals" })).toBeVisible();
  await inspectScreen(page, "today-notification-settings");
  await page.getByRole("switch", { name: "Session recaps", checked: true }).click();
  await expect
    .poll(() => getRecord(collections.profiles, owner.id))
    .toMatchObject({ mutedNoticeKinds: ["recap"] });
  await inspectScreen(page, "today-alert-settings");
});

test("a late dose while offline, on a 12-hour clock", async ({ openApp }) => {
  const { owner, dog } = await seedClientFamily({ ageDays: 3 });
  await seedRoutineItem(dog, {
    ...PILL_FIELDS,
    recurrence: { type: "monthly" },
    startDate: getDogDate(dog, -3),
  });
  await seedHistory(dog, () => null);
  const page = await openApp(owner, routes.today, { locale: "en-US" });
  await expect(getTaskRow(page, "Fluoxetine")).toContainText("Overdue");
  await setOnline(page, false);
  await expect(getTaskRow(page, "Fluoxetine")).toContainText("Check if anyone gave this");
  await inspectScreen(page, "today-late-dose");

  await openTaskRow(page, "Fluoxetine");
  await getButton(page, "Add details").click();
  await getField(page, "Note").fill("Hidden in cheese.");
  await getButton(page, "Save").click();
  await getButton(page, "Edit my log").click();
  await getButton(page, "Change time").click();
  await getField(page, "What time?").fill("8:05");
  await inspectScreen(page, "today-edit-log");

  await getButton(page, "Save").click();
  await getButton(page, "Edit in the plan").click();
  await getField(page, "First day").fill(getDogDate(dog));
  await getButton(page, "Save").click();
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await inspectScreen(page, "today-late-dose-refusal");
});
