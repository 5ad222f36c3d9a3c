import { v4 as createUuid } from "uuid";

// A browser has its own crypto, which keeps expo-crypto out of the first bundle.
export function createId(): string {
  return createUuid();
}
