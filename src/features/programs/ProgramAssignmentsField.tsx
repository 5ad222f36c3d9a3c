import { useState, type ReactElement } from "react";
import { AddButton } from "@/components/AddButton";
import { FieldError, type InputProps } from "@/components/ui/FieldFrame";
import { LoadState } from "@/components/ui/LoadState";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { ASSIGNABLE_ELEMENT_TYPES } from "@/domain/records/element";
import { DEFAULT_ASSIGNMENT_SCHEDULE } from "@/domain/training/assignments";
import type { ScheduledElement } from "@/domain/training/programs";
import { ElementPickerSheet } from "../training/ElementPickerSheet";
import { ScheduledElementList } from "../training/ScheduledElementList";
import { useProgramElements } from "./useProgramElements";

export function ProgramAssignmentsField({
  label,
  error,
  value,
  onChange,
}: InputProps<ScheduledElement[]>): ReactElement {
  const { elements, status } = useProgramElements(value);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Section
      title={label}
      trailing={<AddButton accessibilityLabel="Add an exercise" onPress={() => setIsPicking(true)} />}
    >
      {value.length === 0 ? (
        <Text color="soft">Add activities and reminders from your methodology.</Text>
      ) : (
        <ScheduledElementList elements={elements} value={value} onChange={onChange} isRemovable />
      )}
      <LoadState status={status} />
      <FieldError message={error} />
      {isPicking && (
        <ElementPickerSheet
          title="Add an exercise"
          types={ASSIGNABLE_ELEMENT_TYPES}
          excludedIds={value.map((entry) => entry.elementId)}
          onPick={({ id }) => {
            onChange([...value, { ...DEFAULT_ASSIGNMENT_SCHEDULE, elementId: id }]);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
