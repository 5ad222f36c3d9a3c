import type { ReactElement } from "react";
import type { z } from "zod";
import { TextField } from "@/components/ui/TextField";
import { showToast } from "@/components/ui/Toast";
import { createId } from "@/data/ids";
import { saveRecord } from "@/data/writes";
import { playLogHaptic } from "@/device/haptics";
import { collections } from "@/domain/collections";
import type { LocalDate } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import { quickEntrySchema, type QuickEntryKind } from "@/domain/records/task";
import { useCurrentUser } from "../account/CurrentUserContext";
import { Field } from "../forms/Field";
import { useAppForm, type AppForm } from "../forms/useAppForm";
import { FlagToggle } from "./FlagToggle";

const NOTE_PLACEHOLDERS: Record<QuickEntryKind, string> = {
  reaction: "What set it off, and how far away was it?",
  toilet: "Where, and was anything unusual?",
  appetite: "More or less hungry than usual?",
  practice: "What did you work on?",
  note: "Anything worth remembering",
};

const formSchema = quickEntrySchema
  .pick({ kind: true, note: true, isFlagged: true })
  .refine(({ kind, note }) => kind !== "note" || note !== "", { path: ["note"], error: "Write your note." });
type FormValues = z.infer<typeof formSchema>;

type QuickEntryFormOptions = {
  dog: Dog;
  date: LocalDate;
  initialValues?: Partial<FormValues>;
  onSaved: () => void;
};

export function useQuickEntryForm({
  dog,
  date,
  initialValues,
  onSaved,
}: QuickEntryFormOptions): AppForm<FormValues> {
  const { author } = useCurrentUser();
  return useAppForm({
    schema: formSchema,
    defaultValues: { kind: "note", note: "", isFlagged: false, ...initialValues },
    async onSubmit(values) {
      const entry = { ...values, ...author, id: createId(), date, createdAt: Date.now() };
      await saveRecord(collections.quickEntries(dog.id), entry, `Your entry for ${dog.name}`);
      playLogHaptic();
      showToast({ message: "Added to the day." });
      onSaved();
    },
  });
}

export function QuickEntryFields({ form, dog }: { form: AppForm<FormValues>; dog: Dog }): ReactElement {
  const placeholder = NOTE_PLACEHOLDERS[form.getValues("kind")];
  return (
    <>
      <Field form={form} name="note">
        {(input) => <TextField label="What happened?" placeholder={placeholder} multiline {...input} />}
      </Field>
      <Field form={form} name="isFlagged">
        {(input) => <FlagToggle dog={dog} {...input} />}
      </Field>
    </>
  );
}
