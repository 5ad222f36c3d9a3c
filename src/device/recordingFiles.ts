import { Directory, File, Paths } from "expo-file-system";

/** Beneath the documents directory, because the system may empty the cache directory at any time. */
export function getRecordingsDirectory(): Directory {
  return new Directory(Paths.document, "recordings");
}

export function getRecordingFile(recordingId: string): File {
  return new File(getRecordingsDirectory(), `${recordingId}.m4a`);
}
