import { AppError } from "@/domain/errors";
import {
  VOICE_ENCODING,
  type ActivePlayback,
  type ActiveRecording,
  type PlaybackListeners,
} from "./recorderTypes";
import { readRecording, saveRecordingBlob } from "./recordingStore.web";

// react-native-nitro-sound's exports resolve to its native entry in a browser, so this uses MediaRecorder itself.

async function openMicrophone(): Promise<MediaStream | null> {
  const { channelCount, sampleRateHz } = VOICE_ENCODING;
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount, sampleRate: sampleRateHz } });
  } catch {
    return null;
  }
}

/** Resolves to null when the microphone is denied or missing. `onInterrupt` runs when it is disconnected. */
export async function startRecording(
  recordingId: string,
  onInterrupt: () => void,
): Promise<ActiveRecording | null> {
  const stream = await openMicrophone();
  if (!stream) return null;
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: VOICE_ENCODING.bitsPerSecond });
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  for (const track of stream.getTracks()) track.onended = onInterrupt;
  recorder.start();
  return {
    async stop() {
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      await saveRecordingBlob(recordingId, await recordedBlob);
    },
  };
}

export async function startPlayback(
  recordingId: string,
  { onProgress, onEnd }: PlaybackListeners,
): Promise<ActivePlayback> {
  const recording = await readRecording(recordingId);
  if (!recording) throw new AppError("notFound");
  const audio = new Audio(`data:${recording.mimeType};base64,${recording.base64}`);
  audio.ontimeupdate = () => onProgress(audio.currentTime * 1_000);
  audio.onended = onEnd;
  await audio.play();
  return {
    async stop() {
      audio.ontimeupdate = null;
      audio.pause();
    },
  };
}
