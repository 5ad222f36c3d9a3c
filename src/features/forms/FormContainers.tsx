import { useState, type ReactElement } from "react";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { DiscardGuard } from "./DiscardGuard";
import type { FormStatus } from "./useAppForm";
import { useBlockSystemBack } from "./useBlockSystemBack";

type SubmitProps = { form: FormStatus; submitLabel: string };

function SubmitFooter({
  form,
  submitLabel,
  footer,
}: SubmitProps & Pick<ScreenProps, "footer">): ReactElement {
  return (
    <>
      <ErrorBanner message={form.submitError} />
      {/* Only text fields take the focus, so another invalid field can be off screen. */}
      {form.hasFieldErrors && (
        <Text variant="detail" color="danger" className="text-center">
          Check the marked fields above.
        </Text>
      )}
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
  // Leaving during a save would hide its failure, or let its success close another screen.
  useBlockSystemBack(form.isSubmitting);
  return (
    <Screen
      {...screenProps}
      isBackDisabled={form.isSubmitting}
      footer={<SubmitFooter form={form} submitLabel={submitLabel} footer={footer} />}
    >
      {children}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

type FormSheetProps = SheetProps &
  SubmitProps & {
    /** Hides the submit button while the sheet shows a step before its form. */
    isSubmitHidden?: boolean;
  };

/** A sheet with a submit button, the submit error and the discard question, which takes the button's place. */
export function FormSheet({
  form,
  submitLabel,
  isSubmitHidden = false,
  footer,
  title,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (form.hasUnsavedChanges) setIsConfirmingDiscard(true);
    else if (!form.isSubmitting) onClose();
  }

  const submitFooter = !isSubmitHidden && (
    <SubmitFooter form={form} submitLabel={submitLabel} footer={footer} />
  );
  const discardFooter = (
    <>
      <Banner tone="caution" message="Discard your changes?" />
      <Button label="Discard" variant="danger" onPress={onClose} />
      <Button label="Keep editing" variant="secondary" onPress={() => setIsConfirmingDiscard(false)} />
    </>
  );
  return (
    <Sheet title={title} onClose={requestClose} footer={isConfirmingDiscard ? discardFooter : submitFooter}>
      {children}
    </Sheet>
  );
}
