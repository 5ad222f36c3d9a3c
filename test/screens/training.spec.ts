import type { Page } from "@playwright/test";
import { collections, SCHEDULE_ID } from "@/domain/collections";
import { EMPTY_SCHEDULE } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { getDogDate, seedClientFamily, seedFamily } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedAssignment, seedElement, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { seedMilestone, seedSkillLevel } from "../../dev/seed/progress";
import { expect, getButton, getField, getVisibleText, test } from "../e2e/fixtures";
import { inspectScreen, inspectSheet, LONG_DOG_NAME, LONG_TITLE } from "./inspectScreen";

/** Scrolls `text` into view once it appears, then inspects the screen. */
async function inspectAtText(page: Page, text: string | RegExp, name: string) {
  await getVisibleText(page, text).last().scrollIntoViewIfNeeded();
  await inspectScreen(page, `training-${name}`);
}

function closeSheet(page: Page) {
  return getButton(page, "Close").last().click();
}

async function seedTrainedDog() {
  const family = await seedClientFamily({ name: LONG_DOG_NAME, breed: "Border collie", ageDays: 11 });
  const { trainer, dog } = family;
  const sit = await seedElement(trainer.id, { type: "skill", title: "Sit" });
  const walking = await seedElement(trainer.id, {
    type: "skill",
    title: "Walking past other dogs on a loose leash",
  });
  await seedElement(trainer.id, { type: "skill", title: "Check in" });
  await seedSkillLevel(dog, sit, { level: 1, ageDays: 9 });
  await seedSkillLevel(dog, sit, { level: 2, ageDays: 2, comment: "Steady in the kitchen and the hall." });
  await seedMilestone(dog, "Sits for dinner", [[sit, 2]]);
  await seedMilestone(dog, "Calm greetings", [
    [sit, 2],
    [walking, 3],
  ]);
  await seedMilestone(dog, "A whole coffee at the cafe on the corner without barking");
  return { ...family, sit };
}

test("a client dog's training page and its sheets", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedTrainedDog();
  const element = await seedElement(trainer.id, { title: LONG_TITLE });
  await seedAssignment(dog, element, {
    daysOfWeek: [1, 3, 5],
    hasCustomSteps: true,
    endDate: getDogDate(dog, 20),
  });
  await seedAssignment(dog, await seedElement(trainer.id, { title: "Look at that" }), { active: false });
  await seedElement(trainer.id, { title: "Hand target" });
  await seedElement(trainer.id, { type: "management", title: "Close the front blinds", steps: [] });
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 2 ? { by: owner } : null));
  const page = await openApp(trainer, routes.dogTraining(dog.id));
  await inspectAtText(page, "Practice, last 7 days", "page");

  await getButton(page, /^Settle on the mat/).click();
  await inspectAtText(page, "Steps and questions", "assignment-actions");
  await inspectSheet(page, "Remove from the plan", "training-remove-assignment");
  await getButton(page, /^Tailor for/).click();
  await inspectAtText(page, "How often", "tailor");
  await inspectAtText(page, /^Last day/, "tailor-end");
  await getButton(page, "Back").click();

  await getButton(page, /^Sit, level 2/).click();
  await inspectAtText(page, "Comment", "skill-level");
  await inspectSheet(page, "Remove this skill", "training-remove-skill");
  await closeSheet(page);
  await inspectAtText(page, /^Milestones$/, "page-milestones");
  await getButton(page, /^Calm greetings/).click();
  await inspectAtText(page, "Move up", "milestone-actions");
  await inspectSheet(page, "Delete milestone", "training-delete-milestone");
  await getButton(page, "Edit").click();
  await inspectAtText(page, "Edit milestone", "milestone-form");
  await getButton(page, "Add a skill to reach").click();
  await inspectAtText(page, "Check in", "element-picker");

  await page.goto(routes.assignElement(dog.id));
  await page.getByRole("checkbox", { name: "Hand target" }).click();
  await page.getByRole("checkbox", { name: "Close the front blinds" }).click();
  await inspectAtText(page, "Continue with 2", "assign");
  await getButton(page, "Continue with 2").click();
  await inspectAtText(page, "How often", "assign-schedule");
  await getButton(page, "Add to the plan").click();

  await expect(getButton(page, /^Hand target.*Step 1/)).toBeVisible();
  await getButton(page, "Save as a program").click();
  await getField(page, "Title").fill("Foundations for dogs who find visitors exciting");
  await inspectAtText(page, /^Exercises$/, "program-form");
  await getButton(page, "Save program").click();
  await getButton(page, "Your programs").click();
  await inspectAtText(page, "3 exercises and 3 milestones", "programs");
  await getButton(page, /^Foundations for dogs/).click();
  await inspectSheet(page, "Delete program", "training-delete-program");
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await getButton(page, "Apply a program").click();
  await inspectAtText(page, "3 exercises and 3 milestones", "apply-program");

  await seedElement(trainer.id, { ...element, body: "Start in a quiet room." });
  await page.goto(routes.element(element.id));
  await getButton(page, "Update the dogs using this").click();
  await inspectAtText(page, "The latest text goes to", "update-dogs");
});

test("a client on paper", async ({ openApp }) => {
  const { trainer, dog } = await seedInvitedClient();
  await seedAssignment(dog, await seedElement(trainer.id));
  await seedRoutineItem(dog);
  const page = await openApp(trainer, routes.dogTraining(dog.id));
  await inspectAtText(page, "On paper", "on-paper");
  await inspectAtText(page, /^Skills$/, "on-paper-routine");
  await getButton(page, "Print plan").click();
  await inspectAtText(page, "Their invite as a QR code", "print");
});

test("a self-trainer's empty screens", async ({ openApp }) => {
  const { owner } = await seedFamily();
  const page = await openApp(owner, routes.progress);
  await inspectAtText(page, "A fresh start", "progress-empty");
  await getButton(page, "Add skills and milestones").click();
  await inspectAtText(page, "Nothing yet", "page-empty");
  await getButton(page, "Assign exercises").click();
  await inspectAtText(page, "Write an activity", "assign-empty");
  await getButton(page, "Back").click();
  await getButton(page, "Your programs").click();
  await inspectAtText(page, "A program is a set", "programs-empty");
});

test("the Progress tab", async ({ openApp }) => {
  const { owner, dog, sit } = await seedTrainedDog();
  await seedRoutineItem(dog, { times: ["07:30", "18:00"] });
  await seedRecord(collections.schedules(dog.id), {
    ...EMPTY_SCHEDULE,
    id: SCHEDULE_ID,
    restDates: [getDogDate(dog, -5)],
  });
  await seedHistory(dog, (task, daysAgo) =>
    task.slotId === "slot2" && [0, 9, 10].includes(daysAgo) ? null : { by: owner },
  );
  const page = await openApp(owner, routes.progress);
  await inspectAtText(page, "8-day streak", "progress");
  await inspectAtText(page, "30 days", "progress-badges");
  await getButton(page, "7-day streak badge, earned").click();
  await inspectAtText(page, /^Earned \d/, "progress-badge");
  await closeSheet(page);
  await getButton(page, /^Sit, level 2/).click();
  await inspectAtText(page, "History", "progress-skill");
  await closeSheet(page);
  await seedSkillLevel(dog, sit, { level: 3 });
  await inspectAtText(page, "New badge", "progress-celebration");
});
