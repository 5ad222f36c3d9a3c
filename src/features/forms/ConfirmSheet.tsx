import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useAction } from "./useAction";

type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet shows its progress and failure, and calls `onClose` when it succeeds. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}>;

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });

  function closeUnlessRunning(): void {
    if (!confirmation.isRunning) onClose();
  }

  const footer = (
    <>
      <ErrorBanner message={confirmation.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isBusy={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={confirmation.isRunning} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={closeUnlessRunning} footer={footer}>
      <Text color="soft">{message}</Text>
      {children}
    </Sheet>
  );
}
