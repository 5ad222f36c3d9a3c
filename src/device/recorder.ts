import { PermissionsAndroid, Platform } from "react-native";
import { createSound } from "react-native-nitro-sound";
import {
  VOICE_ENCODING,
  type ActivePlayback,
  type ActiveRecording,
  type PlaybackListeners,
} from "./recorderTypes";
import { getRecordingFile } from "./recordingFiles";

const PROGRESS_INTERVAL_SECONDS = 0.25;
const STALL_CHECK_INTERVAL_MS = 2_000;

/** On iOS, `startRecorder` asks by itself and rejects on a denial. */
async function requestAndroidPermission(): Promise<boolean> {
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

/**
 * When a call or an alarm takes the microphone on iOS, the library only stops reporting progress. Scrolling
 * stops the reports too, so a stall is confirmed with `pauseRecorder`, which rejects unless it is recording.
 * Returns the function that stops watching.
 */
function watchForInterruption(sound: ReturnType<typeof createSound>, onInterrupt: () => void): () => void {
  let hasProgressed = false;
  sound.addRecordBackListener(() => {
    hasProgressed = true;
  });
  const timer = setInterval(() => {
    if (!hasProgressed)
      sound
        .pauseRecorder()
        .then(() => sound.resumeRecorder())
        .catch(onInterrupt);
    hasProgressed = false;
  }, STALL_CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    sound.removeRecordBackListener();
  };
}

/** Resolves to null when the microphone is denied. `onInterrupt` runs when the system ends the recording. */
export async function startRecording(
  recordingId: string,
  onInterrupt: () => void,
): Promise<ActiveRecording | null> {
  if (Platform.OS === "android" && !(await requestAndroidPermission())) return null;
  const file = getRecordingFile(recordingId);
  file.parentDirectory.create({ idempotent: true });
  // Both native recorders take a file path and not a URI.
  const filePath = decodeURI(file.uri.replace("file://", ""));
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  try {
    await sound.startRecorder(filePath, {
      AudioChannels: VOICE_ENCODING.channelCount,
      AudioSamplingRate: VOICE_ENCODING.sampleRateHz,
      AudioEncodingBitRate: VOICE_ENCODING.bitsPerSecond,
    });
  } catch (error) {
    if (String(error).includes("permission denied")) return null;
    throw error;
  }
  const stopWatching = watchForInterruption(sound, onInterrupt);
  return {
    async stop() {
      stopWatching();
      await sound.stopRecorder();
    },
  };
}

export async function startPlayback(
  recordingId: string,
  { onProgress, onEnd }: PlaybackListeners,
): Promise<ActivePlayback> {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
  sound.addPlaybackEndListener(onEnd);
  await sound.startPlayer(getRecordingFile(recordingId).uri);
  return {
    async stop() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
