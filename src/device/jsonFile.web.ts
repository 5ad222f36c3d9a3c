const OBJECT_URL_LIFETIME_MS = 60_000;

/** Keeps each chunk as a Blob, which the browser can move to disk. Resolves to the function that downloads the file. */
export async function writeJsonFile(
  fileName: string,
  chunks: AsyncIterable<string>,
): Promise<() => Promise<void>> {
  const blobs: Blob[] = [];
  for await (const chunk of chunks) blobs.push(new Blob([chunk]));
  return async () => {
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob(blobs, { type: "application/json" }));
    anchor.download = fileName;
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
  };
}
