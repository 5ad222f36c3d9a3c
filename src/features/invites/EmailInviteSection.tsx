import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { emailInviteCallable, type InviteReference } from "@/domain/callables/invites";
import { EmailField } from "../auth/credentialFields";
import { Field } from "../forms/Field";
import { useAppForm } from "../forms/useAppForm";

type EmailInviteSectionProps = { reference: InviteReference; contactEmail: string | null };

export function EmailInviteSection({ reference, contactEmail }: EmailInviteSectionProps): ReactElement {
  const form = useAppForm({
    schema: emailInviteCallable.input.pick({ email: true }),
    defaultValues: { email: contactEmail ?? "" },
    async onSubmit({ email }) {
      await callServer(emailInviteCallable, { ...reference, email });
      Keyboard.dismiss();
      showToast({ message: `Invite sent to ${email}.` });
    },
  });
  return (
    <Section title="Or send it by email">
      <Field form={form} name="email">
        {(input) => (
          <EmailField autoComplete="off" enterKeyHint="send" onSubmitEditing={form.submit} {...input} />
        )}
      </Field>
      <ErrorBanner message={form.submitError} />
      <Button
        label="Send email"
        icon="email-outline"
        variant="secondary"
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </Section>
  );
}
