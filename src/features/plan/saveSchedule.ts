import { saveRecord } from "@/data/writes";
import { pruneSchedule } from "@/domain/arranging/pruneSchedule";
import { collections, SCHEDULE_ID } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import type { Schedule } from "@/domain/records/plan";

export function saveSchedule(dog: Dog, schedule: Schedule): Promise<void> {
  const today = getLocalDate(Date.now(), dog.timezone);
  const record = { ...pruneSchedule(schedule, today), id: SCHEDULE_ID };
  return saveRecord(collections.schedules(dog.id), record, `Your change to ${dog.name}'s days`);
}
