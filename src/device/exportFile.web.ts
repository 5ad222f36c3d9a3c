import { EXPORT_FILE_NAME, EXPORT_MIME_TYPE } from "./exportFileFormat";

let objectUrl = "";

/** Keeps each of `chunks` as a Blob, which the browser can move to disk. */
export async function writeExportFile(chunks: AsyncIterable<string>): Promise<void> {
  await eraseExportFile();
  const blobs: Blob[] = [];
  for await (const chunk of chunks) blobs.push(new Blob([chunk]));
  objectUrl = URL.createObjectURL(new Blob(blobs, { type: EXPORT_MIME_TYPE }));
}

/** Downloads the file. */
export async function shareExportFile(): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = objectUrl;
  anchor.download = EXPORT_FILE_NAME;
  anchor.click();
}

export async function eraseExportFile(): Promise<void> {
  URL.revokeObjectURL(objectUrl);
}
