import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { bodySchema } from "@/domain/records/fields";
import { useCurrentUser } from "../account/CurrentUserContext";
import { appendHeldText, useHeldText } from "./heldNotes";
import { saveSessionNotes } from "./saveSessionNotes";
import { useAutosave, type Autosave } from "./useAutosave";

export type SessionNotes = Autosave<string> & { isLoaded: boolean; error: string | undefined };

/** Edits a session's stored notes or, until they have loaded, its held text. */
export function useSessionNotes(sessionId: string): SessionNotes {
  const { userId } = useCurrentUser();
  const { data: storedNotes, status } = useDocument(collections.sessionNotes(userId), sessionId, {
    keepOffline: true,
  });
  const [heldText = "", setHeldText] = useHeldText(sessionId);
  const autosave = useAutosave(
    { value: appendHeldText(storedNotes?.text ?? "", heldText), updatedAt: storedNotes?.updatedAt },
    (text, updatedAt) => saveSessionNotes(userId, { id: sessionId, text, updatedAt }),
  );

  const isLoaded = status === "ready";
  const notes = isLoaded ? autosave : { ...autosave, value: heldText, setValue: setHeldText };
  return { ...notes, isLoaded, error: bodySchema.safeParse(notes.value).error?.issues[0]?.message };
}
