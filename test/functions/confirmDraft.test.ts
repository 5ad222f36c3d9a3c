import { expect, test } from "vitest";
import { confirmDraftCallable, discardDraftCallable } from "@/domain/callables/drafts";
import { cancelSessionCallable } from "@/domain/callables/sessions";
import { collections } from "@/domain/collections";
import { queryTasks } from "@/domain/queries/day";
import { getDogDate } from "../../dev/seed/dogs";
import { seedElement } from "../../dev/seed/plans";
import { seedDraft, seedQuickEntry, seedVisit } from "../../dev/seed/sessions";
import { getRecord, listRecords } from "../../functions/src/core/database";
import { callAs } from "../support/server";

async function seedReadyDraft() {
  const visit = await seedVisit();
  const { requestId } = await seedDraft(visit.dog, visit.session);
  const content = {
    assessments: [{ skillId: visit.skill.id, level: 3, comment: "" }],
    assignmentChanges: [{ elementId: visit.activity.id, changes: { frequencyPerDay: 2 } }],
    recap: "Lovely work.",
  };
  return { ...visit, input: { sessionId: visit.session.id, requestId, content } };
}

test("confirming twice applies once", async () => {
  const { trainer, owner, dog, input } = await seedReadyDraft();

  await Promise.all([1, 2].map(() => callAs(trainer, confirmDraftCallable, input)));

  expect(await listRecords({ collection: collections.skillLevels(dog.id) })).toMatchObject([
    { history: [{ level: 3 }] },
  ]);
  expect(await listRecords({ collection: collections.recaps(dog.id) })).toMatchObject([
    { text: "Lovely work." },
  ]);
  expect(await listRecords({ collection: collections.notices(owner.id) })).toMatchObject([{ kind: "recap" }]);
});

test("confirmed changes and new assignments reach today's stored tasks", async () => {
  const { trainer, dog, input } = await seedReadyDraft();
  const added = await seedElement(trainer.id, { title: "Hand target" });
  input.content.assignmentChanges.push({ elementId: added.id, changes: { frequencyPerDay: 1 } });

  await callAs(trainer, confirmDraftCallable, input);

  await expect
    .poll(async () =>
      (await listRecords(queryTasks(dog.id, getDogDate(dog)))).map(({ title }) => title).sort(),
    )
    .toEqual(["Hand target", "Settle on mat", "Settle on mat"]);
});

test("one invalid change keeps the whole draft from being applied", async () => {
  const { trainer, dog, session, input } = await seedReadyDraft();
  input.content.assignmentChanges.push({ elementId: "deleted", changes: { frequencyPerDay: 1 } });

  await expect(callAs(trainer, confirmDraftCallable, input)).rejects.toMatchObject({ code: "conflict" });

  expect(await listRecords({ collection: collections.skillLevels(dog.id) })).toEqual([]);
  expect(await listRecords({ collection: collections.recaps(dog.id) })).toEqual([]);
  expect(await getRecord(collections.drafts(trainer.id), session.id)).toMatchObject({ state: "ready" });
});

test.each([discardDraftCallable, cancelSessionCallable])(
  "a draft cannot be confirmed after $name",
  async (callable) => {
    const { trainer, input } = await seedReadyDraft();

    await callAs(trainer, callable, input);

    await expect(callAs(trainer, confirmDraftCallable, input)).rejects.toMatchObject({ code: "conflict" });
  },
);

test("a helper's notice leads to the day and not to the recap", async () => {
  const { trainer, helper, input } = await seedReadyDraft();

  await callAs(trainer, confirmDraftCallable, input);

  expect(await listRecords({ collection: collections.notices(helper.id) })).toMatchObject([
    { href: "/today" },
  ]);
});

test("confirming clears only the flags raised before the session ended", async () => {
  const { trainer, owner, dog, session, input } = await seedReadyDraft();
  await seedQuickEntry(dog, owner, { createdAt: session.start });
  const laterEntry = await seedQuickEntry(dog, owner, { createdAt: session.end + 1 });
  const readFlags = async () => (await getRecord(collections.summaries, dog.id)).flags;
  await expect.poll(readFlags).toHaveLength(2);

  await callAs(trainer, confirmDraftCallable, input);

  expect(await readFlags()).toMatchObject([{ id: laterEntry.id }]);
});
