import { expect, test } from "vitest";
import { DAY_MS } from "@/domain/dates";
import type { CacheEntry } from "./cacheSlice";
import { selectPersistedEntries } from "./persistedEntries";

function buildEntry(overrides: Partial<CacheEntry>): CacheEntry {
  return {
    target: { path: "dogs/biscuit/routineItems" },
    records: [],
    syncedAt: 0,
    usedAt: 0,
    keepOffline: true,
    ...overrides,
  };
}

test("three years of daily use keep the plan and the last 22 days", () => {
  const dayEntries = Array.from({ length: 3 * 365 }, (_, day) => [
    `day${day}`,
    buildEntry({
      target: { path: "dogs/biscuit/logs", where: [["date", ">=", String(day)]] },
      usedAt: day * DAY_MS,
    }),
  ]);
  const keys = Object.keys(
    selectPersistedEntries({ plan: buildEntry({}), ...Object.fromEntries(dayEntries) }),
  );
  expect(keys).toHaveLength(23);
  expect(keys).toContain("plan");
});

test("the least recently used entry is dropped when the size limit is reached", () => {
  const records = [{ id: "large", text: "x".repeat(400_000) }];
  const entries = { older: buildEntry({ records, usedAt: 1 }), newer: buildEntry({ records, usedAt: 2 }) };
  expect(Object.keys(selectPersistedEntries(entries))).toEqual(["newer"]);
});

test("an entry without keepOffline is not persisted", () => {
  expect(selectPersistedEntries({ elements: buildEntry({ keepOffline: false }) })).toEqual({});
});
