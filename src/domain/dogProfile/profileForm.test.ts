import { expect, test } from "vitest";
import { createDogProfile } from "../records/dog";
import {
  createDogProfileFormSchema,
  createDogProfileFormValues,
  EMPTY_DOG_PROFILE_FORM_VALUES,
  type DogProfileFormValues,
} from "./profileForm";
import type { WeightUnit } from "./weight";

function parseForm(values: Partial<DogProfileFormValues>, weightUnit: WeightUnit = "kg") {
  return createDogProfileFormSchema("2027-03-01", weightUnit).safeParse({
    ...EMPTY_DOG_PROFILE_FORM_VALUES,
    name: "Biscuit",
    ...values,
  });
}

test("a name alone is a complete profile", () => {
  expect(parseForm({}).data).toEqual(createDogProfile("Biscuit"));
});

test("case 18: a weight typed as 12,5 is 12.5", () => {
  expect(parseForm({ weight: "12,5" }).data?.weightKg).toBe(12.5);
});

test.each(["12.5", " 12,5 ", "12,50", "12.5kg", "12,5 Kilos", "１２．５"])(
  "reads %j as 12.5 kg",
  (weight) => {
    expect(parseForm({ weight }).data?.weightKg).toBe(12.5);
  },
);

test("reads a bare number in the device's unit", () => {
  expect(parseForm({ weight: "27" }, "lb").data?.weightKg).toBe(12.247);
});

test("a typed unit overrides the device's unit", () => {
  expect(parseForm({ weight: "27 lbs" }, "kg").data?.weightKg).toBe(12.247);
});

test.each(["heavy", "12,5,1", "-4", "12 5", "1e2", "0", "201"])("rejects the weight %j", (weight) => {
  expect(parseForm({ weight }).error?.issues).toMatchObject([{ path: ["weight"] }]);
});

test("accepts today as a birth date", () => {
  expect(parseForm({ birthDate: "2027-03-01" }).success).toBe(true);
});

test("rejects a birth date in the future", () => {
  expect(parseForm({ birthDate: "2027-03-02" }).error?.issues).toMatchObject([
    { path: ["birthDate"], message: "A birth date can't be in the future." },
  ]);
});

test.each([
  { locale: "en-US", weightUnit: "lb", weightKg: 12.247, expected: "27" },
  { locale: "de-DE", weightUnit: "kg", weightKg: 12.5, expected: "12,5" },
] as const)("formats a stored weight as $expected for $locale", ({ weightKg, expected, ...settings }) => {
  const profile = { ...createDogProfile("Biscuit"), weightKg };
  expect(createDogProfileFormValues(profile, settings).weight).toBe(expected);
});
