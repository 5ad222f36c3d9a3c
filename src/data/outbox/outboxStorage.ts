import { getBackoffDelayMs } from "@/domain/backoff";
import { listKeysWithPrefix, type KeyValueStorage } from "../keyValueStorage";
import type { OutboxState } from "./outboxSlice";
import type { QueuedWrite } from "./write";

/** A redux-persist storage engine, to be used with `serialize: false`. */
export type OutboxStorage = {
  getItem: (key: string) => Promise<OutboxState>;
  setItem: (key: string, state: OutboxState) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** `persistor.flush()` resolves even when saving fails, so callers confirm with this. */
  isSaved: (writeId: string) => boolean;
};

/**
 * Stores each write under a key of its own. No save can then overwrite a write that this process has not
 * read (after a failed read, or from a second browser tab), and no entry nears Android's size limit.
 */
export function createOutboxStorage(storage: KeyValueStorage): OutboxStorage {
  const savedWrites = new Map<string, QueuedWrite>();
  let latestSave: Promise<void> = Promise.resolve();

  async function readWrites(key: string): Promise<QueuedWrite[]> {
    const writeKeys = await listKeysWithPrefix(storage, `${key}:`);
    const values = await Promise.all(writeKeys.map((writeKey) => storage.getItem(writeKey)));
    return values
      .flatMap((json) => (json === null ? [] : [JSON.parse(json) as QueuedWrite]))
      .sort((first, second) => first.sequence - second.sequence);
  }

  async function readWritesWithRetry(key: string): Promise<QueuedWrite[]> {
    for (let failureCount = 1; ; failureCount += 1) {
      try {
        return await readWrites(key);
      } catch {
        await new Promise((resolve) => setTimeout(resolve, getBackoffDelayMs(failureCount)));
      }
    }
  }

  /** A failed operation leaves `savedWrites` unchanged, so the next save repeats it. */
  async function saveDifference(key: string, writes: QueuedWrite[]): Promise<void> {
    const currentIds = new Set(writes.map((write) => write.id));
    const removals = [...savedWrites.keys()]
      .filter((writeId) => !currentIds.has(writeId))
      .map((writeId) => storage.removeItem(`${key}:${writeId}`).then(() => savedWrites.delete(writeId)));
    const additions = writes
      .filter((write) => savedWrites.get(write.id) !== write)
      .map((write) =>
        storage
          .setItem(`${key}:${write.id}`, JSON.stringify(write))
          .then(() => savedWrites.set(write.id, write)),
      );
    await Promise.allSettled([...removals, ...additions]);
  }

  function queueSave(key: string, writes: QueuedWrite[]): Promise<void> {
    latestSave = latestSave.then(() => saveDifference(key, writes));
    return latestSave;
  }

  return {
    async getItem(key) {
      const writes = await readWritesWithRetry(key);
      writes.forEach((write) => savedWrites.set(write.id, write));
      return { writes };
    },
    setItem: (key, { writes }) => queueSave(key, writes),
    removeItem: (key) => queueSave(key, []),
    isSaved: (writeId) => savedWrites.has(writeId),
  };
}
