import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import type { RoutineItem } from "@/domain/records/plan";

export function saveRoutineItem(dogId: string, item: RoutineItem): Promise<void> {
  return saveRecord(collections.routineItems(dogId), item, `Your change to ${item.title}`);
}
