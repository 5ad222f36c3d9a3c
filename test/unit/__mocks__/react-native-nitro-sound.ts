import { File } from "expo-file-system";

// Records into jest-expo's in-memory file system. Jest applies it to every test.

let progressTimer: ReturnType<typeof setInterval>;

const fakeSound = {
  startRecorder: jest.fn(async (filePath: string) => new File(`file://${filePath}`).write("audio")),
  pauseRecorder: jest.fn(async () => "Recorder paused"),
  resumeRecorder: jest.fn(),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn((onProgress: () => void) => {
    progressTimer = setInterval(onProgress, 250);
  }),
  removeRecordBackListener: jest.fn(() => clearInterval(progressTimer)),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};

export function createSound() {
  return fakeSound;
}
