import { expect, test } from "vitest";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedMessages } from "../../dev/seed/messages";
import { seedAssignment, seedElement } from "../../dev/seed/plans";
import type { SeededUser } from "../../dev/seed/users";
import {
  commitWrites,
  deleteRecord,
  findRecord,
  getRecord,
  listRecords,
} from "../../functions/src/core/database";
import { handleNewMessage } from "../../functions/src/questions/handleNewMessage";
import { refreshThread } from "../../functions/src/questions/refreshThread";

async function seedQuestion() {
  const family = await seedClientFamily();
  const { id: threadId } = await seedAssignment(family.dog, await seedElement(family.trainer.id));
  const [question] = await seedMessages(family.dog, threadId, [
    { by: family.owner, text: "He chews the mat." },
  ]);
  return { ...family, threadId, question };
}

function listNotices(user: SeededUser) {
  return listRecords({ collection: collections.notices(user.id) });
}

test("a question notifies the trainer", async () => {
  const { trainer, owner, dog, threadId } = await seedQuestion();

  await expect
    .poll(() => listNotices(trainer))
    .toMatchObject([
      {
        title: "Sam asked about Biscuit",
        body: "Settle on mat · He chews the mat.",
        href: routes.questionThread(dog.id, threadId),
        actorIds: [owner.id],
      },
    ]);
});

test("a repeated event makes no second notice", async () => {
  const { trainer, dog, question } = await seedQuestion();

  await handleNewMessage(dog.id, question, Date.now());
  await handleNewMessage(dog.id, question, Date.now());

  expect(await listNotices(trainer)).toHaveLength(1);
});

test("a question's late event does not reopen an answered thread", async () => {
  const { trainer, dog, threadId, question } = await seedQuestion();
  await seedMessages(dog, threadId, [{ by: trainer, text: "Feed faster." }]);

  await handleNewMessage(dog.id, question, Date.now());

  expect((await getRecord(collections.summaries, dog.id)).unansweredThreadIds).toEqual([]);
});

test("a question written offline before the trainer's last reply is unanswered when it arrives", async () => {
  const { trainer, helper, dog, threadId } = await seedQuestion();
  await seedMessages(dog, threadId, [{ by: trainer, text: "Feed faster." }]);

  await seedMessages(dog, threadId, [{ by: helper, text: "Which treats?", minutesAgo: 60 }]);

  expect((await getRecord(collections.summaries, dog.id)).unansweredThreadIds).toEqual([threadId]);
  expect((await getRecord(collections.threads(dog.id), threadId)).lastMessage.text).toBe("Which treats?");
});

test("a thread keeps its title after its assignment is removed", async () => {
  const { dog, threadId } = await seedQuestion();
  await commitWrites((writer) => deleteRecord(writer, collections.assignments(dog.id), threadId));

  expect(await refreshThread(dog.id, threadId)).toMatchObject({ title: "Settle on mat" });
});

test("a thread whose messages were deleted is removed, from the summary too", async () => {
  const { dog, threadId, question } = await seedQuestion();
  await commitWrites((writer) => deleteRecord(writer, collections.messages(dog.id), question.id));

  await refreshThread(dog.id, threadId);

  const { unansweredThreadIds, lastMessageAtByThreadId } = await getRecord(collections.summaries, dog.id);
  expect(await findRecord(collections.threads(dog.id), threadId)).toBeNull();
  expect([unansweredThreadIds, lastMessageAtByThreadId]).toEqual([[], {}]);
});
