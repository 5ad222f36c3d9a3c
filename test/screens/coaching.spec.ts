import type { Locator, Page } from "@playwright/test";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { seedClientFamily, seedDog, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedMessages } from "../../dev/seed/messages";
import { seedAssignment, seedElement } from "../../dev/seed/plans";
import { seedSkillLevel } from "../../dev/seed/progress";
import { seedDraft, seedQuickEntry, seedSession, seedVisit } from "../../dev/seed/sessions";
import { seedTrainer } from "../../dev/seed/users";
import { updateQuickEntryFlag } from "../../functions/src/sessions/updateFlags";
import { findRecord } from "../../functions/src/core/database";
import { expect, getButton, getField, getVisibleText, test } from "../e2e/fixtures";
import { inspectScreen, inspectSheet, LONG_DOG_NAME, LONG_PERSON_NAME, LONG_TITLE } from "./inspectScreen";

async function inspectAt(page: Page, landmark: Locator, name: string) {
  await expect(landmark).toBeVisible();
  await landmark.scrollIntoViewIfNeeded();
  await inspectScreen(page, `coaching-${name}`);
}

async function seedPractice() {
  const { trainer, owner, helper, dog, skill, activity } = await seedVisit({ ageDays: 7 });
  await updateQuickEntryFlag(dog.id, await seedQuickEntry(dog, owner), Date.now());
  await seedQuickEntry(dog, helper, { kind: "appetite", note: "Left half of breakfast.", isFlagged: false });
  await seedSkillLevel(dog, skill, { level: 3 });
  await seedMessages(dog, activity.id, [{ by: owner, text: "He chews the mat. Should we stop?" }]);
  const longActivity = await seedElement(trainer.id, { title: LONG_TITLE });
  await seedAssignment(dog, longActivity, { daysOfWeek: [1, 2, 3, 5, 6] });
  await seedHistory(dog, (task, daysAgo) => {
    if (task.sourceId === activity.id) return daysAgo === 0 ? null : { by: owner, outcome: "easy" };
    return daysAgo < 4
      ? { by: helper, outcome: "tooHard" }
      : { by: owner, status: "partial", note: "Two tries only." };
  });
  const quiet = await seedClientFamily({ name: "Juno", trainer, ageDays: 9 });
  await seedAssignment(quiet.dog, activity);
  await seedHistory(quiet.dog, (_, daysAgo) => (daysAgo > 4 ? { by: quiet.owner } : null));
  const paperDog = await seedDog(await seedHousehold({ name: LONG_PERSON_NAME, trainer }), {
    name: LONG_DOG_NAME,
    trainer,
  });
  await seedSession(dog, -7, "14:00");
  await seedSession(dog, 0, "15:00");
  await seedSession(paperDog, 0, "17:30");
  await seedSession(quiet.dog, 1, "10:00");
  await seedDraft(quiet.dog, await seedSession(quiet.dog, -1, "10:00"));
  await seedDraft(paperDog, await seedSession(paperDog, -2, "10:00"), { state: "failed" });
  return { trainer, paperDog };
}

test("a new trainer's screens", async ({ openApp }) => {
  const page = await openApp(await seedTrainer({ displayName: LONG_PERSON_NAME }));
  await inspectAt(page, getVisibleText(page, "No clients yet."), "home-empty");
  await page.getByRole("tab", { name: "Sessions" }).click();
  await inspectAt(page, getVisibleText(page, "No sessions this week."), "sessions-empty");
  await getButton(page, "Book a session").click();
  await inspectAt(page, getVisibleText(page, "Add a client first"), "book-empty");
  await page.goto("/drafts");
  await inspectAt(page, getVisibleText(page, "Nothing to confirm."), "drafts-empty");
  await page.goto(routes.session("missing"));
  await inspectAt(page, getVisibleText(page, "We couldn't find this session."), "session-missing");
});

