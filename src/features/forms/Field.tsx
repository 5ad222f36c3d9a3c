import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from "react-hook-form";

type BoundInput<Value> = {
  value: Value;
  /** Takes any value, because the form's schema is what validates it. */
  onChange: (value: unknown) => void;
  error: string | undefined;
  /** Lets the form focus the first text field that has an error. */
  inputRef: RefCallBack;
};

type FieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> = {
  form: { control: Control<Input, unknown, Output> };
  name: Name;
  children: (input: BoundInput<FieldPathValue<Input, Name>>) => ReactElement;
};

/** Binds an input to a form: `<Field form={form} name="title">{(input) => <TextField label="Title" {...input} />}</Field>`. */
export function Field<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  children: renderInput,
}: FieldProps<Input, Output, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref: inputRef } = field;
  return renderInput({
    value,
    onChange,
    inputRef,
    error: fieldState.error?.message ?? fieldState.error?.root?.message,
  });
}
