import { router } from "expo-router";
import type { ReactElement } from "react";
import { TextField } from "@/components/ui/TextField";
import { callServer } from "@/data/callServer";
import { removeClientCallable, renameClientCallable } from "@/domain/callables/clients";
import { unlinkTrainerCallable } from "@/domain/callables/households";
import type { Client } from "@/domain/households/clients";
import { hasFamilyJoined } from "@/domain/households/household";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";

type ClientSheetProps = { client: Client; onClose: () => void };

export function RenameClientSheet({ client, onClose }: ClientSheetProps): ReactElement {
  const form = useAppForm({
    schema: renameClientCallable.input.pick({ name: true }),
    defaultValues: { name: client.title },
    async onSubmit({ name }) {
      await callServer(renameClientCallable, { householdId: client.household.id, name });
      onClose();
    },
  });
  return (
    <FormSheet title="Rename client" form={form} submitLabel="Save" onClose={onClose}>
      <Field form={form} name="name">
        {(input) => (
          <TextField
            label="Family name"
            hint="The family and their helpers see this name."
            autoCapitalize="words"
            onSubmitEditing={form.submit}
            {...input}
          />
        )}
      </Field>
    </FormSheet>
  );
}

/** Ends the link with a family that has joined, and removes a client who never did. */
export function RemoveClientSheet({ client: { title, household }, onClose }: ClientSheetProps): ReactElement {
  const { userId } = useCurrentUser();
  const hasJoined = hasFamilyJoined(household);

  async function removeClient(): Promise<void> {
    if (hasJoined) await callServer(unlinkTrainerCallable, { householdId: household.id, trainerId: userId });
    else await callServer(removeClientCallable, { householdId: household.id });
    onClose();
    router.dismissTo(routes.clients);
  }

  const texts = hasJoined
    ? {
        title: `End the link with ${title}?`,
        message:
          "They keep the plan, history and recaps. You'll no longer see their dogs, and upcoming sessions are canceled.",
        confirmLabel: "End link",
      }
    : {
        title: `Remove ${title}?`,
        message:
          "Their dogs and plans are removed, upcoming sessions are canceled, and their invite stops working. This can't be undone.",
        confirmLabel: "Remove client",
      };
  return <ConfirmSheet {...texts} isDestructive onConfirm={removeClient} onClose={onClose} />;
}
