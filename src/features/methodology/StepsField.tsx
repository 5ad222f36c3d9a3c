import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { FieldFrame, type InputProps } from "@/components/ui/FieldFrame";
import { Text } from "@/components/ui/Text";
import { LIMITS } from "@/domain/limits";
import { splitSteps } from "@/domain/methodology/splitSteps";
import { spacing } from "@/theme/dimensions";
import { SortableList } from "../sortable/SortableList";
import type { SortableRow } from "../sortable/sortableProps";
import { createDraft, createDrafts, listFilledSteps, type StepDraft } from "./stepDrafts";
import { StepInput } from "./StepInput";

type StepsFieldProps = InputProps<string[]> & {
  /** Reports each edit with row ids and blank rows, which `value` lacks. */
  onChangeDrafts?: (previousDrafts: StepDraft[], drafts: StepDraft[]) => void;
};

/** Edits an ordered list of steps. A blank row stays on screen and is omitted from `value`. */
export function StepsField({
  label,
  hint = "You can paste a whole numbered list.",
  error,
  value,
  onChange,
  onChangeDrafts,
}: StepsFieldProps): ReactElement {
  const [drafts, setDrafts] = useState(() => createDrafts(value));
  const [previousValue, setPreviousValue] = useState(value);
  const [autoFocusId, setAutoFocusId] = useState<string>();

  if (value !== previousValue) {
    setPreviousValue(value);
    if (JSON.stringify(value) !== JSON.stringify(listFilledSteps(drafts))) setDrafts(createDrafts(value));
  }

  function changeDrafts(nextDrafts: StepDraft[]): void {
    setDrafts(nextDrafts);
    onChangeDrafts?.(drafts, nextDrafts);
    onChange(listFilledSteps(nextDrafts));
  }

  function replaceDraft(id: string, replacements: StepDraft[]): void {
    changeDrafts(drafts.flatMap((draft) => (draft.id === id ? replacements : draft)));
  }

  function splitDraft(id: string, text: string): void {
    const steps = splitSteps(text);
    const replacements = (steps.length > 1 ? steps : [...steps, ""]).map(createDraft);
    setAutoFocusId(replacements.at(-1)?.id);
    replaceDraft(id, replacements);
  }

  function addStep(): void {
    const draft = createDraft("");
    setAutoFocusId(draft.id);
    setDrafts([...drafts, draft]);
  }

  function renderStep({ id, text }: StepDraft, { index, handle, isPlaceholder }: SortableRow): ReactElement {
    const stepNumber = index + 1;
    const hasSeveralSteps = drafts.length > 1;
    return (
      <View className="flex-row items-center">
        <Text aria-hidden variant="label" color="action" className="min-w-24 pr-4">
          {stepNumber}
        </Text>
        <View className="flex-1">
          <StepInput
            stepNumber={stepNumber}
            initialText={text}
            isReadOnly={isPlaceholder}
            autoFocus={id === autoFocusId}
            onChange={(nextText) => replaceDraft(id, [{ id, text: nextText }])}
            onSplit={(nextText) => splitDraft(id, nextText)}
            onRemove={hasSeveralSteps ? () => replaceDraft(id, []) : undefined}
          />
        </View>
        {hasSeveralSteps && handle}
      </View>
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SortableList
        items={drafts}
        getKey={({ id }) => id}
        getLabel={(_, index) => `step ${index + 1}`}
        renderItem={renderStep}
        onReorder={changeDrafts}
        rowGap={spacing[8]}
      />
      {drafts.length < LIMITS.stepCount && (
        <Button label="Add a step" icon="plus" variant="secondary" isCompact onPress={addStep} />
      )}
    </FieldFrame>
  );
}
