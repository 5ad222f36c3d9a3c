import { useDocument } from "@/data/useQuery";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { LIMITS } from "@/domain/limits";
import { bodySchema } from "@/domain/records/fields";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useAutosave, type Autosave } from "./useAutosave";

export type SessionNotes = Autosave<string> & { error: string | undefined };

export function useSessionNotes(sessionId: string): SessionNotes {
  const collection = collections.sessionNotes(useCurrentUser().userId);
  const { data: storedNotes } = useDocument(collection, sessionId, { keepOffline: true });
  const notes = useAutosave(storedNotes?.text ?? "", (text) =>
    // While the field reports that the text is too long, the part that fits is still saved.
    saveRecord(
      collection,
      { id: sessionId, text: text.slice(0, LIMITS.bodyLength), updatedAt: Date.now() },
      "Your session notes",
    ),
  );
  const error = bodySchema.safeParse(notes.value).error?.issues[0]?.message;
  return { ...notes, error };
}
