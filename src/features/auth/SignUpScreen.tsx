import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { requestAuthLink } from "@/data/auth/emailLinks";
import { signUpWithPassword } from "@/data/auth/passwordAuth";
import { pendingSignUp, signUpDetailsSchema } from "@/data/auth/pendingSignUp";
import type { Role } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { Field } from "../forms/Field";
import { useAppForm } from "../forms/useAppForm";
import { SignUpLegalLinks } from "../legal/LegalLinks";
import { AuthFormScreen, EmailSentBanner } from "./AuthFormScreen";
import { EmailField, NewPasswordField, newPasswordSchema } from "./credentialFields";

const ROLE_TEXTS: Record<Role, { heading: string; introduction: string }> = {
  family: { heading: "For your dog", introduction: "One daily list for everyone who helps." },
  trainer: {
    heading: "For your clients",
    introduction: "Your methods, in their daily list.",
  },
};

export function SignUpScreen(): ReactElement {
  const role = useLocalSearchParams<{ role?: string }>().role === "trainer" ? "trainer" : "family";
  const [usesPassword, setUsesPassword] = useState(true);
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const form = useAppForm({
    schema: signUpDetailsSchema.extend({ password: usesPassword ? newPasswordSchema : z.string() }),
    defaultValues: { role, displayName: "", email: "", password: "" },
    async onSubmit({ password, ...details }) {
      setSentEmail(null);
      if (usesPassword) return signUpWithPassword(details, password);
      await pendingSignUp.write(details);
      await requestAuthLink("signIn", details.email, { role });
      setSentEmail(details.email);
    },
  });
  const linkLabel = sentEmail ? "Send it again" : "Email me a link";
  return (
    <AuthFormScreen
      title="Create your account"
      {...ROLE_TEXTS[role]}
      form={form}
      submitLabel={usesPassword ? "Create account" : linkLabel}
    >
      <Field form={form} name="displayName">
        {(input) => (
          <TextField
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus("email")}
            {...input}
          />
        )}
      </Field>
      <Field form={form} name="email">
        {(input) => (
          <EmailField
            onSubmitEditing={usesPassword ? () => form.setFocus("password") : form.submit}
            {...input}
          />
        )}
      </Field>
      {usesPassword ? (
        <Field form={form} name="password">
          {(input) => <NewPasswordField onSubmitEditing={form.submit} {...input} />}
        </Field>
      ) : (
        <EmailSentBanner email={sentEmail} />
      )}
      <Button
        label={usesPassword ? "Email me a link instead" : "Choose a password instead"}
        icon={usesPassword ? "email-outline" : "lock-outline"}
        variant="secondary"
        onPress={() => setUsesPassword(!usesPassword)}
      />
      <Button
        label="I already have an account"
        variant="plain"
        isCompact
        onPress={() => router.push(routes.signIn)}
      />
      <SignUpLegalLinks />
    </AuthFormScreen>
  );
}
