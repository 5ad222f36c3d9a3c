import type { ReactElement } from "react";
import { z } from "zod";
import { signInWithPassword } from "@/data/auth/passwordAuth";
import { emailSchema } from "@/domain/records/fields";
import { routes } from "@/domain/routes";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { EmailField, PasswordField } from "./credentialFields";

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, "Enter your password.") });

export function SignInScreen(): ReactElement {
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: ({ email, password }) => signInWithPassword(email, password),
  });
  return (
    <FormScreen title="Welcome back" backHref={routes.welcome} form={form} submitLabel="Sign in">
      <Field form={form} name="email">
        {(input) => <EmailField {...input} />}
      </Field>
      <Field form={form} name="password">
        {(input) => (
          <PasswordField autoComplete="current-password" onSubmitEditing={form.submit} {...input} />
        )}
      </Field>
    </FormScreen>
  );
}
