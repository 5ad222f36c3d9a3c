import { useState, type ReactElement } from "react";
import { parseTypedTime } from "@/domain/typedInput";
import { useFormatter } from "../FormatterContext";
import type { InputProps } from "./FieldFrame";
import { TimePickerButton } from "./pickers";
import { TextField } from "./TextField";

type TimeFieldProps = InputProps<string | null> & { placeholder?: string };

/**
 * A time that can be typed or picked. `onChange` receives "HH:mm", null when the field is empty, or the raw
 * text when it is not a time, which `timeSchema` then reports.
 */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { formatTime } = useFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const time = parseTypedTime(value ?? "");

  function emitText(text: string): void {
    onChange(parseTypedTime(text) ?? (text.trim() || null));
  }

  function handleTyping(text: string): void {
    setTypedText(text);
    emitText(text);
  }

  function handlePick(pickedTime: string): void {
    setTypedText(null);
    emitText(pickedTime);
  }

  return (
    <TextField
      {...fieldProps}
      value={typedText ?? (time ? formatTime(time) : (value ?? ""))}
      onChange={handleTyping}
      onBlur={() => setTypedText(null)}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      control={<TimePickerButton label={fieldProps.label} value={time} onChange={handlePick} />}
    />
  );
}
