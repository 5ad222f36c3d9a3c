import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import type { z } from "zod";
import { useFormatter } from "@/components/FormatterContext";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";
import { useToday } from "@/device/clock";
import { createDogProfileFormSchema, type DogProfileFormValues } from "@/domain/dogProfile/profileForm";
import type { DogProfile } from "@/domain/records/dog";
import { Field } from "../forms/Field";

/** The schema of a form's `profile` value, for a dog that lives in `timezone`. */
export function useDogProfileSchema(timezone: string): z.ZodType<DogProfile, DogProfileFormValues> {
  return createDogProfileFormSchema(useToday(timezone), useFormatter().weightUnit);
}

/** Name, breed, birth date and weight. Render it inside a FormProvider whose form has a `profile` value. */
export function DogProfileFields({ nameLabel = "Name" }: { nameLabel?: string }): ReactElement {
  const form = useFormContext<{ profile: DogProfileFormValues }>();
  const { weightUnit } = useFormatter();
  return (
    <>
      <Field form={form} name="profile.name">
        {(input) => <TextField label={nameLabel} autoCapitalize="words" autoCorrect={false} {...input} />}
      </Field>
      <Field form={form} name="profile.breed">
        {(input) => <TextField label="Breed (optional)" autoCapitalize="words" {...input} />}
      </Field>
      <Field form={form} name="profile.birthDate">
        {(input) => <DateField label="Birth date (optional)" isClearable {...input} />}
      </Field>
      <Field form={form} name="profile.weight">
        {(input) => <TextField label={`Weight in ${weightUnit} (optional)`} inputMode="decimal" {...input} />}
      </Field>
    </>
  );
}
