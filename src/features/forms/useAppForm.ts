import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useAction } from "./useAction";

export type FormStatus = {
  submit: () => void;
  isSubmitting: boolean;
  /** The failure of `onSubmit`, in words for the user. */
  submitError: string | null;
  hasFieldErrors: boolean;
  hasUnsavedChanges: boolean;
};

export type AppForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> &
  FormStatus;

type AppFormOptions<Input extends FieldValues, Output> = {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Runs through `useAction`. Typed values are kept when it fails. */
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
};

export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const action = useAction(onSubmit);
  const { errors, isDirty, isSubmitting } = form.formState;
  const submitValidValues = form.handleSubmit(async (values) => {
    if (await action.run(values)) form.reset(form.getValues());
  });
  return {
    ...form,
    submit: () => void submitValidValues(),
    isSubmitting,
    submitError: action.error,
    hasFieldErrors: Object.keys(errors).length > 0,
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
