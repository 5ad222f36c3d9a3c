import { collections } from "@/domain/collections";
import { seedDog, seedHousehold } from "../seed/dogs";
import { seedHistory } from "../seed/history";
import { seedAssignment, seedRecord } from "../seed/plans";
import { seedSkillLevel } from "../seed/progress";
import type { SeededUser } from "../seed/users";
import { getStarterElement, seedStarterLibrary } from "./library";
import { seedMealsAndWalk } from "./routine";

export async function seedSelfTrainer(owner: SeededUser): Promise<void> {
  await seedStarterLibrary(owner.id);
  const household = await seedHousehold({ name: owner.displayName, owner });
  const dog = await seedDog(household, { name: "Pepper", breed: "Whippet", ageDays: 5 });
  await seedRecord(collections.dogs, { ...dog, isSelfTrained: true });
  await seedMealsAndWalk(dog);
  await seedAssignment(dog, getStarterElement("Hand touch"), { frequencyPerDay: 2 });
  await seedHistory(dog, (_, daysAgo) => (daysAgo > 0 ? { by: owner } : null));
  await seedSkillLevel(dog, getStarterElement("Check in"), { level: 2, ageDays: 2 });
}
