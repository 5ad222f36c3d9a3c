import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { TimeField } from "@/components/ui/TimeField";
import { LIMITS } from "@/domain/limits";
import type { RoutineKind } from "@/domain/routine/routineDefaults";
import type { RoutineFormValues } from "@/domain/routine/routineForm";
import { Field } from "../forms/Field";
import type { AppForm } from "../forms/useAppForm";
import { RemovableFields } from "./RemovableFields";

/** One time field for each daily occurrence. */
export function SlotFields({
  form,
  kind,
}: {
  form: AppForm<RoutineFormValues>;
  kind: RoutineKind;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "slots" });
  const hasSeveral = fields.length > 1;
  return (
    <>
      {fields.map(({ id }, index) => (
        <RemovableFields
          key={id}
          removeLabel={`Remove time ${index + 1}`}
          onRemove={hasSeveral ? () => remove(index) : undefined}
        >
          <Field form={form} name={`slots.${index}.time`}>
            {(input) => (
              <TimeField
                label={hasSeveral ? `Time ${index + 1}` : "Time"}
                placeholder="Any time"
                {...input}
              />
            )}
          </Field>
        </RemovableFields>
      ))}
      {kind === "walk" && (
        <Text variant="detail" color="faint">
          A walk with no time can be arranged into your free time.
        </Text>
      )}
      {fields.length < LIMITS.timesPerDay && (
        <Button
          label="Add another time"
          icon="plus"
          variant="secondary"
          isCompact
          className="self-start"
          onPress={() => append({ slotId: null, time: null })}
        />
      )}
    </>
  );
}
