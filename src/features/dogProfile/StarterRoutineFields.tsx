import { Fragment, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { z } from "zod";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TimeField } from "@/components/ui/TimeField";
import { Toggle } from "@/components/ui/Toggle";
import { createId } from "@/data/ids";
import { idSchema } from "@/domain/records/fields";
import { routineItemSchema, slotSchema } from "@/domain/records/plan";
import { STARTER_PRESETS } from "@/domain/routine/routineDefaults";
import { Field } from "../forms/Field";

const presetShape = { itemId: idSchema, kind: routineItemSchema.shape.kind, title: z.string() };

/** The time of an unselected item is hidden, so it is not validated. */
export const starterItemsSchema = z.array(
  z.discriminatedUnion("isSelected", [
    z.object({ ...presetShape, isSelected: z.literal(true), time: slotSchema.shape.time }),
    z.object({ ...presetShape, isSelected: z.literal(false), time: z.string().nullable() }),
  ]),
);
type StarterItems = z.infer<typeof starterItemsSchema>;

export function createStarterItems(): StarterItems {
  return STARTER_PRESETS.map((preset) => ({ ...preset, itemId: createId(), isSelected: false }));
}

/** Render it inside a FormProvider whose form has a `starterItems` value. */
export function StarterRoutineFields(): ReactElement {
  const form = useFormContext<{ starterItems: StarterItems }>();
  const items = useWatch({ control: form.control, name: "starterItems" });
  return (
    <Section title="Start the daily list">
      <Text color="soft">Switch on what you do every day. You can add more later.</Text>
      {items.map(({ itemId, title, isSelected }, index) => (
        <Fragment key={itemId}>
          <Field form={form} name={`starterItems.${index}.isSelected`}>
            {(input) => <Toggle label={title} {...input} />}
          </Field>
          {isSelected && (
            <Field form={form} name={`starterItems.${index}.time`}>
              {(input) => <TimeField label={`${title} time`} placeholder="Any time" {...input} />}
            </Field>
          )}
        </Fragment>
      ))}
    </Section>
  );
}
