import type { Dog } from "@/domain/records/dog";
import { seedRoutineItem } from "../seed/plans";

export async function seedMealsAndWalk(dog: Dog): Promise<void> {
  await seedRoutineItem(dog, { title: "Breakfast", times: ["07:30"] });
  await seedRoutineItem(dog, { title: "Dinner", times: ["19:00"] });
  await seedRoutineItem(dog, { kind: "walk", title: "Midday walk", times: ["12:30"], durationMin: 30 });
}
