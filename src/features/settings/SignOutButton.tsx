import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useRefusedWrites, useUnsentCount } from "@/data/syncState";
import { formatCount } from "@/domain/text";
import { signOutOfDevice } from "../account/signOutOfDevice";
import { useHeldNoteSessionIds } from "../drafts/heldNotes";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";
import { useUnbookedNotes } from "../sessions/useUnbookedNotes";
import { useVoiceNoteCount } from "../voiceNotes/useVoiceNote";

function useSignOutWarning(): { title: string; message: string } | null {
  const unsavedCount = useUnsentCount() + useRefusedWrites().length + useHeldNoteSessionIds().length;
  const voiceNoteCount = useVoiceNoteCount();
  const { unbookedNotes } = useUnbookedNotes();
  if (unsavedCount > 0) {
    return {
      title: `${formatCount(unsavedCount, "change hasn't", "changes haven't")} synced`,
      message:
        "Signing out erases everything that is only on this device. To keep it, stay signed in until it has synced.",
    };
  }
  if (voiceNoteCount > 0) {
    return {
      title: `${formatCount(voiceNoteCount, "voice note")} will be erased`,
      message: "Voice notes are kept only on this device. Write up those sessions first if you need them.",
    };
  }
  if (unbookedNotes.length === 0) return null;
  return {
    title: "You have unfinished notes",
    message:
      "Notes from an unbooked visit can't be opened after you sign out. Write them up first, from the dog's briefing.",
  };
}

/** Asks first when signing out would erase anything that the server does not have. */
export function SignOutButton(): ReactElement {
  const warning = useSignOutWarning();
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
