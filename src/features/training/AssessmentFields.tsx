import type { ReactElement } from "react";
import type { z } from "zod";
import { TextField } from "@/components/ui/TextField";
import type { levelInputSchema } from "@/domain/callables/training";
import { Field } from "../forms/Field";
import type { AppForm } from "../forms/useAppForm";
import { LevelField } from "./LevelField";

export function AssessmentFields({
  form,
}: {
  form: AppForm<z.infer<typeof levelInputSchema>>;
}): ReactElement {
  return (
    <>
      <Field form={form} name="level">
        {(input) => <LevelField label="Level" {...input} />}
      </Field>
      <Field form={form} name="comment">
        {(input) => (
          <TextField
            label="Comment"
            hint="Optional. The family sees it with the level."
            multiline
            {...input}
          />
        )}
      </Field>
    </>
  );
}
