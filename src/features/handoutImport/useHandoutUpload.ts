import { router, useNavigation } from "expo-router";
import { useState, type ReactElement } from "react";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { assertOnline } from "@/data/connectivity";
import { pickDocument, type PickedDocument } from "@/device/pickDocument";
import { getCapabilitiesCallable } from "@/domain/callables/accounts";
import { parseImportCallable } from "@/domain/callables/methodology";
import { HANDOUT_MIME_TYPES, validateHandoutFile } from "@/domain/methodology/handoutFile";
import { useAssistantConsent } from "../assistant/useAssistantConsent";
import { useAction, type Action } from "../forms/useAction";
import { methodologyRoutes } from "../methodology/methodologyRoutes";
import { runWithPaywall } from "../paywall/paywallRequest";

export type UploadProgress = { fileName: string; stage: "opening" | "parsing" };

type HandoutUpload = Action<[]> & { progress: UploadProgress | null; consentSheet: ReactElement | null };

type UploadOptions = {
  isAssistantEnabled: boolean;
  /** Undefined until the server has reported its capabilities. */
  hasAssistant: boolean | undefined;
};

/** Picks a file, sends it to `parseImport` and opens its review. */
export function useHandoutUpload({ isAssistantEnabled, hasAssistant }: UploadOptions): HandoutUpload {
  const navigation = useNavigation();
  const { requestConsent, consentSheet } = useAssistantConsent();
  const [progress, setProgress] = useState<UploadProgress | null>(null);

  async function uploadDocument(
    { name: fileName, readBase64 }: PickedDocument,
    usesAssistant: boolean,
  ): Promise<void> {
    setProgress({ fileName, stage: "opening" });
    const contentBase64 = await readBase64();
    setProgress({ fileName, stage: "parsing" });
    const { importId } = await callServer(parseImportCallable, { fileName, contentBase64, usesAssistant });
    const reviewHref = methodologyRoutes.review(importId);
    if (navigation.isFocused()) router.replace(reviewHref);
    else
      showToast({
        message: `${fileName} is ready.`,
        action: { label: "Review", onPress: () => router.push(reviewHref) },
      });
  }

  const upload = useAction(async () => {
    assertOnline();
    const document = await pickDocument(Object.values(HANDOUT_MIME_TYPES));
    if (!document) return;
    validateHandoutFile(document.name, document.byteCount);
    const usesAssistant =
      isAssistantEnabled && (hasAssistant ?? (await callServer(getCapabilitiesCallable, {})).hasAssistant);
    if (usesAssistant && !(await requestConsent())) return;
    // After a purchase only the upload repeats, so the file is not picked twice.
    await runWithPaywall(() => uploadDocument(document, usesAssistant)).finally(() => setProgress(null));
  });

  return { ...upload, progress, consentSheet };
}
