import { useState, type ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { noteSchema } from "@/domain/records/fields";
import { sizes, spacing } from "@/theme/dimensions";

const STEP_INPUT_STYLE = { minHeight: sizes.target, paddingRight: spacing[0] };

type StepInputProps = {
  stepNumber: number;
  initialText: string;
  isReadOnly: boolean;
  autoFocus: boolean;
  onChange: (text: string) => void;
  /** Called instead of `onChange` when a line break is typed or pasted. */
  onSplit: (text: string) => void;
  onRemove?: () => void;
};

function countLines(text: string): number {
  return text.split("\n").length;
}

/** Owns its text, because the sortable grid delivers new props one render late, which would move the cursor. */
export function StepInput({
  stepNumber,
  initialText,
  isReadOnly,
  autoFocus,
  onChange,
  onSplit,
  onRemove,
}: StepInputProps): ReactElement {
  const [text, setText] = useState(initialText);
  return (
    <TextField
      label={`Step ${stepNumber}`}
      isLabelHidden
      multiline
      scrollEnabled={false}
      style={STEP_INPUT_STYLE}
      readOnly={isReadOnly}
      autoFocus={autoFocus}
      value={text}
      error={noteSchema.safeParse(text).error?.issues[0]?.message}
      onChange={(nextText) => {
        if (countLines(nextText) > countLines(text)) return onSplit(nextText);
        setText(nextText);
        onChange(nextText);
      }}
      control={
        onRemove && (
          <IconButton icon="close" label={`Remove step ${stepNumber}`} variant="plain" onPress={onRemove} />
        )
      }
    />
  );
}
