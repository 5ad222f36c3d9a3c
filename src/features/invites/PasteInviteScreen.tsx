import { router } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { parseInviteToken } from "@/domain/households/inviteLinks";
import { routes } from "@/domain/routes";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";

const pastedInviteSchema = z.object({
  token: z
    .string()
    .trim()
    .min(1, "Paste your invite link.")
    .transform(parseInviteToken)
    .pipe(z.string("That isn't a whole invite link. Copy all of it and paste it again.")),
});

export function PasteInviteScreen(): ReactElement {
  const form = useAppForm({
    schema: pastedInviteSchema,
    defaultValues: { token: "" },
    onSubmit: async ({ token }) => router.replace(routes.invite(token)),
  });
  return (
    <FormScreen title="Use an invite link" form={form} submitLabel="Continue">
      <Text color="soft">
        Paste the link from your trainer or the dog&apos;s owner. You&apos;ll see who invited you before you
        join.
      </Text>
      <Field form={form} name="token">
        {(input) => (
          <TextField
            label="Invite link"
            hint="You can paste the whole message."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            onSubmitEditing={form.submit}
            {...input}
          />
        )}
      </Field>
    </FormScreen>
  );
}
