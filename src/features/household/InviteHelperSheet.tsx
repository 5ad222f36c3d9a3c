import { router } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { shortTextSchema } from "@/domain/records/fields";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { useCreateInvite } from "../invites/useCreateInvite";

type InviteHelperSheetProps = { householdId: string; onClose: () => void };

export function InviteHelperSheet({ householdId, onClose }: InviteHelperSheetProps): ReactElement {
  const createInvite = useCreateInvite(householdId);
  const form = useAppForm({
    schema: z.object({ label: shortTextSchema }),
    defaultValues: { label: "" },
    async onSubmit({ label }) {
      const href = await createInvite({ label });
      onClose();
      router.push(href);
    },
  });
  return (
    <FormSheet title="Invite a helper" form={form} submitLabel="Create invite link" onClose={onClose}>
      <Text color="soft">
        A partner, roommate or walker sees the same list and logs what they do. They can&apos;t change the
        plan.
      </Text>
      <Field form={form} name="label">
        {(input) => (
          <TextField
            label="Their name (optional)"
            autoCapitalize="words"
            onSubmitEditing={form.submit}
            {...input}
          />
        )}
      </Field>
    </FormSheet>
  );
}