test("Home, the briefing and sessions", async ({ openApp }) => {
  const { trainer, paperDog } = await seedPractice();
  const page = await openApp(trainer);
  await inspectAt(page, getVisibleText(page, "1 flagged note · 1 open question").first(), "home");
  await inspectAt(page, getVisibleText(page, "On paper"), "home-clients");
  await getButton(page, "2 Drafts to confirm").click();
  await inspectAt(page, getVisibleText(page, "Ready to review"), "drafts");
  await getButton(page, "Back").click();
  await getButton(page, "Read the briefing").click();
  await inspectAt(page, getButton(page, "Mark as seen"), "briefing");
  await inspectAt(page, getVisibleText(page, "Easy the last 3 times"), "briefing-grid");
  await inspectAt(page, page.getByRole("heading", { name: "Skills" }), "briefing-skills");
  await page.goto(routes.briefing(paperDog.id));
  await inspectAt(page, getVisibleText(page, "This family is on paper."), "briefing-on-paper");

  await page.goto(routes.sessions);
  await inspectAt(page, getButton(page, /15:00–16:00/), "sessions");
  await getButton(page, /17:30–18:30/).click();
  await inspectAt(page, getButton(page, /^Briefing/), "session");
  await getButton(page, "Move session").click();
  await inspectAt(page, getButton(page, "Save new time"), "session-move");
  await getButton(page, "Close").click();
  await getButton(page, "Cancel session").click();
  await inspectAt(page, getButton(page, "Keep it"), "session-cancel");
  await page.goto(routes.bookSession());
  await getButton(page, "Choose a dog").click();
  await inspectAt(page, getButton(page, /^Juno/), "book-dog");
  await getButton(page, new RegExp(LONG_DOG_NAME)).click();
  await getField(page, "Start time").fill("15:30");
  await inspectAt(page, getVisibleText(page, "This overlaps Biscuit's session"), "book");
});

test("notes, the draft and recaps", async ({ openApp }) => {
  const { trainer, owner, dog, session, skill, activity } = await seedVisit();
  const longActivity = await seedElement(trainer.id, { title: LONG_TITLE });
  await seedAssignment(dog, await seedElement(trainer.id, { title: "Hand target" }));
  const ownerPage = await openApp(owner, routes.recaps(dog.id));
  await inspectAt(ownerPage, getVisibleText(ownerPage, "No recaps yet."), "recaps-empty");

  const page = await openApp(trainer, routes.sessionNotes(session.id), { permissions: ["microphone"] });
  await inspectAt(page, getButton(page, "Record a voice note"), "notes");
  await getButton(page, "Record a voice note").click();
  await inspectAt(page, page.getByRole("timer").filter({ hasNotText: "0:00" }), "notes-recording");
  await getButton(page, "Stop recording").click();
  await inspectSheet(page, "Delete the voice note", "coaching-delete-voice-note");
  await getField(page, "Notes").fill("Sit is at level 2. Settle on mat twice a day.");
  await expect.poll(() => findRecord(collections.sessionNotes(trainer.id), session.id)).not.toBeNull();
  await seedDraft(dog, session, { state: "generating" });
  // Seeding bypasses the callable, after which the app rechecks a missing draft.
  await page.reload();
  await inspectAt(page, getVisibleText(page, "Drafting from your notes"), "notes-generating");
  await seedDraft(dog, session, { state: "failed" });
  await inspectAt(page, getButton(page, "Try the assistant again"), "notes-failed");

  await seedDraft(dog, session, {
    assessments: [{ skillId: skill.id, level: 2, comment: "Quick and cheerful in the kitchen." }],
    assignmentChanges: [
      { elementId: activity.id, changes: { frequencyPerDay: 2, currentStepIndex: 1 } },
      { elementId: longActivity.id, changes: {} },
    ],
    recap: "Biscuit had lovely focus today.\n\nThis week, keep the mat sessions short and end on a win.",
  });
  await inspectAt(page, getButton(page, "Edit Sit"), "review");
  await inspectAt(page, getField(page, "Recap"), "review-recap");
  await getButton(page, "Edit Sit").click();
  await inspectAt(page, getButton(page, "Save to draft"), "review-level");
  await getButton(page, "Close").click();
  await getButton(page, "Edit Settle on mat").click();
  await inspectAt(page, getButton(page, "Save to draft"), "review-change");
  await getButton(page, "Close").click();
  await getButton(page, "Discard the draft").click();
  await inspectAt(page, getButton(page, "Discard"), "review-discard");
  await getButton(page, "Close").click();
  await getButton(page, "Confirm and send").click();
  await inspectAt(page, getButton(page, "Book the next session"), "confirmed");
  await seedSession(dog, 7, "09:00");
  await inspectAt(ownerPage, getVisibleText(ownerPage, "Next session with Dana"), "recaps");
});

test("the briefing with unfinished notes", async ({ openApp }) => {
  const { trainer, dog } = await seedClientFamily();
  const page = await openApp(trainer, routes.briefing(dog.id));
  await getButton(page, "Add session notes").click();
  await getField(page, "Notes").fill("Met in the park.");
  await getButton(page, "Back").click();
  await inspectAt(page, getVisibleText(page, "Unfinished notes"), "briefing-unfinished-notes");
});
