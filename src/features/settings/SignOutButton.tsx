import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useRefusedWrites, useUnsentCount } from "@/data/syncState";
import { formatCount } from "@/domain/text";
import { signOutOfDevice } from "../account/signOutOfDevice";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";

/** Asks first when signing out would erase writes that the server does not have. */
export function SignOutButton(): ReactElement {
  const unsavedCount = useUnsentCount() + useRefusedWrites().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(signOutOfDevice);
  if (isConfirming && unsavedCount === 0) setIsConfirming(false);
  return (
    <>
      <ErrorBanner message={signOut.error} />
      <Button
        label="Sign out"
        variant="secondary"
        isBusy={signOut.isRunning}
        onPress={unsavedCount > 0 ? () => setIsConfirming(true) : signOut.run}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${formatCount(unsavedCount, "change hasn't", "changes haven't")} synced`}
          message="Signing out erases everything that is only on this device. To keep it, stay signed in until it has synced."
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
