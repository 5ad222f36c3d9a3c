import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { collections } from "@/domain/collections";
import { queryActiveAssignments } from "@/domain/queries/day";
import { queryClientHouseholds, queryClientSummaries, queryMemberDogs } from "@/domain/queries/dogs";
import { createDogProfile } from "@/domain/records/dog";
import { seedClientFamily, seedDog, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedInvitedClient } from "../../dev/seed/invites";
import { seedAssignment, seedRecord } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { seedTrainer, seedUser } from "../../dev/seed/users";
import { addClientDog, removeClient, renameClient } from "../../functions/src/clients/changeClient";
import { createClient } from "../../functions/src/clients/createClient";
import { commitWrites, getRecord, listRecords, updateRecord } from "../../functions/src/core/database";
import { archiveDog } from "../../functions/src/dogs/archiveDog";
import { leaveHousehold, removeMember } from "../../functions/src/households/memberHandlers";
import { setHouseholdTimezone } from "../../functions/src/households/setHouseholdTimezone";
import { unlinkTrainer } from "../../functions/src/households/unlinkTrainer";
import { previewInvite } from "../../functions/src/invites/previewInvite";
import { runHandlerAs } from "../support/server";

function buildNewDogInput(householdId = randomUUID()) {
  return { householdId, dogId: randomUUID(), profile: createDogProfile("Juno") };
}

function buildNewClientInput() {
  return { ...buildNewDogInput(), name: "Okafor", contactEmail: null };
}

function renameUser(user, displayName) {
  return commitWrites((writer) => updateRecord(writer, collections.profiles, user.id, { displayName }));
}

async function seedFamilyWithTwoTrainers() {
  const family = await seedClientFamily();
  const otherTrainer = await seedTrainer();
  await seedRecord(collections.households, {
    ...family.household,
    trainerIds: [family.trainer.id, otherTrainer.id],
  });
  await seedDog(family.household, { trainer: otherTrainer, name: "Juno" });
  return { ...family, otherTrainer };
}

test("a repeated createClient call makes one client, owned by the trainer and on paper", async () => {
  const trainer = await seedTrainer();
  const input = buildNewClientInput();

  await runHandlerAs(trainer, createClient, input);
  await runHandlerAs(trainer, createClient, input);

  expect(await listRecords(queryClientHouseholds(trainer.id))).toMatchObject([
    { ownerId: trainer.id, memberIds: [] },
  ]);
  expect(await listRecords(queryClientSummaries(trainer.id))).toMatchObject([
    { dogName: "Juno", joinedOn: null },
  ]);
});

test("a new client needs Pro", async () => {
  const trainer = await seedTrainer({ planTier: "free" });
  await expect(runHandlerAs(trainer, createClient, buildNewClientInput())).rejects.toMatchObject({
    code: "proRequired",
  });
});

test("a dog added to a client who has joined reaches every member", async () => {
  const { trainer, household, helper } = await seedClientFamily();
  await runHandlerAs(trainer, addClientDog, buildNewDogInput(household.id));
  expect(await listRecords(queryMemberDogs(helper.id))).toContainEqual(
    expect.objectContaining({ name: "Juno", origin: "client" }),
  );
});

test("renaming a client changes only that trainer's dogs", async () => {
  const { trainer, otherTrainer, household } = await seedFamilyWithTwoTrainers();
  await runHandlerAs(trainer, renameClient, { householdId: household.id, name: "Rivera-Lee" });
  expect(await listRecords(queryClientSummaries(trainer.id))).toMatchObject([
    { householdName: "Rivera-Lee" },
  ]);
  expect(await listRecords(queryClientSummaries(otherTrainer.id))).toMatchObject([
    { householdName: "Rivera" },
  ]);
});

test("removing a client who never joined removes their dogs and cancels their invite", async () => {
  const { trainer, household, invite } = await seedInvitedClient();

  await runHandlerAs(trainer, removeClient, { householdId: household.id });

  expect(await listRecords(queryClientHouseholds(trainer.id))).toEqual([]);
  expect(await listRecords(queryClientSummaries(trainer.id))).toEqual([]);
  expect(await runHandlerAs(null, previewInvite, { token: invite.token })).toMatchObject({
    status: "cancelled",
  });
});

