import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { TimezoneField } from "@/components/TimezoneField";
import { Choice } from "@/components/ui/Choice";
import { TextField } from "@/components/ui/TextField";
import { updateRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { profileSchema } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";

const CLOCK_OPTIONS = [
  { value: "device", label: "Auto" },
  { value: "12", label: "12-hour" },
  { value: "24", label: "24-hour" },
] as const;

const profileFormSchema = profileSchema.pick({ displayName: true, timezone: true, clockFormat: true });

export function ProfileScreen(): ReactElement {
  const { id: userId, displayName, timezone, clockFormat } = useCurrentUser().profile;
  const form = useAppForm({
    schema: profileFormSchema,
    defaultValues: { displayName, timezone, clockFormat },
    async onSubmit(fields) {
      await updateRecord(collections.profiles, userId, fields, "Your profile");
      goBack(routes.settings);
    },
  });
  return (
    <FormScreen title="Profile" backHref={routes.settings} form={form} submitLabel="Save">
      <Field form={form} name="displayName">
        {(input) => (
          <TextField
            label="Your name"
            hint="Shown to the people you share a dog with."
            autoComplete="name"
            {...input}
          />
        )}
      </Field>
      <Field form={form} name="timezone">
        {(input) => (
          <TimezoneField
            label="Time zone"
            hint="Used for sessions and new households. A dog's day follows the zone on its Household tab."
            {...input}
          />
        )}
      </Field>
      <Field form={form} name="clockFormat">
        {(input) => (
          <Choice label="Clock format" hint="Auto follows this device." options={CLOCK_OPTIONS} {...input} />
        )}
      </Field>
    </FormScreen>
  );
}
