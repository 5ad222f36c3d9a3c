import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { DiscardGuard, DiscardSheet } from "./DiscardGuard";
import type { FormStatus } from "./useAppForm";

type SubmitProps = { form: FormStatus; submitLabel: string };

function SubmitFooter({
  form,
  submitLabel,
  footer,
}: SubmitProps & Pick<ScreenProps, "footer">): ReactElement {
  return (
    <>
      <ErrorBanner message={form.submitError} />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
      {footer}
    </>
  );
}

/** An inner screen with a pinned submit button, the submit error and the discard question. */
export function FormScreen({
  form,
  submitLabel,
  footer,
  children,
  ...screenProps
}: ScreenProps & SubmitProps): ReactElement {
  return (
    <Screen {...screenProps} footer={<SubmitFooter form={form} submitLabel={submitLabel} footer={footer} />}>
      {children}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

/** A sheet with a submit button, the submit error and the discard question. */
export function FormSheet({
  form,
  submitLabel,
  footer,
  title,
  onClose,
  children,
}: SheetProps & SubmitProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={form.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<SubmitFooter form={form} submitLabel={submitLabel} footer={footer} />}
    >
      {children}
      {/* iOS presents a second modal only from inside the first. */}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
