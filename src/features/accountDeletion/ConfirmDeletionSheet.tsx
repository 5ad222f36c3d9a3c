import type { ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { requestAuthLink } from "@/data/auth/emailLinks";
import { signInWithPassword } from "@/data/auth/passwordAuth";
import { emailSchema } from "@/domain/records/fields";
import { credentialsSchema, EmailField, PasswordField } from "../auth/credentialFields";
import { Field } from "../forms/Field";
import { useAction } from "../forms/useAction";
import { useAppForm } from "../forms/useAppForm";

type ConfirmDeletionSheetProps = {
  /** Null when nobody is signed in, in which case the sheet asks for the address too. */
  signedInEmail: string | null;
  onSignedIn: () => Promise<void>;
  onLinkSent: (email: string) => void;
  onClose: () => void;
};

/** Asks for the fresh sign-in that deletion needs, by password or by an emailed link. */
export function ConfirmDeletionSheet({
  signedInEmail,
  onSignedIn,
  onLinkSent,
  onClose,
}: ConfirmDeletionSheetProps): ReactElement {
  const form = useAppForm({
    schema: credentialsSchema,
    defaultValues: { email: signedInEmail ?? "", password: "" },
    async onSubmit({ email, password }) {
      await signInWithPassword(email, password);
      await onSignedIn();
    },
  });
  const linkRequest = useAction(async () => {
    if (!(await form.trigger("email"))) return;
    const email = emailSchema.parse(form.getValues("email"));
    await requestAuthLink("signIn", email, { next: "deleteAccount" });
    onLinkSent(email);
  });
  const footer = (
    <>
      <ErrorBanner message={linkRequest.error ?? form.submitError} />
      <Button label="Delete my account" variant="danger" isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title="Confirm it's you" onClose={onClose} footer={footer}>
      <Text color="soft">Sign in once more to delete your account. This can&apos;t be undone.</Text>
      <Field form={form} name="email">
        {(input) => <EmailField readOnly={signedInEmail !== null} {...input} />}
      </Field>
      <Field form={form} name="password">
        {(input) => <PasswordField autoComplete="current-password" {...input} />}
      </Field>
      <Button
        label="No password? Email me a link"
        variant="plain"
        isCompact
        isBusy={linkRequest.isRunning}
        onPress={linkRequest.run}
      />
    </Sheet>
  );
}
