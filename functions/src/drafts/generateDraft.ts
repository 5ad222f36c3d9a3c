import type { EncodedAudio } from "@/domain/callables/drafts";
import { resolveDraft } from "@/domain/coaching/resolveDraft";
import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { draftContentSchema, type DraftContent } from "@/domain/records/session";
import { bodySchema } from "@/domain/records/fields";
import { runWithTimeout } from "../assistant/runWithTimeout";
import { listRecords } from "../core/database";
import type { DogCaller } from "../core/guards";
import type { RequestContext } from "../core/handler";
import type { SessionAssistant } from "./sessionAssistant";

/** Covers transcription and drafting, and leaves the function time to store the outcome. */
const ASSISTANT_TIMEOUT_MS = 90_000;

export type GeneratedDraft = DraftContent & { transcript: string | null };

/** Rejects when the assistant fails, times out or returns content that could not be confirmed. */
export async function generateDraft(
  assistant: SessionAssistant,
  { notes, audio }: { notes: string; audio: EncodedAudio | null },
  { userId, dog, nowMs }: DogCaller & RequestContext,
): Promise<GeneratedDraft> {
  const [elements, assignments, skillLevels] = await Promise.all([
    listRecords({ collection: collections.elements(userId) }),
    listRecords({ collection: collections.assignments(dog.id) }),
    listRecords({ collection: collections.skillLevels(dog.id) }),
  ]);
  return runWithTimeout(ASSISTANT_TIMEOUT_MS, async (signal) => {
    const recording = audio && { bytes: Buffer.from(audio.base64, "base64"), mimeType: audio.mimeType };
    const transcript = recording && bodySchema.parse(await assistant.transcribe(recording, signal));
    const combinedNotes = [notes, transcript].filter(Boolean).join("\n\n");
    if (combinedNotes === "") throw new Error("Both notes and the transcript are empty");
    const request = { dogName: dog.name, notes: combinedNotes, elements, assignments, skillLevels };
    const content = draftContentSchema.parse(await assistant.draftSession(request, signal));
    const today = getLocalDate(nowMs, dog.timezone);
    resolveDraft(content, { elements, assignments, authorId: userId, today, nowMs });
    return { ...content, transcript };
  });
}
