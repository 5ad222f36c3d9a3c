import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Appends `chunks` to a file in the cache directory, so that a large export is never in memory at once.
 * Resolves to the function that opens the share sheet for it.
 */
export async function writeJsonFile(
  fileName: string,
  chunks: AsyncIterable<string>,
): Promise<() => Promise<void>> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  try {
    for await (const chunk of chunks) file.write(chunk, { append: true });
  } catch (error) {
    file.delete();
    throw error;
  }
  return () => shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}
