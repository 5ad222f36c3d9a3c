import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { TextField } from "@/components/ui/TextField";
import { signUpDetailsSchema, signUpWithPassword } from "@/data/auth/passwordAuth";
import { routes } from "@/domain/routes";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { EmailField, PasswordField } from "./credentialFields";

const signUpSchema = signUpDetailsSchema.extend({ password: z.string().min(8, "Use 8 characters or more.") });

export function SignUpScreen(): ReactElement {
  const { role } = useLocalSearchParams<{ role?: string }>();
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: {
      role: role === "trainer" ? "trainer" : "family",
      displayName: "",
      email: "",
      password: "",
    },
    onSubmit: ({ password, ...details }) => signUpWithPassword(details, password),
  });
  return (
    <FormScreen
      title="Create your account"
      backHref={routes.welcome}
      form={form}
      submitLabel="Create account"
    >
      <Field form={form} name="displayName">
        {(input) => <TextField label="Your name" autoComplete="name" {...input} />}
      </Field>
      <Field form={form} name="email">
        {(input) => <EmailField {...input} />}
      </Field>
      <Field form={form} name="password">
        {(input) => (
          <PasswordField
            autoComplete="new-password"
            hint="8 characters or more."
            onSubmitEditing={form.submit}
            {...input}
          />
        )}
      </Field>
    </FormScreen>
  );
}
