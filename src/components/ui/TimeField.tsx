import { useState, type ReactElement } from "react";
import { parseTypedTime, parseTypedTimeNear } from "@/domain/typedInput";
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
  const { formatTime, uses24HourClock } = useFormatter();
  const [typing, setTyping] = useState<{ text: string; previousTime: string | null } | null>(null);
  const time = parseTypedTime(value ?? "");

  function handleTyping(text: string): void {
    const previousTime = typing ? typing.previousTime : time;
    setTyping({ text, previousTime });
    const typedTime =
      previousTime === null || uses24HourClock
        ? parseTypedTime(text)
        : parseTypedTimeNear(text, previousTime);
    onChange(typedTime ?? (text.trim() || null));
  }

  function handlePick(pickedTime: string): void {
    setTyping(null);
    onChange(parseTypedTime(pickedTime));
  }

  return (
    <TextField
      {...fieldProps}
      value={typing?.text ?? (time ? formatTime(time) : (value ?? ""))}
      onChange={handleTyping}
      onBlur={() => setTyping(null)}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      control={<TimePickerButton label={fieldProps.label} value={time} onChange={handlePick} />}
    />
  );
}
