/** The part of AsyncStorage that the store uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export async function listKeysWithPrefix(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}
