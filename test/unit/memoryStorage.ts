import type { KeyValueStorage } from "@/data/keyValueStorage";

export type StorageOperation = "read" | "write" | "remove";

/** An in-memory AsyncStorage. `beforeOperation` can delay an operation or fail it by throwing. */
export function createMemoryStorage(
  values = new Map<string, string>(),
  beforeOperation: (operation: StorageOperation) => void | Promise<void> = () => {},
): KeyValueStorage {
  return {
    async getAllKeys() {
      await beforeOperation("read");
      return [...values.keys()];
    },
    async getItem(key) {
      await beforeOperation("read");
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      await beforeOperation("write");
      values.set(key, value);
    },
    async removeItem(key) {
      await beforeOperation("remove");
      values.delete(key);
    },
  };
}
