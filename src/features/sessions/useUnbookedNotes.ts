import { useLocalValue } from "@/data/useLocalValue";

/** Identifies notes or a recording that were started without a booked session and have no draft yet. */
export type UnbookedNote = { sessionId: string; dogId: string; startedAt: number };

type UnbookedNotes = {
  unbookedNotes: UnbookedNote[];
  /** Does nothing when `sessionId` is already listed. */
  addUnbookedNote: (sessionId: string, dogId: string) => void;
  removeUnbookedNote: (sessionId: string) => void;
};

/** This device's list of unbooked notes, by which the briefing leads back to them, offline too. */
export function useUnbookedNotes(): UnbookedNotes {
  const [unbookedNotes = [], setUnbookedNotes] = useLocalValue<UnbookedNote[]>("unbookedNotes");
  const isListed = (sessionId: string): boolean => unbookedNotes.some((note) => note.sessionId === sessionId);
  return {
    unbookedNotes,
    addUnbookedNote(sessionId, dogId) {
      if (!isListed(sessionId))
        setUnbookedNotes([...unbookedNotes, { sessionId, dogId, startedAt: Date.now() }]);
    },
    removeUnbookedNote(sessionId) {
      if (isListed(sessionId)) setUnbookedNotes(unbookedNotes.filter((note) => note.sessionId !== sessionId));
    },
  };
}
