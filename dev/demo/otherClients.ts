import { randomUUID } from "node:crypto";
import { collections } from "@/domain/collections";
import { DEFAULT_ASSIGNMENT_SCHEDULE } from "@/domain/training/assignments";
import { seedDog, seedHousehold } from "../seed/dogs";
import { seedHistory } from "../seed/history";
import { seedInvite } from "../seed/invites";
import { seedAssignment, seedRecord } from "../seed/plans";
import { seedSkillLevel } from "../seed/progress";
import { seedDraft, seedSession } from "../seed/sessions";
import { seedUser, type SeededUser } from "../seed/users";
import { getStarterElement } from "./library";
import { seedMealsAndWalk } from "./routine";

/** Juno's family has logged nothing for a week, so filling it in earns the 7-day badge. */
export async function seedQuietClient(
  trainer: SeededUser,
  owner: SeededUser,
  walker: SeededUser,
): Promise<void> {
  const household = await seedHousehold({ name: "Okafor", owner, helpers: [walker], trainer });
  const dog = await seedDog(household, { trainer, name: "Juno", breed: "Border Collie", ageDays: 11 });
  await seedMealsAndWalk(dog);
  await seedAssignment(dog, getStarterElement("Walk with me"), { durationMin: 10 });
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 7 ? { by: owner } : null));
  await seedSession(dog, 1, "11:00");
}

/** Mochi's family logs everything, and yesterday's session has a draft to confirm. */
export async function seedClientWithDraft(trainer: SeededUser): Promise<void> {
  const owner = await seedUser({ displayName: "Kenji Tanaka", timezone: trainer.timezone });
  const household = await seedHousehold({ name: "Tanaka", owner, trainer });
  const dog = await seedDog(household, { trainer, name: "Mochi", breed: "Shiba Inu", ageDays: 16 });
  const assignment = await seedAssignment(dog, getStarterElement("Back-and-forth recall"));
  const skill = getStarterElement("Come when called");
  await seedHistory(dog, () => ({ by: owner, outcome: "easy", stepIndex: 0 }));
  await seedSkillLevel(dog, skill, { level: 2, ageDays: 8 });
  await seedDraft(dog, await seedSession(dog, -1, "10:00"), {
    assessments: [{ skillId: skill.id, level: 3, comment: "Came away from a squirrel twice." }],
    assignmentChanges: [
      { elementId: assignment.elementId, changes: { frequencyPerDay: 2, currentStepIndex: 1 } },
    ],
    recap: "Mochi's recall is coming along fast. Play the game twice a day, and add a little distance.",
  });
}

/** Olive's family has an invite but is not on the app yet. Her plan is also saved as a program. */
export async function seedPaperClient(trainer: SeededUser): Promise<void> {
  const household = await seedHousehold({ name: "Brandt", trainer });
  const dog = await seedDog(household, { trainer, name: "Olive", breed: "Dachshund" });
  const elements = ["Teach a marker word", "The name game", "Protect nap time"].map(getStarterElement);
  for (const element of elements) await seedAssignment(dog, element);
  await seedHistory(dog, () => null);
  await seedInvite(household);
  await seedSession(dog, 0, "10:00");
  await seedRecord(collections.programs(trainer.id), {
    id: randomUUID(),
    title: "Puppy's first week",
    assignments: elements.map((element) => ({ elementId: element.id, ...DEFAULT_ASSIGNMENT_SCHEDULE })),
    milestones: [{ title: "Knows their name", targets: [] }],
    updatedAt: Date.now(),
  });
}
