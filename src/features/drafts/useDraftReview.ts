import { callServer } from "@/data/callServer";
import { useDocument } from "@/data/useQuery";
import { deleteRecord, saveRecord } from "@/data/writes";
import { playSuccessHaptic } from "@/device/haptics";
import { confirmDraftCallable, discardDraftCallable, recapTextSchema } from "@/domain/callables/drafts";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import type { LoadStatus } from "@/domain/loadStatus";
import type { Draft, DraftContent } from "@/domain/records/session";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useVoiceNote } from "../voiceNotes/useVoiceNote";
import { useAutosave } from "./useAutosave";

const WRITE_DESCRIPTION = "Your changes to a draft";

type DraftReview = {
  status: LoadStatus;
  content: DraftContent;
  changeContent: (changes: Partial<DraftContent>) => void;
  confirmDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
};

/** The trainer's edited copy of a ready draft, which is saved as they go. */
export function useDraftReview(draft: Draft): DraftReview {
  const { id: sessionId, requestId } = draft;
  const collection = collections.draftEdits(useCurrentUser().userId);
  const voiceNote = useVoiceNote(sessionId);
  const { data: edits, status } = useDocument(collection, sessionId, { keepOffline: true });
  const { assessments, assignmentChanges, recap } = edits?.requestId === requestId ? edits : draft;

  function saveEdits(edited: DraftContent, updatedAt: number): Promise<void> {
    const fields = { ...edited, recap: edited.recap.slice(0, LIMITS.bodyLength) };
    return saveRecord(collection, { ...fields, id: sessionId, requestId, updatedAt }, WRITE_DESCRIPTION);
  }

  const {
    value: content,
    setValue,
    flush,
  } = useAutosave(
    { value: { assessments, assignmentChanges, recap }, updatedAt: edits?.updatedAt },
    saveEdits,
  );

  async function confirmDraft(): Promise<void> {
    const recapIssue = recapTextSchema.safeParse(content.recap).error?.issues[0];
    if (recapIssue) throw new AppError("invalidInput", recapIssue.message);
    flush();
    await callServer(confirmDraftCallable, { sessionId, requestId, content });
    playSuccessHaptic();
    await Promise.all([voiceNote.erase(), deleteRecord(collection, sessionId, WRITE_DESCRIPTION)]);
  }

  async function discardDraft(): Promise<void> {
    flush();
    await callServer(discardDraftCallable, { sessionId, requestId });
    await deleteRecord(collection, sessionId, WRITE_DESCRIPTION);
  }

  return {
    status,
    content,
    changeContent: (changes) => setValue({ ...content, ...changes }),
    confirmDraft,
    discardDraft,
  };
}
