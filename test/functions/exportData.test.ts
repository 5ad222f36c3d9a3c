import { beforeAll, expect, test } from "vitest";
import { archiveDogCallable } from "@/domain/callables/dogs";
import { acceptInviteCallable } from "@/domain/callables/invites";
import { collections } from "@/domain/collections";
import { seedDog, seedFamily } from "../../dev/seed/dogs";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedRecord, seedRecords } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { seedTrainer, seedUser, type SeededUser } from "../../dev/seed/users";
import { commitWrites } from "../../functions/src/core/database";
import { updateDogAccess } from "../../functions/src/dogs/dogRecords";
import { getUserText, seedActiveClient, seedFlaggedEntry } from "../support/activeClient";
import { downloadExportPages } from "../support/downloadExportPages";
import { callAs } from "../support/server";

let client: Awaited<ReturnType<typeof seedActiveClient>>;

beforeAll(async () => {
  client = await seedActiveClient();
});

async function downloadExport(user: SeededUser) {
  return JSON.parse((await downloadExportPages(user)).join(""));
}

test("an owner's export has their profile and their dog's whole history", async () => {
  const { owner, household, dog } = client;

  expect(await downloadExport(owner)).toMatchObject({
    profile: { email: owner.email },
    households: [{ id: household.id }],
    [`dogs/${dog.id}`]: [{ name: "Biscuit" }],
    [`dogs/${dog.id}/routineItems`]: [{ title: "Breakfast" }],
    [`dogs/${dog.id}/logs`]: [{ status: "done" }, { status: "done" }],
    [`dogs/${dog.id}/recaps`]: expect.arrayContaining([
      expect.objectContaining({ text: "Recap for the owner" }),
    ]),
  });
});

test("a trainer's export has their methodology, notes and clients", async () => {
  expect(await downloadExport(client.trainer)).toMatchObject({
    methodology: [{ title: "Settle on mat" }],
    sessionNotes: [{ text: "Private notes" }],
    clients: [{ id: client.household.id }],
  });
});

test("a trainer's export omits another trainer's recap", async () => {
  const { trainer, dog } = client;
  const recap = {
    trainerId: "earlier",
    trainerName: "Lee",
    sessionStart: 0,
    text: "Earlier recap",
    createdAt: 0,
  };
  await seedRecord(collections.recaps(dog.id), { id: "session0", ...recap });

  expect((await downloadExport(trainer))[`dogs/${dog.id}/recaps`]).toMatchObject([{ id: "session1" }]);
});

test("a helper's export omits recaps and the trainer's notes", async () => {
  expect(JSON.stringify(await downloadExport(client.helper))).not.toMatch(
    /Recap for the owner|Private notes/,
  );
});

test("a deleted dog is exported only to its owner", async () => {
  const { trainer, owner, helper, household } = client;
  const dog = await seedDog(household, { trainer });
  await commitWrites((writer) => updateDogAccess(writer, dog.id, { archived: true }));

  const exports = await Promise.all([owner, helper, trainer].map(downloadExport));

  expect(exports.map((data) => `dogs/${dog.id}` in data)).toEqual([true, false, false]);
});

test("a dog that was deleted before the family joined is exported only to its trainer", async () => {
  const { trainer, household, invite } = await seedInvitedClient();
  const dog = await seedDog(household, { trainer });
  await callAs(trainer, archiveDogCallable, { dogId: dog.id });
  const owner = await seedUser();
  await callAs(owner, acceptInviteCallable, { token: invite.token });

  const exports = await Promise.all([owner, trainer].map(downloadExport));

  expect(exports.map((data) => `dogs/${dog.id}` in data)).toEqual([false, true]);
});

test("a former helper gets their own entries without the dog", async () => {
  const { dog } = await seedFamily();
  const formerHelper = await seedTrainer();
  await seedFlaggedEntry(dog, formerHelper);

  const data = await downloadExport(formerHelper);

  expect(data.myQuickEntries).toMatchObject([{ note: getUserText(formerHelper) }]);
  expect(data).not.toHaveProperty([`dogs/${dog.id}`]);
});

test("a cursor that names someone else's dog returns nothing of it", async () => {
  const cursor = { sectionKey: `dogs/${client.dog.id}/logs`, afterId: null };

  expect((await downloadExportPages(await seedTrainer(), cursor)).join("")).not.toContain(client.dog.id);
});

test("a large methodology arrives complete, in pages of bounded size", async () => {
  const trainer = await seedTrainer();
  const elementIds = Array.from({ length: 600 }, (_, index) => `element${1000 + index}`);
  const elements = elementIds.map((id) => buildElement({ id, body: "x".repeat(2_500) }));
  await seedRecords(collections.elements(trainer.id), elements);

  const pages = await downloadExportPages(trainer);

  expect(pages.map((page) => page.length < 1_100_000)).toEqual([true, true]);
  expect(JSON.parse(pages.join("")).methodology.map(({ id }) => id)).toEqual(elementIds);
});
