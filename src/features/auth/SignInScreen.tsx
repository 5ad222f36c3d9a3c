import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { requestAuthLink } from "@/data/auth/emailLinks";
import { signInWithPassword } from "@/data/auth/passwordAuth";
import { authLinkModeSchema, type AuthLinkMode } from "@/domain/authLinks";
import { emailSchema } from "@/domain/records/fields";
import { Field } from "../forms/Field";
import { useAppForm } from "../forms/useAppForm";
import { AuthFormScreen, EmailSentBanner } from "./AuthFormScreen";
import { credentialsSchema, EmailField, PasswordField } from "./credentialFields";

const LINK_TEXTS: Record<AuthLinkMode, { heading: string; introduction: string }> = {
  signIn: { heading: "No password needed", introduction: "We'll email you a link that signs you in." },
  resetPassword: {
    heading: "Reset your password",
    introduction: "We'll email you a link to set a new one.",
  },
};

/** `linkMode` is null for the password form. The typed address moves along to the next form. */
type SignInStep = { linkMode: AuthLinkMode | null; email: string };

type StepProps = { initialEmail: string; onChangeStep: (step: SignInStep) => void };

function PasswordForm({ initialEmail, onChangeStep }: StepProps): ReactElement {
  const form = useAppForm({
    schema: credentialsSchema,
    defaultValues: { email: initialEmail, password: "" },
    onSubmit: ({ email, password }) => signInWithPassword(email, password),
  });
  function showLinkForm(linkMode: AuthLinkMode): void {
    onChangeStep({ linkMode, email: form.getValues("email") });
  }
  return (
    <AuthFormScreen
      title="Sign in"
      heading="Welcome back"
      introduction="Pick up where you left off."
      form={form}
      submitLabel="Sign in"
    >
      <Field form={form} name="email">
        {(input) => (
          <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus("password")} {...input} />
        )}
      </Field>
      <Field form={form} name="password">
        {(input) => (
          <PasswordField autoComplete="current-password" onSubmitEditing={form.submit} {...input} />
        )}
      </Field>
      <Button
        label="Email me a link instead"
        icon="email-outline"
        variant="secondary"
        onPress={() => showLinkForm("signIn")}
      />
      <Button
        label="Forgot your password?"
        variant="plain"
        isCompact
        onPress={() => showLinkForm("resetPassword")}
      />
    </AuthFormScreen>
  );
}

function LinkForm({
  linkMode,
  initialEmail,
  onChangeStep,
}: StepProps & { linkMode: AuthLinkMode }): ReactElement {
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const form = useAppForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      setSentEmail(null);
      await requestAuthLink(linkMode, email);
      setSentEmail(email);
    },
  });
  return (
    <AuthFormScreen
      title="Sign in"
      {...LINK_TEXTS[linkMode]}
      form={form}
      submitLabel={sentEmail ? "Send it again" : "Email me a link"}
    >
      <Field form={form} name="email">
        {(input) => <EmailField onSubmitEditing={form.submit} {...input} />}
      </Field>
      <EmailSentBanner email={sentEmail} />
      <Button
        label="Use my password instead"
        variant="plain"
        isCompact
        onPress={() => onChangeStep({ linkMode: null, email: form.getValues("email") })}
      />
    </AuthFormScreen>
  );
}

export function SignInScreen(): ReactElement {
  const params = useLocalSearchParams<{ linkMode?: string }>();
  const [{ linkMode, email }, setStep] = useState<SignInStep>({
    linkMode: authLinkModeSchema.safeParse(params.linkMode).data ?? null,
    email: "",
  });
  if (linkMode === null) return <PasswordForm initialEmail={email} onChangeStep={setStep} />;
  return <LinkForm linkMode={linkMode} initialEmail={email} onChangeStep={setStep} />;
}
