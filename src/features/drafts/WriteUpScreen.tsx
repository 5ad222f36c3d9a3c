import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { routes } from "@/domain/routes";
import { SessionFallback } from "../sessions/SessionFallback";
import { useSession } from "../sessions/useSession";
import { useUnbookedNotes } from "../sessions/useUnbookedNotes";
import { useClientSummary } from "../trainerHome/useClientSummaries";
import { ConfirmedStep } from "./ConfirmedStep";
import { NotesStep } from "./NotesStep";
import { ReviewStep } from "./ReviewStep";

/** Shows the step that the draft's state calls for, so a write-up resumes where it was left on any device. */
export function WriteUpScreen(): ReactElement {
  const { sessionId, dogId } = useLocalSearchParams<{ sessionId: string; dogId?: string }>();
  const { session, draft, status, isValidId } = useSession(sessionId);
  const { data: summary, status: summaryStatus } = useClientSummary(session?.dogId ?? dogId);

  const { removeUnbookedNote } = useUnbookedNotes();
  const areNotesFinished = draft !== null || session?.status === "cancelled";
  useEffect(() => {
    if (areNotesFinished) removeUnbookedNote(sessionId);
  }, [areNotesFinished, sessionId, removeUnbookedNote]);

  if (summaryStatus !== "ready") return <SessionFallback title="Session notes" status={summaryStatus} />;
  if (session && (session.status === "cancelled" || !summary))
    return <Redirect href={routes.session(sessionId)} />;
  // Notes open without waiting for the server, because a visit often ends where the signal is poor.
  const isAwaitingRecap = session?.status === "done" && !draft;
  if (!summary || !isValidId || isAwaitingRecap)
    return <SessionFallback title="Session notes" status={status} />;

  const writeUp = { sessionId, summary, session, draft };
  if (draft?.state === "confirmed") return <ConfirmedStep writeUp={writeUp} draft={draft} />;
  if (draft?.state === "ready") return <ReviewStep key={draft.requestId} writeUp={writeUp} draft={draft} />;
  return <NotesStep key={sessionId} writeUp={writeUp} />;
}
