import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { Choice } from "@/components/ui/Choice";
import { TextField } from "@/components/ui/TextField";
import {
  ASSIGNABLE_ELEMENT_TYPES,
  elementContentSchema,
  type ElementContent,
} from "@/domain/records/element";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { ELEMENT_GUIDANCE, ORDERED_ELEMENT_TYPES } from "./elementGuidance";
import { StepsField } from "./StepsField";

const TYPE_OPTIONS = ORDERED_ELEMENT_TYPES.map((type) => ({ value: type, label: ELEMENT_TYPES[type].label }));

type ElementFormProps = {
  /** Precedes the name of the selected type in the screen's title. */
  titlePrefix: "New" | "Edit";
  submitLabel?: string;
  backHref: string;
  defaultValues: ElementContent;
  onSubmit: (content: ElementContent) => Promise<void>;
};

/** The form for a new element, an existing one, or a proposal from an import. */
export function ElementForm({
  titlePrefix,
  submitLabel = "Save",
  backHref,
  defaultValues,
  onSubmit,
}: ElementFormProps): ReactElement {
  const form = useAppForm({ schema: elementContentSchema, defaultValues, onSubmit });
  const [type, steps] = useWatch({ control: form.control, name: ["type", "steps"] });
  const { noun, exampleTitle } = ELEMENT_GUIDANCE[type];
  const hasStepsField =
    ASSIGNABLE_ELEMENT_TYPES.includes(type) || steps.length > 0 || defaultValues.steps.length > 0;
  return (
    <FormScreen title={`${titlePrefix} ${noun}`} backHref={backHref} form={form} submitLabel={submitLabel}>
      <Field form={form} name="title">
        {(input) => <TextField label="Title" placeholder={`For example, ${exampleTitle}`} {...input} />}
      </Field>
      <Field form={form} name="body">
        {(input) => <TextField label="Description" multiline {...input} />}
      </Field>
      {hasStepsField && (
        <Field form={form} name="steps">
          {(input) => <StepsField label="Steps" {...input} />}
        </Field>
      )}
      <Field form={form} name="successCriteria">
        {(input) => (
          <TextField
            label="Success criteria"
            hint="How you can tell that it's working."
            multiline
            {...input}
          />
        )}
      </Field>
      <Field form={form} name="type">
        {(input) => <Choice label="Type" options={TYPE_OPTIONS} {...input} />}
      </Field>
    </FormScreen>
  );
}
