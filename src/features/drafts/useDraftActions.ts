import type { ReactElement } from "react";
import { callServer } from "@/data/callServer";
import { assertOnline } from "@/data/connectivity";
import { createId } from "@/data/ids";
import { readRecording } from "@/device/recordingStore";
import {
  draftSessionCallable,
  EMPTY_NOTES_MESSAGE,
  startManualDraftCallable,
} from "@/domain/callables/drafts";
import { recordUnbookedSessionCallable } from "@/domain/callables/sessions";
import { AppError } from "@/domain/errors";
import { useAssistantConsent } from "../assistant/useAssistantConsent";
import { useAction, type Action } from "../forms/useAction";
import { useUnbookedNotes } from "../sessions/useUnbookedNotes";
import { useVoiceNote } from "../voiceNotes/useVoiceNote";
import type { WriteUp } from "./writeUp";

type DraftActions = {
  assistantDraft: Action<[]>;
  manualDraft: Action<[]>;
  consentSheet: ReactElement | null;
};

export function useDraftActions({ sessionId, summary, session }: WriteUp, notes: string): DraftActions {
  const { requestConsent, consentSheet } = useAssistantConsent();
  const hasVoiceNote = useVoiceNote(sessionId).durationMs !== undefined;
  const unbookedNote = useUnbookedNotes().unbookedNotes.find((note) => note.sessionId === sessionId);

  async function ensureSession(): Promise<void> {
    if (session) return;
    const end = unbookedNote?.startedAt ?? Date.now();
    await callServer(recordUnbookedSessionCallable, { sessionId, dogId: summary.id, end });
  }

  const assistantDraft = useAction(async () => {
    if (notes.trim() === "" && !hasVoiceNote) throw new AppError("invalidInput", EMPTY_NOTES_MESSAGE);
    assertOnline();
    if (!(await requestConsent())) return;
    const audio = hasVoiceNote ? await readRecording(sessionId) : null;
    if (hasVoiceNote && !audio)
      throw new AppError("notFound", "The voice note is no longer on this device. Delete it and try again.");
    await ensureSession();
    await callServer(draftSessionCallable, { sessionId, requestId: createId(), notes, audio });
  });

  const manualDraft = useAction(async () => {
    await ensureSession();
    await callServer(startManualDraftCallable, { sessionId, requestId: createId() });
  });

  return { assistantDraft, manualDraft, consentSheet };
}
