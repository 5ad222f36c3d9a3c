import { Platform, Share } from "react-native";
import type { SharedLink, ShareResult } from "./shareTypes";

export { setStringAsync as copyText } from "expo-clipboard";

export async function shareLink({ message, url }: SharedLink): Promise<ShareResult> {
  // Android ignores the url field.
  await Share.share(Platform.OS === "ios" ? { message, url } : { message: `${message}\n${url}` });
  return "presented";
}
