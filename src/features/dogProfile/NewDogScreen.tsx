import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { createOwnDogCallable } from "@/domain/callables/dogs";
import { createDogProfile, dogProfileSchema } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { useDogSelection } from "../dogs/useMemberDogs";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";

export function NewDogScreen(): ReactElement {
  const [dogId] = useState(createId);
  const { selectDog } = useDogSelection();
  const form = useAppForm({
    schema: dogProfileSchema,
    defaultValues: createDogProfile(""),
    async onSubmit(profile) {
      await callServer(createOwnDogCallable, { dogId, profile });
      selectDog(dogId);
      router.dismissTo(routes.today);
    },
  });
  return (
    <FormScreen title="Add your dog" form={form} submitLabel="Add dog">
      <Field form={form} name="name">
        {(input) => <TextField label="Name" {...input} />}
      </Field>
      <Field form={form} name="birthDate">
        {(input) => <DateField label="Birth date" isClearable {...input} />}
      </Field>
    </FormScreen>
  );
}
