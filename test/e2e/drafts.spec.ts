import type { Page } from "@playwright/test";
import { routes } from "@/domain/routes";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedElement } from "../../dev/seed/plans";
import { seedAssistantConsent, seedDraft, seedSession, seedVisit } from "../../dev/seed/sessions";
import { FAULT_MARKERS } from "../../dev/standIns/assistant/faults";
import { SAMPLE_TRANSCRIPT } from "../../dev/standIns/assistant/sessionAssistant";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "./fixtures";
import { resumeAppAt, startClockAt } from "./todayPage";

const WITH_MICROPHONE = { permissions: ["microphone"] };

function countStoredRecordings(page: Page) {
  return page.evaluate(async () => (await (await caches.open("treatpouch-recordings")).keys()).length);
}

async function startRecording(page: Page) {
  await getButton(page, "Record a voice note").click();
  await expect(page.getByRole("timer")).toHaveText(/^0:(0[2-9]|[1-5]\d)$/);
}

test("check 6: the family gets the recap and levels only after Confirm", async ({ openApp }) => {
  const { trainer, owner, dog } = await seedVisit();
  const page = await openApp(trainer);
  await getButton(page, "Write it up").click();
  await getField(page, "Notes").fill("Lovely focus. Sit is at level 2. Settle on mat twice a day.");
  await getButton(page, "Draft with assistant").click();
  await getButton(page, "Allow the assistant").click();
  await expect(page.getByTestId("draft-change")).toHaveText([
    /0 · Not started → 2 · On cue at home/,
    /Once a day → Twice a day/,
  ]);

  const recapsPage = await openApp(owner, routes.recaps(dog.id));
  const progressPage = await openApp(owner, routes.progress);
  await expect(getVisibleText(recapsPage, "No recaps yet.")).toBeVisible();
  await expect(progressPage.getByRole("heading", { name: "Skills" })).toBeVisible();
  await expect(progressPage.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await expect(getVisibleText(progressPage, "2 · On cue at home")).toHaveCount(0);

  await getButton(page, "Confirm and send").click();

  await expect(getVisibleText(recapsPage, "Lovely focus.")).toBeVisible();
  await expect(getVisibleText(progressPage, "2 · On cue at home")).toBeVisible();
  await progressPage.getByRole("tab", { name: "Today" }).click();
  await expect(getButton(progressPage, /^Log Settle on mat/)).toHaveCount(2);
});

test("a voice note survives a reload, is transcribed and is erased on Confirm", async ({ openApp }) => {
  const { trainer, session } = await seedVisit();
  await seedAssistantConsent(trainer);
  const page = await openApp(trainer, routes.sessionNotes(session.id), WITH_MICROPHONE);
  await startRecording(page);
  await getButton(page, "Stop recording").click();
  await getButton(page, "Play the voice note").click();
  await expect(getButton(page, "Stop playing")).toBeVisible();

  await page.reload();
  await getButton(page, "Draft with assistant").click();
  await expect(page.getByText(SAMPLE_TRANSCRIPT, { exact: true })).toBeVisible();
  expect(await countStoredRecordings(page)).toBe(1);
  await getButton(page, "Confirm and send").click();

  await expect.poll(() => countStoredRecordings(page)).toBe(0);
});

test("leaving the screen while recording keeps the recording", async ({ openApp }) => {
  const { trainer, session } = await seedVisit();
  const page = await openApp(trainer, routes.session(session.id), WITH_MICROPHONE);
  await getButton(page, "Add session notes").click();
  await startRecording(page);

  await getButton(page, "Back").click();
  await getButton(page, "Add session notes").click();

  await expect(getButton(page, "Play the voice note")).toBeVisible();
});

test("a denied microphone leaves text notes", async ({ openApp }) => {
  const { trainer, session } = await seedVisit();
  const page = await openApp(trainer, routes.sessionNotes(session.id));

  await getButton(page, "Record a voice note").click();

  await expect(getVisibleText(page, "The microphone is off for Treatpouch.")).toBeVisible();
  await expect(getField(page, "Notes")).toBeEditable();
});

test("notes for an unbooked session survive an offline restart and can be drafted later", async ({
  openApp,
}) => {
  const { trainer, dog } = await seedClientFamily();
  await seedAssistantConsent(trainer);
  const page = await openApp(trainer, routes.briefing(dog.id));
  await getButton(page, "Add session notes").click();
  await expect(getField(page, "Notes")).toBeVisible();
  await setOnline(page, false);
  await getField(page, "Notes").fill("Met in the park.");
  await getButton(page, "Draft with assistant").click();
  await expect(getVisibleText(page, "You're offline. Connect and try again.")).toBeVisible();
  await getButton(page, "Back").click();

  await page.reload();
  await getButton(page, "Add session notes").click();
  await expect(getField(page, "Notes")).toHaveValue("Met in the park.");
  await setOnline(page, true);
  await expect(getVisibleText(page, "You're offline.")).toHaveCount(0);
  await getButton(page, "Draft with assistant").click();

  await expect(getField(page, "Recap")).toHaveValue(/Met in the park\./);
});

test("after a failed draft the notes are kept and the session can be written up by hand", async ({
  openApp,
}) => {
  const { trainer, session } = await seedVisit();
  await seedAssistantConsent(trainer);
  await seedElement(trainer.id, { title: "Hand target" });
  const page = await openApp(trainer, routes.sessionNotes(session.id));
  await getField(page, "Notes").fill(FAULT_MARKERS.failing);
  await getButton(page, "Draft with assistant").click();
  await expect(getButton(page, "Try the assistant again")).toBeVisible();
  await expect(getField(page, "Notes")).toHaveValue(FAULT_MARKERS.failing);

  await getButton(page, "Write by hand").click();
  await getButton(page, "Assess a skill").click();
  await getButton(page, "Sit").click();
  await getButton(page, "Level: more").click();
  await getButton(page, "Save to draft").click();
  await getButton(page, "Add to the plan").click();
  await getButton(page, /^Hand target/).click();
  await getButton(page, "Save to draft").click();
  await getField(page, "Recap").fill("A good start.");
  await getButton(page, "Confirm and send").click();

  await expect(getVisibleText(page, "1 skill level · 1 plan change")).toBeVisible();
});

test("edits to a draft survive leaving the screen", async ({ openApp }) => {
  const { trainer, dog, session, skill, activity } = await seedVisit();
  await seedDraft(dog, session, {
    assessments: [{ skillId: skill.id, level: 2, comment: "" }],
    assignmentChanges: [{ elementId: activity.id, changes: { frequencyPerDay: 2 } }],
  });
  const page = await openApp(trainer);
  await getButton(page, "1 Draft to confirm").click();

  await getButton(page, "Drop Sit").click();
  await getButton(page, "Edit Settle on mat").click();
  await getButton(page, "How often: more").click();
  await getButton(page, "Save to draft").click();
  await getField(page, "Recap").fill("In my own words.");
  await getButton(page, "Back").click();
  await getButton(page, "1 Draft to confirm").click();

  await expect(page.getByTestId("draft-change")).toHaveText([/Once a day → 3 times a day/]);
  await expect(getField(page, "Recap")).toHaveValue("In my own words.");
});

test("discarding a draft returns to the notes", async ({ openApp }) => {
  const { trainer, session } = await seedVisit();
  const page = await openApp(trainer, routes.sessionNotes(session.id));
  await getField(page, "Notes").fill("Worked on the mat.");
  await getButton(page, "Write by hand").click();

  await getButton(page, "Discard the draft").click();
  await getButton(page, "Discard").click();

  await expect(getField(page, "Notes")).toHaveValue("Worked on the mat.");
});

test("offline since yesterday, Home lists today's booked session", async ({ openApp }) => {
  const { trainer, dog } = await seedClientFamily();
  const session = await seedSession(dog, 1, "09:00");
  const page = await openApp(trainer, routes.trainerHome, startClockAt(Date.now()));
  await expect(getVisibleText(page, "No sessions")).toBeVisible();

  await setOnline(page, false);
  await resumeAppAt(page, session.start);

  await expect(page.getByTestId("todays-sessions")).toContainText("09:00–10:00");
});
