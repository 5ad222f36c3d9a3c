import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { LIMITS } from "@/domain/limits";

type NotesRecord = { id: string; text: string; updatedAt: number };

/** While the field reports that the text is too long, the part that fits is still saved. */
export function saveSessionNotes(userId: string, notes: NotesRecord): Promise<void> {
  const record = { ...notes, text: notes.text.slice(0, LIMITS.bodyLength) };
  return saveRecord(collections.sessionNotes(userId), record, "Your session notes");
}
