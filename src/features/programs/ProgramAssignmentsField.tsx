import { useState, type ReactElement } from "react";
import { AddButton } from "@/components/AddButton";
import { FieldError, type InputProps } from "@/components/ui/FieldFrame";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { ASSIGNABLE_ELEMENT_TYPES, type MethodElement } from "@/domain/records/element";
import { DEFAULT_ASSIGNMENT_SCHEDULE } from "@/domain/training/assignments";
import type { ScheduledElement } from "@/domain/training/programs";
import { ElementPickerSheet } from "../training/ElementPickerSheet";
import { ScheduledElementList } from "../training/ScheduledElementList";

type ProgramAssignmentsFieldProps = InputProps<ScheduledElement[]> & { elements: MethodElement[] };

export function ProgramAssignmentsField({
  label,
  error,
  elements,
  value,
  onChange,
}: ProgramAssignmentsFieldProps): ReactElement {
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
