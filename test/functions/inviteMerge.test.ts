import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { collections } from "@/domain/collections";
import { DAY_MS } from "@/domain/dates";
import { queryTasks } from "@/domain/queries/day";
import { queryClientSummaries, queryMemberDogs } from "@/domain/queries/dogs";
import { getDogDate, seedFamily } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedAssignment, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { seedTrainer } from "../../dev/seed/users";
import { findRecord, getRecord, listRecords } from "../../functions/src/core/database";
import { acceptInvite } from "../../functions/src/invites/acceptInvite";
import { runHandlerAs } from "../support/server";

async function seedFamilyWithInvite(ownDogOptions = {}) {
  const [family, client] = await Promise.all([
    seedFamily(ownDogOptions),
    seedInvitedClient({ name: "Biskit" }),
  ]);
  const acceptWith = (merges) =>
    runHandlerAs(family.owner, acceptInvite, { token: client.invite.token, merges });
  const acceptAndMerge = () => acceptWith([{ arrivingDogId: client.dog.id, ownDogId: family.dog.id }]);
  return { family, client, acceptWith, acceptAndMerge };
}

test("arriving dogs move into the household that the owner already has", async () => {
  const { family, client, acceptWith } = await seedFamilyWithInvite();

  await acceptWith([]);

  expect(await getRecord(collections.dogs, client.dog.id)).toMatchObject({
    householdId: family.household.id,
    memberIds: [family.owner.id, family.helper.id],
  });
  expect((await getRecord(collections.households, family.household.id)).trainerIds).toEqual([
    client.trainer.id,
  ]);
  expect(await findRecord(collections.households, client.household.id)).toBeNull();
});

test("the trainer is not linked to the dogs that the owner already had", async () => {
  const { client, acceptWith } = await seedFamilyWithInvite();
  await acceptWith([]);
  expect(await listRecords(queryClientSummaries(client.trainer.id))).toMatchObject([{ id: client.dog.id }]);
});

test("merging leaves one dog, with the owner's profile and the trainer's link", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite({ breed: "Beagle", ageDays: 3 });
  await acceptAndMerge();
  expect(await listRecords(queryMemberDogs(family.owner.id))).toEqual([
    { ...family.dog, trainerId: client.trainer.id, trainerName: "Dana Whitfield" },
  ]);
});

test("merging adds the training plan to the day and keeps the owner's routine and logs", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  await seedRoutineItem(family.dog);
  await seedHistory(family.dog, () => ({ by: family.owner }));
  await seedRoutineItem(client.dog, { title: "Lunch" });
  await seedAssignment(client.dog, buildElement());

  await acceptAndMerge();

  await expect
    .poll(() => listRecords(queryTasks(family.dog.id, getDogDate(family.dog))))
    .toMatchObject([
      { title: "Breakfast", status: "done" },
      { title: "Settle on mat", status: "pending" },
    ]);
});

test("an ended assignment keeps its dates through a merge", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  const dates = { startDate: getDogDate(client.dog, -9), endDate: getDogDate(client.dog, -3) };
  const assignment = await seedAssignment(client.dog, buildElement(), dates);

  await acceptAndMerge();

  expect(await getRecord(collections.assignments(family.dog.id), assignment.id)).toMatchObject(dates);
});

test("a paused assignment does not replace the owner's assignment of the same element", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  const ownAssignment = await seedAssignment(family.dog, buildElement(), { note: "Use the blue mat." });
  await seedAssignment(client.dog, buildElement(), { active: false });

  await acceptAndMerge();

  expect(await listRecords({ collection: collections.assignments(family.dog.id) })).toEqual([ownAssignment]);
});

test("the summary names the dog that was merged into it", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  await acceptAndMerge();
  expect((await getRecord(collections.summaries, family.dog.id)).mergedDogIds).toEqual([client.dog.id]);
});

test("skill levels and milestones follow a merged dog", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  const skillLevel = {
    id: "sit",
    title: "Sit",
    level: 3,
    history: [{ level: 3, comment: "", setAt: 1 }],
    updatedAt: 1,
  };
  const milestone = {
    id: "calm",
    title: "Calm greetings",
    targets: [],
    position: 0,
    isTicked: false,
    metAt: null,
  };
  await seedRecord(collections.skillLevels(client.dog.id), skillLevel);
  await seedRecord(collections.milestones(client.dog.id), milestone);

  await acceptAndMerge();

  expect(await getRecord(collections.skillLevels(family.dog.id), "sit")).toEqual(skillLevel);
  expect(await getRecord(collections.milestones(family.dog.id), "calm")).toEqual(milestone);
  expect(await getRecord(collections.summaries, family.dog.id)).toMatchObject({
    nextMilestoneTitle: "Calm greetings",
    badgeCodes: ["level3"],
  });
});

test("sessions follow a merged dog", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  const sessions = collections.sessions(client.trainer.id);
  const start = Date.now() + DAY_MS;
  const session = await seedRecord(sessions, {
    id: randomUUID(),
    dogId: client.dog.id,
    dogName: client.dog.name,
    start,
    end: start + 3_600_000,
    status: "planned",
    externalEventId: null,
    updatedAt: 1,
  });

  await acceptAndMerge();

  expect(await getRecord(sessions, session.id)).toMatchObject({
    dogId: family.dog.id,
    dogName: "Biscuit",
    status: "planned",
  });
});

test("recaps follow a merged dog", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  const recap = await seedRecord(collections.recaps(client.dog.id), {
    id: "first",
    trainerId: client.trainer.id,
    trainerName: "Dana Whitfield",
    sessionStart: 1,
    text: "A good start.",
    createdAt: 1,
  });
  await acceptAndMerge();
  expect(await getRecord(collections.recaps(family.dog.id), recap.id)).toEqual(recap);
});

test("merging reports a dose that the trainer listed differently and keeps the owner's", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite();
  const ownItem = await seedRoutineItem(family.dog, {
    kind: "medication",
    title: "Fluoxetine",
    dose: "20 mg",
  });
  await seedRoutineItem(client.dog, { kind: "medication", title: "Fluoxetine", dose: "10 mg" });

  const acceptance = await acceptAndMerge();

  expect(acceptance).toMatchObject({
    medicationDifferences: [
      { dogName: "Biscuit", trainerItem: { dose: "10 mg" }, ownerItem: { dose: "20 mg" } },
    ],
  });
  expect(await listRecords({ collection: collections.routineItems(family.dog.id) })).toEqual([ownItem]);
});

test("merging into another trainer's client replaces that trainer in the household", async () => {
  const { family, client, acceptAndMerge } = await seedFamilyWithInvite({ trainer: await seedTrainer() });
  await acceptAndMerge();
  expect((await getRecord(collections.households, family.household.id)).trainerIds).toEqual([
    client.trainer.id,
  ]);
});

test("a trainer who is replaced by a merge gets a notice", async () => {
  const trainer = await seedTrainer();
  const { acceptAndMerge } = await seedFamilyWithInvite({ trainer });
  await acceptAndMerge();
  expect(await listRecords({ collection: collections.notices(trainer.id) })).toMatchObject([
    { title: "Sam Rivera's dog has a new trainer" },
  ]);
});

test("a helper cannot merge into a dog that they only help with", async () => {
  const { family, client } = await seedFamilyWithInvite();
  const merges = [{ arrivingDogId: client.dog.id, ownDogId: family.dog.id }];
  await expect(
    runHandlerAs(family.helper, acceptInvite, { token: client.invite.token, merges }),
  ).rejects.toMatchObject({ code: "conflict" });
});
