import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createClientCallable } from "@/domain/callables/clients";
import { archiveDogCallable, createOwnDogCallable } from "@/domain/callables/dogs";
import { collections } from "@/domain/collections";
import { DAY_MS } from "@/domain/dates";
import { queryTasks } from "@/domain/queries/day";
import { queryMemberDogs, queryMemberHouseholds, queryOwnedDogs } from "@/domain/queries/dogs";
import { createDogProfile } from "@/domain/records/dog";
import { getDogDate, seedClientFamily, seedDog, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedRoutineItem } from "../../dev/seed/plans";
import { seedTrainer, seedUser, type SeededUser } from "../../dev/seed/users";
import { getRecord, listRecords } from "../../functions/src/core/database";
import { generateDogTasks } from "../../functions/src/days/generateDogTasks";
import { callAs } from "../support/server";

function addDog(user: SeededUser, dogId: string = randomUUID()) {
  return callAs(user, createOwnDogCallable, { dogId, profile: createDogProfile("Juno") });
}

async function listOwnedDogNames(user: SeededUser) {
  return (await listRecords(queryOwnedDogs(user.id))).map((dog) => dog.name).sort();
}

test("a first dog comes with a household in its owner's time zone", async () => {
  const user = await seedUser({ timezone: "America/Chicago" });
  await addDog(user);

  const [dog] = await listRecords(queryMemberDogs(user.id));
  expect(await listRecords(queryMemberHouseholds(user.id))).toMatchObject([
    { id: dog?.householdId, ownerId: user.id, timezone: "America/Chicago" },
  ]);
});

test("a second own dog needs Pro", async () => {
  const { owner } = await seedFamily();

  await expect(addDog(owner)).rejects.toMatchObject({ code: "proRequired" });
  expect(await listOwnedDogNames(owner)).toEqual(["Biscuit"]);
});

test("a repeated call adds one dog and does not ask for Pro", async () => {
  const user = await seedUser();
  const dogId = randomUUID();
  await addDog(user, dogId);
  await addDog(user, dogId);

  expect(await listOwnedDogNames(user)).toEqual(["Juno"]);
});

test("of simultaneous calls on the free plan, one adds a dog", async () => {
  const user = await seedUser();
  const results = await Promise.allSettled([addDog(user), addDog(user), addDog(user)]);

  const outcomes = results.map((result) => (result.status === "fulfilled" ? "added" : result.reason.code));
  expect(outcomes.sort()).toEqual(["added", "proRequired", "proRequired"]);
  expect(await listOwnedDogNames(user)).toEqual(["Juno"]);
});

test("simultaneous calls with Pro share one household", async () => {
  const user = await seedUser({ planTier: "pro" });
  await Promise.all([addDog(user), addDog(user)]);

  expect(await listOwnedDogNames(user)).toEqual(["Juno", "Juno"]);
  expect(await listRecords(queryMemberHouseholds(user.id))).toHaveLength(1);
});

test("a dog that came with a trainer's invite does not count", async () => {
  const { owner } = await seedClientFamily();
  await addDog(owner);

  expect(await listOwnedDogNames(owner)).toEqual(["Biscuit", "Juno"]);
});

test("a dog that the user only helps with does not count", async () => {
  const { helper } = await seedFamily();
  await addDog(helper);

  expect(await listOwnedDogNames(helper)).toEqual(["Juno"]);
});

test("a trainer's client dog on paper does not count", async () => {
  const trainer = await seedTrainer({ planTier: "free" });
  await seedDog(await seedHousehold({ trainer }), { trainer });
  await addDog(trainer);

  expect(await listOwnedDogNames(trainer)).toEqual(["Biscuit", "Juno"]);
});

test("a deleted dog does not count", async () => {
  const { owner, dog } = await seedFamily();
  await callAs(owner, archiveDogCallable, { dogId: dog.id });
  await addDog(owner);

  expect(await listOwnedDogNames(owner)).toEqual(["Juno"]);
});

test("the id of another owner's dog is refused", async () => {
  const { helper, dog } = await seedFamily();

  await expect(addDog(helper, dog.id)).rejects.toMatchObject({ code: "forbidden" });
});

test("a birth date in the future is refused", async () => {
  const user = await seedUser();
  const profile = { ...createDogProfile("Juno"), birthDate: getDogDate(user, 1) };

  await expect(callAs(user, createOwnDogCallable, { dogId: randomUUID(), profile })).rejects.toMatchObject({
    userMessage: "A birth date can't be in the future.",
  });
});

test("a client dog's birth date in the future is refused", async () => {
  const trainer = await seedTrainer();
  const profile = { ...createDogProfile("Juno"), birthDate: getDogDate(trainer, 2) };
  const input = {
    householdId: randomUUID(),
    dogId: randomUUID(),
    name: "Rivera",
    contactEmail: null,
    profile,
  };

  await expect(callAs(trainer, createClientCallable, input)).rejects.toMatchObject({
    userMessage: "A birth date can't be in the future.",
  });
});

test("deleting a dog removes it from its helper's list", async () => {
  const { owner, helper, dog } = await seedFamily();
  await callAs(owner, archiveDogCallable, { dogId: dog.id });

  expect(await listRecords(queryMemberDogs(helper.id))).toEqual([]);
});

test("deleting a dog keeps its stored tasks and generates no more", async () => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog);
  await generateDogTasks([dog.id], Date.now());
  await callAs(owner, archiveDogCallable, { dogId: dog.id });
  await generateDogTasks([dog.id], Date.now() + DAY_MS);

  expect(await listRecords(queryTasks(dog.id, getDogDate(dog), getDogDate(dog, 1)))).toMatchObject([
    { date: getDogDate(dog) },
  ]);
});

test("deleting a trainer's only dog in a household unlinks the trainer from it", async () => {
  const { owner, household, dog } = await seedClientFamily();
  await callAs(owner, archiveDogCallable, { dogId: dog.id });

  expect((await getRecord(collections.households, household.id)).trainerIds).toEqual([]);
});

test("case 16: the 20 doses of a ten-day course stay in the history after it ends", async () => {
  const { owner, dog } = await seedFamily({ ageDays: 10 });
  await seedRoutineItem(dog, { kind: "medication", times: ["08:00", "20:00"], endDate: getDogDate(dog, -1) });
  await seedHistory(dog, (_, daysAgo) => (daysAgo === 1 ? { by: owner } : null));
  await generateDogTasks([dog.id], Date.now());

  expect(await listRecords(queryTasks(dog.id, getDogDate(dog, -10), getDogDate(dog, -1)))).toHaveLength(20);
  expect(await listRecords(queryTasks(dog.id, getDogDate(dog)))).toEqual([]);
});
