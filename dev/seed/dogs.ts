import { randomUUID } from "node:crypto";
import { collections } from "@/domain/collections";
import { addDays, DAY_MS, getLocalDate, type LocalDate } from "@/domain/dates";
import { createDogProfile, type Dog, type DogProfile } from "@/domain/records/dog";
import type { Household } from "@/domain/records/household";
import { commitWrites, setRecord, updateRecord } from "../../functions/src/core/database";
import { writeNewDog } from "../../functions/src/dogs/dogRecords";
import { buildOwnHousehold } from "../../functions/src/dogs/ownHousehold";
import { seedTrainer, seedUser, type SeededUser } from "./users";
import { runSeedTransaction } from "./runSeedTransaction";

export type HouseholdOptions = {
  name?: string;
  /** Omit for a client who is not on the app yet; `trainer` then owns the household. */
  owner?: SeededUser;
  helpers?: SeededUser[];
  trainer?: SeededUser;
};

export async function seedHousehold({
  name = "Rivera",
  owner,
  helpers = [],
  trainer,
}: HouseholdOptions): Promise<Household> {
  const householdOwner = owner ?? trainer;
  if (!householdOwner) throw new Error("seedHousehold needs an owner or a trainer");
  const members = owner ? [owner, ...helpers] : [];
  const household: Household = {
    ...buildOwnHousehold(householdOwner, Date.now()),
    name,
    memberIds: members.map((member) => member.id),
    memberNames: Object.fromEntries(members.map((member) => [member.id, member.displayName])),
    trainerIds: trainer ? [trainer.id] : [],
  };
  await commitWrites((writer) => setRecord(writer, collections.households, household));
  return household;
}

export type DogOptions = Partial<DogProfile> & {
  trainer?: SeededUser;
  /** How many days ago the dog was added. Plan items seeded for it start on that date. */
  ageDays?: number;
};

export function seedDog(
  household: Household,
  { trainer, ageDays = 0, ...profile }: DogOptions = {},
): Promise<Dog> {
  const newDog = {
    dogId: randomUUID(),
    profile: { ...createDogProfile("Biscuit"), ...profile },
    household,
    trainer: trainer ?? null,
  };
  return runSeedTransaction(async (transaction) => {
    const dog = writeNewDog(transaction, newDog, Date.now());
    const createdAt = dog.createdAt - ageDays * DAY_MS;
    const joinedOn = dog.joinedOn && getDogDate(dog, -ageDays);
    // The summary stays generated through today, so that plan triggers do not back-fill a partial plan.
    updateRecord(transaction, collections.dogs, dog.id, { createdAt, joinedOn });
    updateRecord(transaction, collections.summaries, dog.id, { joinedOn });
    return { ...dog, createdAt, joinedOn };
  });
}

/** The date `dayOffset` days from the dog's today. */
export function getDogDate(dog: Pick<Dog, "timezone">, dayOffset = 0): LocalDate {
  return addDays(getLocalDate(Date.now(), dog.timezone), dayOffset);
}

export type SeededFamily = { owner: SeededUser; helper: SeededUser; household: Household; dog: Dog };

/** Sam owns Biscuit and Priya helps. The dog has a trainer only if `options` names one. */
export async function seedFamily(options: DogOptions = {}): Promise<SeededFamily> {
  const [owner, helper] = await Promise.all([seedUser(), seedUser({ displayName: "Priya Nair" })]);
  const household = await seedHousehold({ owner, helpers: [helper], trainer: options.trainer });
  return { owner, helper, household, dog: await seedDog(household, options) };
}

/** The family of `seedFamily`, as clients of Dana, who has Pro. */
export async function seedClientFamily(
  options: DogOptions = {},
): Promise<SeededFamily & { trainer: SeededUser }> {
  const trainer = options.trainer ?? (await seedTrainer());
  return { ...(await seedFamily({ ...options, trainer })), trainer };
}
