import { useLocalValue } from "@/data/useLocalValue";

/**
 * The id under which this device holds notes for a session that the server does not have yet. It lets the
 * briefing lead back to those notes, offline too.
 */
export function useUnbookedSessionId(dogId: string): ReturnType<typeof useLocalValue<string>> {
  return useLocalValue<string>(`unbookedSessionId:${dogId}`);
}
