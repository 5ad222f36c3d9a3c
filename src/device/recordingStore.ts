import type { EncodedAudio } from "@/domain/callables/drafts";
import { getRecordingFile, getRecordingsDirectory } from "./recordingFiles";

/** Resolves to null when the device no longer has the recording. */
export async function readRecording(recordingId: string): Promise<EncodedAudio | null> {
  const file = getRecordingFile(recordingId);
  return file.exists ? { base64: await file.base64(), mimeType: "audio/mp4" } : null;
}

export async function eraseRecording(recordingId: string): Promise<void> {
  const file = getRecordingFile(recordingId);
  if (file.exists) file.delete();
}

export async function eraseAllRecordings(): Promise<void> {
  const directory = getRecordingsDirectory();
  if (directory.exists) directory.delete();
}
