import { useCallback } from "react";
import { useLocalValue } from "@/data/useLocalValue";
import { eraseRecording } from "@/device/recordingStore";

export type VoiceNote = {
  /** Undefined while this device has no recording for the session. */
  durationMs: number | undefined;
  setDurationMs: (durationMs: number) => void;
  erase: () => Promise<void>;
};

/** A session's recording, which stays on this device under the session's id. */
export function useVoiceNote(sessionId: string): VoiceNote {
  const [durationMs, setDurationMs] = useLocalValue<number>(`voiceNoteDurationMs:${sessionId}`);
  const erase = useCallback(async () => {
    await eraseRecording(sessionId);
    setDurationMs(undefined);
  }, [sessionId, setDurationMs]);
  return { durationMs, setDurationMs, erase };
}
