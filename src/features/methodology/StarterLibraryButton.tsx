import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button, type ButtonVariant } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { addStarterLibraryCallable } from "@/domain/callables/methodology";
import { useAction } from "../forms/useAction";

export function StarterLibraryButton({ variant = "secondary" }: { variant?: ButtonVariant }): ReactElement {
  const addition = useAction(async () => {
    const { addedCount } = await callServer(addStarterLibraryCallable, {});
    showToast({
      message:
        addedCount > 0
          ? "Starter library added. It's yours to edit."
          : "You already have the starter library.",
    });
  });
  return (
    <>
      <ErrorBanner message={addition.error} />
      <Button
        label="Add the starter library"
        variant={variant}
        isBusy={addition.isRunning}
        onPress={addition.run}
      />
    </>
  );
}
