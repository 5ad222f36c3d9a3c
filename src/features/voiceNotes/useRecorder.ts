import { useEffect, useState } from "react";
import { showToast } from "@/components/ui/Toast";
import { startRecording } from "@/device/recorder";
import { LIMITS } from "@/domain/limits";
import { useAudioActivity, type AudioActivity } from "./useAudioActivity";
import { useVoiceNote } from "./useVoiceNote";

/** Anything shorter is a double tap, and its file may hold no audio. */
const MIN_DURATION_MS = 700;

export type Recorder = AudioActivity & { startedAt: number; isDenied: boolean };

/** Records a session's voice note. However the recording stops, it is kept. */
export function useRecorder(sessionId: string): Recorder {
  const voiceNote = useVoiceNote(sessionId);
  const [attempt, setAttempt] = useState({ startedAt: 0, isDenied: false });
  const activity = useAudioActivity(async (stopActivity) => {
    const recording = await startRecording(sessionId, () => {
      stopActivity();
      showToast({ message: "The recording was interrupted. What you said until then is saved." });
    });
    const startedAt = Date.now();
    setAttempt({ startedAt, isDenied: recording === null });
    if (!recording) return null;
    return {
      async stop() {
        const durationMs = Math.min(Date.now() - startedAt, LIMITS.voiceNoteMs);
        await recording.stop();
        if (durationMs < MIN_DURATION_MS) await voiceNote.erase();
        else voiceNote.setDurationMs(durationMs);
      },
    };
  });

  const { isActive, stop } = activity;
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => {
      stop();
      showToast({ message: "Recording stopped at 10 minutes." });
    }, LIMITS.voiceNoteMs);
    return () => clearTimeout(timer);
  }, [isActive, stop]);

  return { ...activity, ...attempt };
}
