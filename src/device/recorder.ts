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

/** On iOS, `startRecorder` asks by itself and rejects on a denial. */
async function requestAndroidPermission(): Promise<boolean> {
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

/** Resolves to null when the microphone is denied. */
export async function startRecording(recordingId: string): Promise<ActiveRecording | null> {
  if (Platform.OS === "android" && !(await requestAndroidPermission())) return null;
  const file = getRecordingFile(recordingId);
  file.parentDirectory.create({ idempotent: true });
  // Both native recorders take a file path and not a URI.
  const filePath = decodeURI(file.uri.replace("file://", ""));
  const sound = createSound();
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
  return {
    async stop() {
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
