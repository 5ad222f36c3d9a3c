import { randomUUID } from "node:crypto";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";
import { getDogDate, seedDog, seedHousehold } from "../../dev/seed/dogs";
import { seedHistory } from "../../dev/seed/history";
import { seedAssignment, seedElement, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { seedTrainer, seedUser, type SeededUser } from "../../dev/seed/users";

/** One word, so that a search for it also finds a copied first name. */
function createUniqueName() {
  return `Name${randomUUID().slice(0, 8)}`;
}

/** Holds the user's unique name, so that a search for the name also finds the user's text. */
export function getUserText(user: SeededUser) {
  return `Written by ${user.displayName}`;
}

function getAuthoredFields(user: SeededUser) {
  return { id: randomUUID(), authorId: user.id, authorName: user.displayName, createdAt: Date.now() };
}

export function seedFlaggedEntry(dog: Dog, user: SeededUser) {
  return seedRecord(collections.quickEntries(dog.id), {
    ...getAuthoredFields(user),
    kind: "reaction",
    date: getDogDate(dog),
    note: getUserText(user),
    isFlagged: true,
  });
}

/** A trainer, an owner and a helper with unique names, who have each written records about one dog. */
export async function seedActiveClient() {
  const [trainer, owner, helper] = await Promise.all(
    [seedTrainer, seedUser, seedUser].map((seed) => seed({ displayName: createUniqueName() })),
  );
  const household = await seedHousehold({ name: owner.displayName, owner, helpers: [helper], trainer });
  const dog = await seedDog(household, { trainer });
  const assignment = await seedAssignment(dog, await seedElement(trainer.id));
  await seedRoutineItem(dog);
  await seedHistory(dog, (task) => {
    const user = task.kind === "meal" ? helper : owner;
    return { by: user, note: getUserText(user) };
  });
  await seedFlaggedEntry(dog, helper);
  for (const user of [trainer, helper]) {
    await seedRecord(collections.messages(dog.id), {
      ...getAuthoredFields(user),
      threadId: assignment.id,
      text: getUserText(user),
    });
  }
  await seedRecord(collections.sessionNotes(trainer.id), {
    id: "session1",
    text: "Private notes",
    updatedAt: 0,
  });
  await seedRecord(collections.recaps(dog.id), {
    id: "session1",
    trainerId: trainer.id,
    trainerName: trainer.displayName,
    sessionStart: 0,
    text: "Recap for the owner",
    createdAt: 0,
  });
  return { trainer, owner, helper, household, dog, assignment };
}
