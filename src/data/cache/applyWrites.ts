import { shallowEqual } from "react-redux";
import type { Filter } from "@/domain/query";
import type { Write } from "../outbox/write";
import type { CachedRecord, Target } from "./target";

function compareValues(first: unknown, second: unknown): number {
  if (typeof first === "number" && typeof second === "number") return first - second;
  if (first === second) return 0;
  return String(first) < String(second) ? -1 : 1;
}

function matchesFilter(record: CachedRecord, [field, operator, expected]: Filter): boolean {
  const actual = record[field];
  // As in Firestore, a range filter matches only values of its own type.
  const isComparable = typeof actual === typeof expected;
  switch (operator) {
    case "==":
      return actual === expected;
    case "in":
      return Array.isArray(expected) && expected.some((value) => value === actual);
    case "array-contains":
      return Array.isArray(actual) && actual.some((item) => shallowEqual(item, expected));
    case "<":
      return isComparable && compareValues(actual, expected) < 0;
    case "<=":
      return isComparable && compareValues(actual, expected) <= 0;
    case ">":
      return isComparable && compareValues(actual, expected) > 0;
    case ">=":
      return isComparable && compareValues(actual, expected) >= 0;
  }
}

export function affectsTarget(write: Write, target: Target): boolean {
  return write.path === target.path && (target.documentId ?? write.documentId) === write.documentId;
}

/** Returns the result that `target` will have once the server has accepted `writes`. */
export function applyWrites(records: CachedRecord[], target: Target, writes: Write[]): CachedRecord[] {
  if (writes.length === 0) return records;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { operation, documentId, fields } of writes) {
    const existing = recordsById.get(documentId);
    if (operation === "delete") recordsById.delete(documentId);
    else if (operation === "set") recordsById.set(documentId, { ...fields, id: documentId });
    else if (existing) recordsById.set(documentId, { ...existing, ...fields });
  }
  const filters = target.where ?? [];
  const matches = [...recordsById.values()].filter((record) =>
    filters.every((filter) => matchesFilter(record, filter)),
  );
  if (target.orderBy) {
    const [field, direction] = target.orderBy;
    matches.sort(
      (first, second) => compareValues(first[field], second[field]) * (direction === "asc" ? 1 : -1),
    );
  }
  return matches.slice(0, target.limit);
}
