import { useCallback } from "react";
import { useLocalValue, useLocalValueIds } from "@/data/useLocalValue";
import { eraseRecording } from "@/device/recordingStore";

const DURATION_KEY_PREFIX = "voiceNoteDurationMs:";

export type VoiceNote = {
  /** Undefined while this device has no recording for the session. */
  durationMs: number | undefined;
  setDurationMs: (durationMs: number) => void;
  erase: () => Promise<void>;
};

/** A session's recording, which stays on this device under the session's id. */
export function useVoiceNote(sessionId: string): VoiceNote {
  const [durationMs, setDurationMs] = useLocalValue<number>(`${DURATION_KEY_PREFIX}${sessionId}`);
  const erase = useCallback(async () => {
    await eraseRecording(sessionId);
    setDurationMs(undefined);
  }, [sessionId, setDurationMs]);
  return { durationMs, setDurationMs, erase };
}

/** Counts the recordings that exist only on this device. */
export function useVoiceNoteCount(): number {
  return useLocalValueIds(DURATION_KEY_PREFIX).length;
}
