import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { useFormatter } from "../FormatterContext";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import type { PickerProps } from "./pickerProps";
import { Text } from "./Text";
import { useSystemPicker } from "./useSystemPicker";

export function DateInput(props: Omit<PickerProps, "mode">): ReactElement {
  const { formatDate } = useFormatter();
  const { openPicker, picker } = useSystemPicker({ ...props, mode: "date" });
  const text = props.value ? formatDate(props.value, "withYear") : "Choose a date";
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${props.label}: ${text}`}
        onPress={openPicker}
        className="min-h-target flex-1 flex-row items-center gap-8 px-12 active:opacity-60"
      >
        <Text color={props.value ? "text" : "faint"} className="flex-1">
          {text}
        </Text>
        <Icon name="calendar-blank-outline" color="text" />
      </Pressable>
      {picker}
    </>
  );
}

export function TimePickerButton(props: Omit<PickerProps, "mode">): ReactElement {
  const { openPicker, picker } = useSystemPicker({ ...props, mode: "time" });
  return (
    <>
      <IconButton icon="clock-outline" variant="plain" label="Open the clock" onPress={openPicker} />
      {picker}
    </>
  );
}
