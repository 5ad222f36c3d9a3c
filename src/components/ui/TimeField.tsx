import { useState, type ReactElement } from "react";
import type { LocalTime } from "@/domain/dates";
import { parseTypedTime, parseTypedTimeNear } from "@/domain/typedInput";
import { useFormatter } from "../FormatterContext";
import type { InputProps } from "./FieldFrame";
import { TimePickerButton } from "./pickers";
import { Text } from "./Text";
import { TextField } from "./TextField";

type TimeFieldProps = InputProps<string | null> & {
  placeholder?: string;
  /** On a 12-hour clock, a time without AM or PM is read as the one nearer to this, and otherwise as typed. */
  referenceTime?: LocalTime;
};

/**
 * A time that can be typed or picked. `onChange` receives "HH:mm", null when the field is empty, or the raw
 * text when it is not a time, which `timeSchema` then reports.
 */
export function TimeField({ value, onChange, referenceTime, ...fieldProps }: TimeFieldProps): ReactElement {
  const { formatTime, uses24HourClock } = useFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const time = parseTypedTime(value ?? "");

  function handleTyping(text: string): void {
    setTypedText(text);
    const typedTime =
      referenceTime && !uses24HourClock ? parseTypedTimeNear(text, referenceTime) : parseTypedTime(text);
    onChange(typedTime ?? (text.trim() || null));
  }

  function handlePick(pickedTime: string): void {
    setTypedText(null);
    onChange(parseTypedTime(pickedTime));
  }

  // A form can be saved before the field loses focus and formats its text.
  const isMeridiemImplied =
    time !== null && typedText !== null && !uses24HourClock && !/[ap]/i.test(typedText);
  const control = (
    <>
      {isMeridiemImplied && (
        <Text variant="detail" color="faint">
          {time < "12:00" ? "AM" : "PM"}
        </Text>
      )}
      <TimePickerButton label={fieldProps.label} value={time} onChange={handlePick} />
    </>
  );
  return (
    <TextField
      {...fieldProps}
      value={typedText ?? (time ? formatTime(time) : (value ?? ""))}
      onChange={handleTyping}
      onBlur={() => setTypedText(null)}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      control={control}
    />
  );
}
