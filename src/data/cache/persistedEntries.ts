import { DAY_MS } from "@/domain/dates";
import type { CacheEntry, CacheState } from "./cacheSlice";
import type { CachedRecord } from "./target";

const MAX_UNUSED_MS = 21 * DAY_MS;
/** Android cannot read back an AsyncStorage entry above about 2 MB, and a character takes up to 3 bytes. */
const MAX_PERSISTED_CHARACTERS = 600_000;

/** Records are immutable and keep their identity between snapshots, so each is measured once. */
const characterCounts = new WeakMap<CachedRecord, number>();

function countRecordCharacters(record: CachedRecord): number {
  const characterCount = characterCounts.get(record) ?? JSON.stringify(record).length;
  characterCounts.set(record, characterCount);
  return characterCount;
}

function countCharacters({ records, ...otherFields }: CacheEntry): number {
  return records.reduce(
    (sum, record) => sum + countRecordCharacters(record),
    JSON.stringify(otherFields).length,
  );
}

/** Selects the most recently used offline entries that fit, so that storage and start-up time stay bounded. */
export function selectPersistedEntries(entries: CacheState["entries"]): CacheState["entries"] {
  const candidates = Object.entries(entries)
    .filter(([, entry]) => entry.keepOffline && (entry.syncedAt !== null || entry.records.length > 0))
    .sort(([, first], [, second]) => second.usedAt - first.usedAt);
  const latestUsedAt = candidates[0]?.[1].usedAt ?? 0;
  const selected: CacheState["entries"] = {};
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  for (const [key, entry] of candidates) {
    const characterCount = key.length + countCharacters(entry);
    // Only per-day entries expire: a plan has to be there after any absence.
    const isExpired =
      latestUsedAt - entry.usedAt > MAX_UNUSED_MS && entry.target.where?.some(([field]) => field === "date");
    if (isExpired || characterCount > remainingCharacters) continue;
    selected[key] = entry;
    remainingCharacters -= characterCount;
  }
  return selected;
}
