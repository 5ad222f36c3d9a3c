import { setStringAsync as copyText } from "expo-clipboard";
import type { SharedLink, ShareResult } from "./shareTypes";

export { copyText };

export async function shareLink({ message, url }: SharedLink): Promise<ShareResult> {
  if (!navigator.share) {
    await copyText(url);
    return "copied";
  }
  try {
    await navigator.share({ text: message, url });
  } catch (error) {
    // The Web Share API rejects when the user closes the share sheet.
    if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
  }
  return "presented";
}