test("a trainer cannot remove a family that has joined", async () => {
  const { trainer, household } = await seedClientFamily();
  await expect(runHandlerAs(trainer, removeClient, { householdId: household.id })).rejects.toMatchObject({
    code: "conflict",
  });
});

test("a removed member leaves the household, the dog and its summary", async () => {
  const { owner, helper, household, dog } = await seedFamily();

  await runHandlerAs(owner, removeMember, { householdId: household.id, memberId: helper.id });

  expect(JSON.stringify(await getRecord(collections.households, household.id))).not.toContain(helper.id);
  expect((await getRecord(collections.dogs, dog.id)).memberIds).toEqual([owner.id]);
  expect((await getRecord(collections.summaries, dog.id)).memberIds).toEqual([owner.id]);
});

test("the owner cannot leave their own household", async () => {
  const { owner, household } = await seedFamily();
  await expect(runHandlerAs(owner, leaveHousehold, { householdId: household.id })).rejects.toMatchObject({
    code: "conflict",
  });
});

test.each(["owner", "trainer"] as const)(
  "when the %s ends the link, the family keeps the plan and the trainer loses the dog",
  async (side) => {
    const family = await seedClientFamily();
    const { trainer, household, dog } = family;
    const assignment = await seedAssignment(dog, buildElement());

    await runHandlerAs(family[side], unlinkTrainer, { householdId: household.id, trainerId: trainer.id });

    expect(await listRecords(queryActiveAssignments(dog.id))).toEqual([assignment]);
    expect((await getRecord(collections.dogs, dog.id)).trainerId).toBeNull();
    expect(await listRecords(queryClientHouseholds(trainer.id))).toEqual([]);
  },
);

test("ending one trainer's link keeps the other's", async () => {
  const { owner, trainer, otherTrainer, household } = await seedFamilyWithTwoTrainers();
  await runHandlerAs(owner, unlinkTrainer, { householdId: household.id, trainerId: trainer.id });
  expect((await getRecord(collections.households, household.id)).trainerIds).toEqual([otherTrainer.id]);
  expect(await listRecords(queryClientSummaries(otherTrainer.id))).toMatchObject([{ dogName: "Juno" }]);
});

test("a trainer cannot end another trainer's link", async () => {
  const { trainer, otherTrainer, household } = await seedFamilyWithTwoTrainers();
  await expect(
    runHandlerAs(trainer, unlinkTrainer, { householdId: household.id, trainerId: otherTrainer.id }),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("deleting a trainer's only dog in a household ends their access to it", async () => {
  const { owner, trainer, dog } = await seedClientFamily();
  await runHandlerAs(owner, archiveDog, { dogId: dog.id });
  expect(await listRecords(queryClientHouseholds(trainer.id))).toEqual([]);
});

test("a household's new time zone reaches its dogs", async () => {
  const { owner, household, dog } = await seedFamily();
  await runHandlerAs(owner, setHouseholdTimezone, { householdId: household.id, timezone: "America/Chicago" });
  expect((await getRecord(collections.dogs, dog.id)).timezone).toBe("America/Chicago");
});

test("a trainer's new name reaches their clients' dogs", async () => {
  const { trainer, dog } = await seedClientFamily();
  await renameUser(trainer, "Dana Lee");
  await expect.poll(() => getRecord(collections.dogs, dog.id)).toMatchObject({ trainerName: "Dana Lee" });
});

test("an owner's new name reaches the household that was named after them", async () => {
  const owner = await seedUser();
  const household = await seedHousehold({ owner, name: owner.displayName });
  await renameUser(owner, "Sam Lee");
  await expect
    .poll(() => getRecord(collections.households, household.id))
    .toMatchObject({ name: "Sam Lee", memberNames: { [owner.id]: "Sam Lee" } });
});
