import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { TimeField } from "@/components/ui/TimeField";
import { WeekdayField } from "@/components/ui/WeekdayField";
import {
  createFreeTimeFormValues,
  freeTimeFormSchema,
  MAX_WINDOWS_PER_DAY,
  replaceWindows,
} from "@/domain/arranging/availability";
import type { Dog } from "@/domain/records/dog";
import type { Availability } from "@/domain/records/household";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { RemovableFields } from "../routine/RemovableFields";
import { useSaveAvailability } from "./availabilityData";

/** Wide enough for "12:30 PM" and the clock button; on a narrow phone the two fields wrap. */
const TIME_FIELD_STYLE = { flexGrow: 1, flexBasis: 144 };

const WINDOW_FIELDS = [
  { name: "start", label: "From" },
  { name: "end", label: "Until" },
] as const;

type FreeTimeSheetProps = { dog: Dog; availability: Availability; weekday: number; onClose: () => void };

/** Edits the windows of `weekday` and copies them to any other days that the user selects. */
export function FreeTimeSheet({ dog, availability, weekday, onClose }: FreeTimeSheetProps): ReactElement {
  const saveAvailability = useSaveAvailability(dog);
  const form = useAppForm({
    schema: freeTimeFormSchema,
    defaultValues: createFreeTimeFormValues(availability, weekday),
    async onSubmit({ weekdays, windows }) {
      await saveAvailability(replaceWindows(availability, weekdays, windows));
      onClose();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "windows" });
  return (
    <FormSheet title="When are you free?" form={form} submitLabel="Save" onClose={onClose}>
      {fields.map(({ id }, index) => (
        <RemovableFields
          key={id}
          removeLabel={`Remove free time ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <View
            role="group"
            aria-label={`Free time ${index + 1}`}
            className="flex-row flex-wrap gap-x-4 gap-y-8"
          >
            {WINDOW_FIELDS.map(({ name, label }) => (
              <View key={name} style={TIME_FIELD_STYLE}>
                <Field form={form} name={`windows.${index}.${name}`}>
                  {(input) => <TimeField label={label} {...input} />}
                </Field>
              </View>
            ))}
          </View>
        </RemovableFields>
      ))}
      {fields.length === 0 && <Text color="soft">Not free on these days.</Text>}
      {fields.length < MAX_WINDOWS_PER_DAY && (
        <Button
          label="Add more free time"
          icon="plus"
          variant="secondary"
          isCompact
          className="self-start"
          onPress={() => append({ start: "", end: "" })}
        />
      )}
      <Field form={form} name="weekdays">
        {(input) => (
          <WeekdayField
            label="On these days"
            hint="Choose more days to copy these times to them."
            {...input}
          />
        )}
      </Field>
    </FormSheet>
  );
}
