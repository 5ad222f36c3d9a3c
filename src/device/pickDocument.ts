import { getDocumentAsync } from "expo-document-picker";
import { readAssetAsBase64 } from "./readAsset";

export type PickedDocument = { name: string; byteCount: number; readBase64: () => Promise<string> };

/** Opens the system's file picker and resolves to null when it is canceled. The content is read only on request. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return { name: asset.name, byteCount: asset.size ?? 0, readBase64: () => readAssetAsBase64(asset) };
}
