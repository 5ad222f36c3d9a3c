import type { ReactElement } from "react";
import { QUICK_ENTRY_KINDS } from "@/components/taskKinds";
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
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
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

type QuickEntrySheetProps = {
  dog: Dog;
  date: LocalDate;
  kind: QuickEntryKind;
  initialNote?: string;
  onClose: () => void;
  /** Runs in place of `onClose` after saving. */
  onSaved?: () => void;
};

export function QuickEntrySheet({
  dog,
  date,
  kind,
  initialNote = "",
  onClose,
  onSaved = onClose,
}: QuickEntrySheetProps): ReactElement {
  const { author } = useCurrentUser();
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { kind, note: initialNote, isFlagged: false },
    async onSubmit(values) {
      const entry = { ...values, ...author, id: createId(), date, createdAt: Date.now() };
      await saveRecord(collections.quickEntries(dog.id), entry, `Your entry for ${dog.name}`);
      playLogHaptic();
      showToast({ message: "Added to the day." });
      onSaved();
    },
  });
  return (
    <FormSheet title={QUICK_ENTRY_KINDS[kind].label} form={form} submitLabel="Save" onClose={onClose}>
      <Field form={form} name="note">
        {(input) => (
          <TextField label="What happened?" placeholder={NOTE_PLACEHOLDERS[kind]} multiline {...input} />
        )}
      </Field>
      <Field form={form} name="isFlagged">
        {(input) => <FlagToggle dog={dog} {...input} />}
      </Field>
    </FormSheet>
  );
}
