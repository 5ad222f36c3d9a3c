import { useState, type ReactElement } from "react";
import { Toggle } from "@/components/ui/Toggle";
import type { AssignmentPreview } from "@/domain/coaching/resolveDraft";
import type { AssignmentChanges } from "@/domain/records/plan";
import { FormSheet } from "../forms/FormContainers";
import { TailoringFields, useTailoringForm } from "../training/tailoringForm";

type PlanChangeSheetProps = {
  preview: AssignmentPreview;
  onSave: (values: AssignmentChanges) => void;
  onClose: () => void;
};

export function PlanChangeSheet({
  preview: { changed, isNew },
  onSave,
  onClose,
}: PlanChangeSheetProps): ReactElement {
  const [active, setActive] = useState(changed.active);
  const form = useTailoringForm(changed, async (values) => onSave({ ...values, active }));
  return (
    <FormSheet title={changed.title} form={form} submitLabel="Save to draft" onClose={onClose}>
      {!isNew && (
        <Toggle
          label="In the daily plan"
          hint="Turn this off to pause it."
          value={active}
          onChange={setActive}
        />
      )}
      <TailoringFields form={form} kind={changed.kind} />
    </FormSheet>
  );
}
