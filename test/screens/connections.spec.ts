import { routes } from "@/domain/routes";
import { seedClientFamily, seedDog } from "../../dev/seed/dogs";
import { seedMessages } from "../../dev/seed/messages";
import { seedAssignment, seedElement } from "../../dev/seed/plans";
import { seedTrainer } from "../../dev/seed/users";
import { updateGoogleAccount } from "../../dev/standIns/google/control";
import { createNotices } from "../../functions/src/notices/createNotices";
import { expect, getButton, getField, getVisibleText, setOnline, test } from "../e2e/fixtures";
import { bookSession, connectCalendar, syncCalendarAs } from "../support/googleCalendar";
import { inspectScreen, LONG_DOG_NAME, LONG_PERSON_NAME, LONG_TITLE } from "./inspectScreen";

const MINUTES_PER_DAY = 24 * 60;

async function seedConversations() {
  const trainer = await seedTrainer({ displayName: LONG_PERSON_NAME });
  const { owner, helper, household, dog } = await seedClientFamily({ trainer });
  const longNamedDog = await seedDog(household, { trainer, name: LONG_DOG_NAME });
  const settle = await seedAssignment(dog, await seedElement(trainer.id));
  const lookAtThat = await seedAssignment(dog, await seedElement(trainer.id, { title: "Look at that" }));
  const longTitled = await seedAssignment(longNamedDog, await seedElement(trainer.id, { title: LONG_TITLE }));
  await seedMessages(dog, settle.id, [
    { by: owner, text: "Does the kind of mat matter?", minutesAgo: 20 * MINUTES_PER_DAY },
    { by: trainer, text: "Any mat that doesn't slide.", minutesAgo: 19 * MINUTES_PER_DAY },
    { by: owner, text: "He chews the mat. Should we stop?", minutesAgo: 2 * MINUTES_PER_DAY + 30 },
    { by: trainer, text: "Feed faster, and end after a minute.", minutesAgo: 2 * MINUTES_PER_DAY },
    { by: helper, text: `Like this? https://videos.example.com/${"a1b2c3".repeat(10)}` },
    { by: trainer, text: "Exactly like that. Lovely timing!" },
  ]);
  await seedMessages(dog, lookAtThat.id, [{ by: owner, text: "How far from the other dog?" }]);
  await seedMessages(longNamedDog, longTitled.id, [
    { by: helper, text: "He gets up whenever the doorbell rings. ".repeat(6), minutesAgo: MINUTES_PER_DAY },
  ]);
  return { trainer, owner, dog, threadId: settle.id };
}

test("questions and notices", async ({ openApp }) => {
  const { trainer, owner, dog, threadId } = await seedConversations();
  const trainerPage = await openApp(trainer, routes.questions);
  await expect(trainerPage.getByTestId("inbox-thread")).toContainText(["New", "New", "Lovely timing"]);
  await inspectScreen(trainerPage, "questions-inbox");
  await trainerPage.getByTestId("inbox-thread").first().click();
  await getField(trainerPage, "Write to the family").fill(
    "Practice with a recorded doorbell first, very quietly, and feed after each ring.",
  );
  await inspectScreen(trainerPage, "questions-thread-trainer");

  await bookSession(trainer, dog);
  await createNotices(
    {
      eventKey: "dose",
      recipientIds: [owner.id],
      kind: "doubleDose",
      title: `${LONG_DOG_NAME} may have had a dose twice`,
      body: "Sam and Priya both logged Fluoxetine.",
      href: routes.today,
      dogId: dog.id,
      actorIds: [],
    },
    Date.now(),
  );
  const ownerPage = await openApp(owner, routes.notices);
  await expect(ownerPage.getByTestId("notice")).toHaveCount(5);
  await inspectScreen(ownerPage, "notices-full");

  await ownerPage.goto(routes.questionThread(dog.id, threadId));
  await expect(getButton(ownerPage, "Show earlier messages")).toBeVisible();
  await inspectScreen(ownerPage, "questions-thread-family");
  await getButton(ownerPage, /Settle on mat/).click();
  await expect(getButton(ownerPage, "Practice")).toBeVisible();
  await setOnline(ownerPage, false);
  await getField(ownerPage, "Ask Maximiliana a question").fill("Can we try it outside?");
  await getButton(ownerPage, "Send").click();
  await expect(getVisibleText(ownerPage, "Waiting to send")).toBeVisible();
  await inspectScreen(ownerPage, "questions-unsent");
});

test("empty inbox and notices", async ({ openApp }) => {
  const page = await openApp(await seedTrainer(), routes.questions);
  await expect(getVisibleText(page, "No questions yet")).toBeVisible();
  await inspectScreen(page, "questions-inbox-empty");
  await page.goto(routes.notices);
  await expect(getVisibleText(page, "Nothing yet")).toBeVisible();
  await inspectScreen(page, "notices-empty");
});

test("Google Calendar", async ({ openApp }) => {
  const trainer = await seedTrainer();
  const page = await openApp(trainer, routes.googleCalendarSettings);
  await expect(getButton(page, "Connect Google Calendar")).toBeVisible();
  await inspectScreen(page, "google-calendar-disconnected");
  await connectCalendar(trainer);
  await expect(getButton(page, "Sync now")).toBeVisible();
  await inspectScreen(page, "google-calendar-connected");
  await updateGoogleAccount(trainer.email, { refreshTokens: [] });
  await syncCalendarAs(trainer);
  await expect(getButton(page, "Reconnect")).toBeVisible();
  await inspectScreen(page, "google-calendar-reconnect");
  await getButton(page, "Disconnect").click();
  await expect(getVisibleText(page, "Disconnect Google Calendar?")).toBeVisible();
  await inspectScreen(page, "google-calendar-disconnect");
});
