import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { z } from "zod";
import { useFormatter } from "@/components/FormatterContext";
import { goBack } from "@/components/navigation";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { updateRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { createDogProfileFormValues } from "@/domain/dogProfile/profileForm";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { DogRoute } from "../dogs/DogRoute";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { useEnsureCanEdit } from "../plan/useEnsureCanEdit";
import { DogProfileFields, useDogProfileSchema } from "./DogProfileFields";

const TITLE = "Edit profile";

function EditDogForm({ dog }: { dog: Dog }): ReactElement {
  const ensureCanEdit = useEnsureCanEdit(dog);
  const profileHref = routes.dogProfile(dog.id);
  const form = useAppForm({
    schema: z.object({ profile: useDogProfileSchema(dog.timezone) }),
    defaultValues: { profile: createDogProfileFormValues(dog, useFormatter()) },
    async onSubmit({ profile }) {
      await ensureCanEdit();
      await updateRecord(collections.dogs, dog.id, profile, `Your change to ${profile.name}'s profile`);
      goBack(profileHref);
    },
  });
  return (
    <FormScreen title={TITLE} backHref={profileHref} form={form} submitLabel="Save">
      <FormProvider {...form}>
        <DogProfileFields />
      </FormProvider>
      <Field form={form} name="profile.notes">
        {(input) => (
          <TextField
            label="Notes (optional)"
            placeholder="Favorite treats, allergies, habits"
            multiline
            {...input}
          />
        )}
      </Field>
      <Section title="Safety card">
        <Text color="soft">Everyone who helps can open this from Today.</Text>
      </Section>
      <Field form={form} name="profile.safety.triggers">
        {(input) => (
          <TextField
            label="Triggers"
            placeholder="What to steer clear of, and what helps"
            multiline
            {...input}
          />
        )}
      </Field>
      <Field form={form} name="profile.safety.equipment">
        {(input) => (
          <TextField label="Equipment" placeholder="Harness, long line, muzzle" multiline {...input} />
        )}
      </Field>
      <Field form={form} name="profile.safety.vetName">
        {(input) => <TextField label="Vet" autoCapitalize="words" {...input} />}
      </Field>
      <Field form={form} name="profile.safety.vetPhone">
        {(input) => <TextField label="Vet's phone number" inputMode="tel" {...input} />}
      </Field>
    </FormScreen>
  );
}

export function EditDogScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="owner">
      {(dog) => <EditDogForm dog={dog} />}
    </DogRoute>
  );
}
