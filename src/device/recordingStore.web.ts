import type { EncodedAudio } from "@/domain/callables/drafts";

// Recordings are kept in the browser's Cache Storage, because localStorage holds only 5 MiB of text.
const CACHE_NAME = "treatpouch-recordings";

function getCacheKey(recordingId: string): string {
  return `/recordings/${recordingId}`;
}

export async function saveRecordingBlob(recordingId: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(recordingId), new Response(blob));
}

/** Resolves to null when the browser no longer has the recording. */
export async function readRecording(recordingId: string): Promise<EncodedAudio | null> {
  const response = await caches.match(getCacheKey(recordingId), { cacheName: CACHE_NAME });
  if (!response) return null;
  const blob = await response.blob();
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  return { base64: dataUrl.slice(dataUrl.lastIndexOf(",") + 1), mimeType: blob.type };
}

export async function eraseRecording(recordingId: string): Promise<void> {
  // A page served over plain HTTP has no Cache Storage, and no microphone either.
  const cache = await window.caches?.open(CACHE_NAME);
  await cache?.delete(getCacheKey(recordingId));
}

export async function eraseAllRecordings(): Promise<void> {
  await window.caches?.delete(CACHE_NAME);
}
