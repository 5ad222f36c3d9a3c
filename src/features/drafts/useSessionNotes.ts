import { useEffect, useEffectEvent } from "react";
import { useLocalValue } from "@/data/useLocalValue";
import { useDocument } from "@/data/useQuery";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { LIMITS } from "@/domain/limits";
import { bodySchema } from "@/domain/records/fields";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useAutosave, type Autosave } from "./useAutosave";

export type SessionNotes = Autosave<string> & { isLoaded: boolean; error: string | undefined };

/**
 * Text that is typed before the stored notes have loaded is held on the device and appended once they have,
 * so that it cannot replace notes from another device.
 */
export function useSessionNotes(sessionId: string): SessionNotes {
  const collection = collections.sessionNotes(useCurrentUser().userId);
  const { data: storedNotes, status } = useDocument(collection, sessionId, { keepOffline: true });
  const [heldText = "", setHeldText] = useLocalValue<string>(`heldSessionNotes:${sessionId}`);

  const autosave = useAutosave([storedNotes?.text, heldText].filter(Boolean).join("\n\n"), async (text) => {
    // While the field reports that the text is too long, the part that fits is still saved.
    const record = { id: sessionId, text: text.slice(0, LIMITS.bodyLength), updatedAt: Date.now() };
    await saveRecord(collection, record, "Your session notes");
    setHeldText(undefined);
  });

  const isLoaded = status === "ready";
  const canAppendHeldText = isLoaded && heldText !== "";
  const saveMergedText = useEffectEvent(() => {
    autosave.setValue(autosave.value);
    autosave.flush();
  });
  useEffect(() => {
    if (canAppendHeldText) saveMergedText();
  }, [canAppendHeldText]);

  const notes = isLoaded ? autosave : { ...autosave, value: heldText, setValue: setHeldText };
  return { ...notes, isLoaded, error: bodySchema.safeParse(notes.value).error?.issues[0]?.message };
}
