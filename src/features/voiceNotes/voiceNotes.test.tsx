import { act, screen, waitFor } from "@testing-library/react-native";
import { PermissionsAndroid, Platform } from "react-native";
import { createSound } from "react-native-nitro-sound";
import { eraseAllRecordings, readRecording } from "@/device/recordingStore";
import { LIMITS } from "@/domain/limits";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const sound = jest.mocked(createSound());

beforeEach(async () => {
  Object.values(sound).forEach((method) => method.mockClear());
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
  await eraseAllRecordings();
  const { dog } = signInWithDog("trainer");
  await renderApp(`/session/visit/notes?dogId=${dog.id}`);
});

async function recordFor(durationMs: number) {
  await pressButton("Record a voice note");
  await screen.findByRole("button", { name: "Stop recording" });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function recordVoiceNote() {
  await recordFor(3_000);
  await pressButton("Stop recording");
  await screen.findByRole("button", { name: "Play the voice note" });
}

test("records mono speech at 16 kHz and 32 kbit/s into the documents directory", async () => {
  await recordVoiceNote();

  expect(sound.startRecorder).toHaveBeenCalledWith("/mock/document/recordings/visit.m4a", {
    AudioChannels: 1,
    AudioSamplingRate: 16_000,
    AudioEncodingBitRate: 32_000,
  });
});

test("stops at 10 minutes and keeps the recording", async () => {
  await recordFor(LIMITS.voiceNoteMs);

  expect(await screen.findByText("10:00 · On this device")).toBeTruthy();
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test("a recording continues while only its progress reports have stopped", async () => {
  sound.addRecordBackListener.mockImplementationOnce(() => {});

  await recordFor(3_000);

  expect(sound.resumeRecorder).toHaveBeenCalledTimes(1);
  expect(sound.stopRecorder).not.toHaveBeenCalled();
});

test("a recording that the system interrupts is ended and kept", async () => {
  sound.addRecordBackListener.mockImplementationOnce(() => {});
  sound.pauseRecorder.mockRejectedValueOnce(new Error("Recorder is not recording"));

  await recordFor(60_000);

  expect(await screen.findByText("0:02 · On this device")).toBeTruthy();
});

test("a denied microphone leaves text notes", async () => {
  if (Platform.OS === "android") jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
  else sound.startRecorder.mockRejectedValueOnce(new Error("Recording permission denied."));

  await pressButton("Record a voice note");

  expect(await screen.findByText(/The microphone is off/)).toBeTruthy();
  expect(screen.getByLabelText("Notes")).toBeEnabled();
});

test("playback returns to the play button when it ends", async () => {
  await recordVoiceNote();
  await pressButton("Play the voice note");
  await screen.findByRole("button", { name: "Stop playing" });

  const [onEnd] = sound.addPlaybackEndListener.mock.calls[0];
  await act(async () => onEnd({ duration: 3_000, currentPosition: 3_000 }));

  expect(await screen.findByRole("button", { name: "Play the voice note" })).toBeTruthy();
});

test("the recording travels in the draft request", async () => {
  await recordVoiceNote();

  await pressButton("Draft with assistant");
  await pressButton("Allow the assistant");

  const audio = { base64: btoa("audio"), mimeType: "audio/mp4" };
  await waitFor(() =>
    expect(fakeBackend.callServer).toHaveBeenCalledWith("draftSession", expect.objectContaining({ audio })),
  );
});

test("eraseAllRecordings removes a stored recording", async () => {
  await recordVoiceNote();

  await eraseAllRecordings();

  expect(await readRecording("visit")).toBeNull();
});
