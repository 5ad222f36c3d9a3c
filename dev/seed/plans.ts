import { randomUUID } from "node:crypto";
import { collections, type Collection } from "@/domain/collections";
import { getLocalDate, type LocalTime } from "@/domain/dates";
import { getCoachId, type Dog } from "@/domain/records/dog";
import type { MethodElement } from "@/domain/records/element";
import type { WithId } from "@/domain/records/fields";
import type { Assignment, RoutineItem } from "@/domain/records/plan";
import { createAssignment } from "@/domain/training/assignments";
import { commitWrites, setRecord } from "../../functions/src/core/database";
import { buildElement, buildRoutineItem } from "./records";

export async function seedRecord<Fields extends object>(
  collection: Collection<Fields>,
  record: WithId<NoInfer<Fields>>,
): Promise<WithId<Fields>> {
  await commitWrites((writer) => setRecord(writer, collection, record));
  return record;
}

const RECORDS_PER_BATCH = 500;

/** Writes in batches, because one request is limited in size. */
export async function seedRecords<Fields extends object>(
  collection: Collection<Fields>,
  records: WithId<NoInfer<Fields>>[],
): Promise<void> {
  for (let start = 0; start < records.length; start += RECORDS_PER_BATCH) {
    const batch = records.slice(start, start + RECORDS_PER_BATCH);
    await commitWrites((writer) => batch.forEach((record) => setRecord(writer, collection, record)));
  }
}

/** Defaults to a daily breakfast at 07:30 that starts on the day the dog was added. */
export function seedRoutineItem(
  dog: Dog,
  overrides: Partial<RoutineItem> & { times?: (LocalTime | null)[] } = {},
): Promise<RoutineItem> {
  const startDate = getLocalDate(dog.createdAt, dog.timezone);
  return seedRecord(
    collections.routineItems(dog.id),
    buildRoutineItem({ id: randomUUID(), startDate, ...overrides }),
  );
}

/** Defaults to the activity "Settle on mat". */
export function seedElement(
  authorId: string,
  overrides: Partial<MethodElement> = {},
): Promise<MethodElement> {
  return seedRecord(
    collections.elements(authorId),
    buildElement({ id: randomUUID(), updatedAt: Date.now(), ...overrides }),
  );
}

/** Assigns `element` once a day from the day the dog was added. */
export function seedAssignment(
  dog: Dog,
  element: MethodElement,
  overrides: Partial<Assignment> = {},
): Promise<Assignment> {
  const context = {
    authorId: getCoachId(dog),
    today: getLocalDate(dog.createdAt, dog.timezone),
    nowMs: Date.now(),
  };
  return seedRecord(collections.assignments(dog.id), { ...createAssignment(element, context), ...overrides });
}
