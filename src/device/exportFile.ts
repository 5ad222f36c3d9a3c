import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { EXPORT_FILE_NAME, EXPORT_MIME_TYPE } from "./exportFileFormat";

function getExportFile(): File {
  return new File(Paths.cache, EXPORT_FILE_NAME);
}

/** Appends each of `chunks` as it arrives, so that a large export is never in memory at once. */
export async function writeExportFile(chunks: AsyncIterable<string>): Promise<void> {
  const file = getExportFile();
  file.create({ overwrite: true });
  for await (const chunk of chunks) file.write(chunk, { append: true });
}

export function shareExportFile(): Promise<void> {
  return shareAsync(getExportFile().uri, { mimeType: EXPORT_MIME_TYPE, UTI: "public.json" });
}

export async function eraseExportFile(): Promise<void> {
  const file = getExportFile();
  if (file.exists) file.delete();
}
