import { useState, type ReactElement } from "react";
import { updateRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";

type AssistantConsent = {
  /** Resolves to whether the user allows the assistant. It asks only until they have allowed it once. */
  requestConsent: () => Promise<boolean>;
  /** Render this in the screen that calls `requestConsent`. */
  consentSheet: ReactElement | null;
};

export function useAssistantConsent(): AssistantConsent {
  const { userId, profile } = useCurrentUser();
  const [request, setRequest] = useState<{ resolve: (isAllowed: boolean) => void } | null>(null);

  async function requestConsent(): Promise<boolean> {
    if (profile.assistantConsentAt !== null) return true;
    return new Promise((resolve) => setRequest({ resolve }));
  }

  async function saveConsent(): Promise<void> {
    const fields = { assistantConsentAt: Date.now() };
    await updateRecord(collections.profiles, userId, fields, "Your choice about the assistant");
    request?.resolve(true);
  }

  function closeSheet(): void {
    // After `saveConsent` the promise is already settled, and this call has no effect.
    request?.resolve(false);
    setRequest(null);
  }

  const consentSheet = request && (
    <ConfirmSheet
      title="Use the assistant?"
      message="The handouts, notes and recordings you give it go to an outside AI service, along with your methodology and the dog's training plan when it drafts a session. Nothing it suggests is used until you confirm it."
      confirmLabel="Allow the assistant"
      cancelLabel="Not now"
      onConfirm={saveConsent}
      onClose={closeSheet}
    />
  );
  return { requestConsent, consentSheet };
}
