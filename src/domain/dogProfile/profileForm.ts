import { z } from "zod";
import type { LocalDate } from "../dates";
import type { LocaleSettings } from "../formatter";
import { createDogProfile, dogProfileSchema, type DogProfile } from "../records/dog";
import { shortTextSchema } from "../records/fields";
import { formatWeightAmount, parseTypedWeightKg, type WeightUnit } from "./weight";

/** A profile as it is typed: `weight` is text in the device's unit. */
export type DogProfileFormValues = Omit<DogProfile, "breed" | "weightKg"> & { breed: string; weight: string };

export const FUTURE_BIRTH_DATE_MESSAGE = "A birth date can't be in the future.";

function createWeightSchema(weightUnit: WeightUnit): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === "") return null;
    const weightKg = parseTypedWeightKg(text, weightUnit);
    if (weightKg === null) context.addIssue("Enter a weight like 12.5.");
    else if (!dogProfileSchema.shape.weightKg.safeParse(weightKg).success) {
      context.addIssue("Enter a weight above 0 and up to 200 kg (440 lb).");
    }
    return weightKg;
  });
}

export function createDogProfileFormSchema(
  today: LocalDate,
  weightUnit: WeightUnit,
): z.ZodType<DogProfile, DogProfileFormValues> {
  const { name, birthDate, notes, safety } = dogProfileSchema.shape;
  return z
    .object({
      name,
      birthDate: birthDate.refine((date) => date === null || date <= today, FUTURE_BIRTH_DATE_MESSAGE),
      breed: shortTextSchema,
      weight: createWeightSchema(weightUnit),
      notes,
      safety,
    })
    .transform(({ breed, weight, ...fields }) => ({ ...fields, breed: breed || null, weightKg: weight }));
}

export function createDogProfileFormValues(
  { name, birthDate, breed, weightKg, notes, safety }: DogProfile,
  settings: Pick<LocaleSettings, "locale" | "weightUnit">,
): DogProfileFormValues {
  const weight = weightKg === null ? "" : formatWeightAmount(weightKg, settings);
  return { name, birthDate, breed: breed ?? "", weight, notes, safety };
}

export const EMPTY_DOG_PROFILE_FORM_VALUES = createDogProfileFormValues(createDogProfile(""), {
  locale: "en-US",
  weightUnit: "kg",
});
