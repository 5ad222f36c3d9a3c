import { useLocalValue, useLocalValueIds } from "@/data/useLocalValue";

// Text that is typed before a session's stored notes have loaded is held on the device and appended once they
// have, so that it cannot replace notes from another device.

const NAME_PREFIX = "heldSessionNotes:";

export function useHeldText(sessionId: string): ReturnType<typeof useLocalValue<string>> {
  return useLocalValue<string>(`${NAME_PREFIX}${sessionId}`);
}

export function useHeldNoteSessionIds(): string[] {
  return useLocalValueIds(NAME_PREFIX);
}

/** Idempotent, because `heldText` is cleared only after the result is saved. */
export function appendHeldText(storedText: string, heldText: string): string {
  return storedText.endsWith(heldText.trim())
    ? storedText
    : [storedText, heldText].filter(Boolean).join("\n\n");
}
