import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useRefusedWrites, useUnsentCount } from "@/data/syncState";
import { formatCount } from "@/domain/text";
import { signOutOfDevice } from "../account/signOutOfDevice";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";
import { useVoiceNoteCount } from "../voiceNotes/useVoiceNote";

function getSignOutWarning(
  unsavedCount: number,
  voiceNoteCount: number,
): { title: string; message: string } | null {
  if (unsavedCount > 0) {
    return {
      title: `${formatCount(unsavedCount, "change hasn't", "changes haven't")} synced`,
      message:
        "Signing out erases everything that is only on this device. To keep it, stay signed in until it has synced.",
    };
  }
  if (voiceNoteCount === 0) return null;
  return {
    title: `${formatCount(voiceNoteCount, "voice note")} will be erased`,
    message: "Voice notes are kept only on this device. Write up those sessions first if you need them.",
  };
}

/** Asks first when signing out would erase anything that the server does not have. */
export function SignOutButton(): ReactElement {
  const unsavedCount = useUnsentCount() + useRefusedWrites().length;
  const warning = getSignOutWarning(unsavedCount, useVoiceNoteCount());
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(signOutOfDevice);
  if (isConfirming && !warning) setIsConfirming(false);
  return (
    <>
      <ErrorBanner message={signOut.error} />
      <Button
        label="Sign out"
        variant="secondary"
        isBusy={signOut.isRunning}
        onPress={warning ? () => setIsConfirming(true) : signOut.run}
      />
      {isConfirming && warning && (
        <ConfirmSheet
          {...warning}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isDestructive
          onConfirm={signOutOfDevice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
