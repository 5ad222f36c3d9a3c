import type { ReactElement } from "react";
import { QUICK_ENTRY_KINDS } from "@/components/taskKinds";
import { useToday } from "@/device/clock";
import type { Dog } from "@/domain/records/dog";
import { FormSheet } from "../forms/FormContainers";
import { QuickEntryFields, useQuickEntryForm } from "../tasks/quickEntryForm";

type ExtraPracticeSheetProps = { dog: Dog; initialNote: string; onClose: () => void; onSaved: () => void };

export function ExtraPracticeSheet({
  dog,
  initialNote,
  onClose,
  onSaved,
}: ExtraPracticeSheetProps): ReactElement {
  const date = useToday(dog.timezone);
  const form = useQuickEntryForm({
    dog,
    date,
    initialValues: { kind: "practice", note: initialNote },
    onSaved,
  });
  return (
    <FormSheet title={QUICK_ENTRY_KINDS.practice.label} form={form} submitLabel="Save" onClose={onClose}>
      <QuickEntryFields form={form} dog={dog} />
    </FormSheet>
  );
}
