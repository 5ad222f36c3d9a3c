import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { useCurrentUser } from "../account/CurrentUserContext";
import { showErrorToast } from "../forms/useAction";
import { appendHeldText, useHeldNoteSessionIds, useHeldText } from "./heldNotes";
import { saveSessionNotes } from "./saveSessionNotes";

function HeldNoteSync({ sessionId }: { sessionId: string }): null {
  const { userId } = useCurrentUser();
  const { data: storedNotes, status } = useDocument(collections.sessionNotes(userId), sessionId, {
    keepOffline: true,
  });
  const [heldText = "", setHeldText] = useHeldText(sessionId);

  const saveHeldText = useEffectEvent(async () => {
    const text = appendHeldText(storedNotes?.text ?? "", heldText);
    await saveSessionNotes(userId, { id: sessionId, text, updatedAt: Date.now() });
    setHeldText(undefined);
  });
  useEffect(() => {
    if (status === "ready") saveHeldText().catch(showErrorToast);
  }, [status]);
  return null;
}

/** Saves each held text as soon as its session's stored notes load, whichever screen is open. */
export function HeldNotesSync(): ReactElement[] {
  return useHeldNoteSessionIds().map((sessionId) => <HeldNoteSync key={sessionId} sessionId={sessionId} />);
}
