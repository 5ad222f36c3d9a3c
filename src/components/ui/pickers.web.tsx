import { useRef, type ReactElement } from "react";
import { View } from "react-native";
import { useColorSchemeName } from "@/theme/usePalette";
import { IconButton } from "./IconButton";
import type { PickerProps } from "./pickerProps";

export function DateInput({ label, value, onChange }: Omit<PickerProps, "mode">): ReactElement {
  const colorScheme = useColorSchemeName();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value)}
      style={{ colorScheme }}
      className="min-h-target min-w-0 flex-1 rounded-field bg-transparent px-12 font-regular text-body text-text outline-action"
    />
  );
}

export function TimePickerButton({ value, onChange }: Omit<PickerProps, "mode">): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={inputRef}
        type="time"
        aria-hidden
        tabIndex={-1}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value)}
        className="pointer-events-none absolute h-target w-target opacity-0"
      />
      <IconButton
        icon="clock-outline"
        variant="plain"
        label="Open the clock"
        onPress={() => inputRef.current?.showPicker()}
      />
    </View>
  );
}
