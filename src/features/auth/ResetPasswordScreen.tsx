import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/Toast";
import { saveLinkIntent, type AuthLinkParams } from "@/data/auth/emailLinks";
import { resetPassword, verifyPasswordReset, type PasswordReset } from "@/data/auth/passwordAuth";
import { Field } from "../forms/Field";
import { useAppForm } from "../forms/useAppForm";
import { useRequest } from "../forms/useRequest";
import { resetNavigation } from "../shell/resetNavigation";
import { AuthFormScreen } from "./AuthFormScreen";
import { NewPasswordField, newPasswordSchema } from "./credentialFields";
import { NewLinkButton } from "./NewLinkButton";

const TITLE = "Reset your password";

function NewPasswordForm({ reset, params }: { reset: PasswordReset; params: AuthLinkParams }): ReactElement {
  const form = useAppForm({
    schema: z.object({ password: newPasswordSchema }),
    defaultValues: { password: "" },
    async onSubmit({ password }) {
      await saveLinkIntent(reset.email, params);
      await resetPassword(reset, password);
      showToast({ message: "Your new password is saved." });
      resetNavigation();
    },
  });
  return (
    <AuthFormScreen
      title={TITLE}
      heading="A fresh start"
      introduction={`Choose a new password for ${reset.email}.`}
      form={form}
      submitLabel="Save password"
    >
      <Field form={form} name="password">
        {(input) => <NewPasswordField onSubmitEditing={form.submit} {...input} />}
      </Field>
    </AuthFormScreen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<AuthLinkParams>();
  const { data: reset, error } = useRequest(`resetPassword:${params.oobCode}`, () =>
    verifyPasswordReset(params.oobCode),
  );
  if (reset) return <NewPasswordForm reset={reset} params={params} />;
  return (
    <Screen title={TITLE} footer={error && <NewLinkButton linkMode="resetPassword" />}>
      {error ? <EmptyState icon="link-variant-off" message={error} /> : <LoadState status="loading" />}
    </Screen>
  );
}
