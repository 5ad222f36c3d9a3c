import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

export function createId(): string {
  // Hermes has no global crypto, so the random bytes are passed in.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
