import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { z } from "zod";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { createClientCallable } from "@/domain/callables/clients";
import { EMPTY_DOG_PROFILE_FORM_VALUES } from "@/domain/dogProfile/profileForm";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { EmailField } from "../auth/credentialFields";
import { DogProfileFields, useDogProfileSchema } from "../dogProfile/DogProfileFields";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";

const { name, contactEmail } = createClientCallable.input.shape;
const familySchema = z.object({
  name,
  contactEmail: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(contactEmail),
});

export function NewClientScreen(): ReactElement {
  const [ids] = useState(() => ({ householdId: createId(), dogId: createId() }));
  const profileSchema = useDogProfileSchema(useCurrentUser().profile.timezone);
  const form = useAppForm({
    schema: familySchema.extend({ profile: profileSchema }),
    defaultValues: { name: "", contactEmail: "", profile: EMPTY_DOG_PROFILE_FORM_VALUES },
    async onSubmit(values) {
      await callServer(createClientCallable, { ...values, ...ids });
      router.replace(routes.client(ids.householdId));
    },
  });
  return (
    <FormScreen title="New client" backHref={routes.clients} form={form} submitLabel="Add client">
      <Field form={form} name="name">
        {(input) => (
          <TextField
            label="Family name"
            hint="The family and their helpers see this name."
            autoCapitalize="words"
            autoCorrect={false}
            {...input}
          />
        )}
      </Field>
      <Field form={form} name="contactEmail">
        {(input) => (
          <EmailField autoComplete="off" hint="Optional, for their invite. Nothing is sent yet." {...input} />
        )}
      </Field>
      <Section title="Their dog" />
      <FormProvider {...form}>
        <DogProfileFields nameLabel="Dog's name" />
      </FormProvider>
    </FormScreen>
  );
}
