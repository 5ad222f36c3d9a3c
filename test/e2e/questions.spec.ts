import type { Page } from "@playwright/test";
import { MINUTE_MS } from "@/domain/dates";
import { routes } from "@/domain/routes";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedMessages } from "../../dev/seed/messages";
import { seedAssignment, seedElement } from "../../dev/seed/plans";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "./fixtures";

const FAMILY_PROMPT = "Ask Dana a question";
const TRAINER_PROMPT = "Write to the family";
const QUESTION = "He chews the mat. Should we stop?";
const REPLY = "Feed faster, and end after a minute.";

async function seedExercise() {
  const family = await seedClientFamily();
  const { id: threadId } = await seedAssignment(family.dog, await seedElement(family.trainer.id));
  return { ...family, threadId, exercisePath: routes.exercise(family.dog.id, threadId) };
}

async function sendMessage(page: Page, prompt: string, text: string) {
  await getField(page, prompt).fill(text);
  await getButton(page, "Send").click();
}

function getMessages(page: Page) {
  return page.getByTestId("message").filter({ visible: true });
}

test("a question reaches the trainer's inbox, and the reply comes back live", async ({ openApp }) => {
  const { owner, trainer, exercisePath } = await seedExercise();
  const ownerPage = await openApp(owner, exercisePath);
  const trainerPage = await openApp(trainer, routes.questions);

  await sendMessage(ownerPage, FAMILY_PROMPT, QUESTION);
  await expect(getVisibleText(trainerPage, "Waiting for you")).toBeVisible();
  await trainerPage
    .getByTestId("inbox-thread")
    .filter({ hasText: QUESTION })
    .filter({ hasText: "New" })
    .click();
  await sendMessage(trainerPage, TRAINER_PROMPT, REPLY);

  await expect(getMessages(ownerPage)).toContainText([QUESTION, REPLY]);
  await getButton(trainerPage, "Back").click();
  await expect(getVisibleText(trainerPage, "Every question has an answer.")).toBeVisible();
});

test("a message written offline waits, survives a restart and is sent on reconnecting", async ({
  openApp,
}) => {
  const { owner, trainer, exercisePath } = await seedExercise();
  const ownerPage = await openApp(owner, exercisePath);
  await expect(getField(ownerPage, FAMILY_PROMPT)).toBeVisible();
  await setOnline(ownerPage, false);

  await sendMessage(ownerPage, FAMILY_PROMPT, QUESTION);
  await expect(getField(ownerPage, FAMILY_PROMPT)).toBeEmpty();
  await ownerPage.reload();
  await expect(getMessages(ownerPage)).toContainText(["Waiting to send"]);
  await setOnline(ownerPage, true);

  await expect(getMessages(await openApp(trainer, exercisePath))).toContainText([QUESTION]);
  await expect(getVisibleText(ownerPage, "Waiting to send")).toHaveCount(0);
});

test("a reply stays unread for the helper after the owner has read it", async ({ openApp }) => {
  const { owner, helper, trainer, dog, threadId } = await seedExercise();
  await seedMessages(dog, threadId, [{ by: trainer, text: REPLY }]);
  const ownerPage = await openApp(owner, routes.plan);

  await getVisibleText(ownerPage, "New message").click();
  await expect(getMessages(ownerPage)).toContainText(["New"]);
  await getButton(ownerPage, "Back").click();

  await expect(getButton(ownerPage, /Settle on mat/)).not.toContainText("New message");
  await expect(getVisibleText(await openApp(helper, routes.plan), "New message")).toBeVisible();
});

test("a reply sorts after a question from a clock that runs ahead", async ({ openApp }) => {
  const { owner, trainer, exercisePath } = await seedExercise();
  const ownerPage = await openApp(owner, exercisePath, {
    preparePage: (page) => page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS),
  });
  const trainerPage = await openApp(trainer, exercisePath);
  await sendMessage(ownerPage, FAMILY_PROMPT, QUESTION);
  await expect(getMessages(trainerPage)).toHaveCount(1);

  await sendMessage(trainerPage, TRAINER_PROMPT, REPLY);

  await expect(getMessages(ownerPage)).toContainText([QUESTION, REPLY]);
});

test("a trainer without Pro meets the paywall, and the typed reply is sent after the purchase", async ({
  openApp,
}) => {
  const { owner, trainer, exercisePath } = await seedExercise();
  await setPlanTier(trainer.id, "free");
  const trainerPage = await openApp(trainer, exercisePath);

  await sendMessage(trainerPage, TRAINER_PROMPT, REPLY);
  await expect(getVisibleText(trainerPage, "Replying to clients needs Treatpouch Pro.")).toBeVisible();
  await getButton(trainerPage, "Get Pro").click();

  await expect(getMessages(await openApp(owner, exercisePath))).toContainText([REPLY]);
});

test("a long thread opens at its newest message", async ({ openApp }) => {
  const { owner, trainer, dog, threadId } = await seedExercise();
  await seedMessages(dog, threadId, [
    { by: owner, text: `${QUESTION}\n`.repeat(40) },
    { by: trainer, text: REPLY },
  ]);

  const page = await openApp(owner, routes.questionThread(dog.id, threadId));

  await expect(getVisibleText(page, REPLY)).toBeInViewport();
});
