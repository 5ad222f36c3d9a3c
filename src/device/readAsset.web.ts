import type { DocumentPickerAsset } from "expo-document-picker";

export function readAssetAsBase64({ file, name }: DocumentPickerAsset): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!file) throw new Error(`The picked asset "${name}" has no file property`);
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    // The data URL of an empty file has no comma.
    reader.onload = () => resolve(String(reader.result).split(",")[1] ?? "");
    reader.readAsDataURL(file);
  });
}
