import DateTimePicker from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { useFormatter } from "../FormatterContext";
import { Button } from "./Button";
import type { PickerProps } from "./pickerProps";
import { Sheet } from "./Sheet";

function formatPickedValue(date: Date, mode: PickerProps["mode"]): string {
  const isoText = DateTime.fromJSDate(date).toISO() ?? "";
  return mode === "date" ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

/** The system picker: a dialog on Android and a wheel in a sheet on iOS. It is open while mounted. */
export function NativePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: PickerProps & { onClose: () => void }): ReactElement {
  const { uses24HourClock } = useFormatter();
  const [pickedDate, setPickedDate] = useState(() =>
    value ? DateTime.fromISO(value).toJSDate() : new Date(),
  );

  function confirmDate(date: Date): void {
    onClose();
    onChange(formatPickedValue(date, mode));
  }

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        mode={mode}
        value={pickedDate}
        is24Hour={uses24HourClock}
        onValueChange={(_, date) => confirmDate(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmDate(pickedDate)} />}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={pickedDate}
        onValueChange={(_, date) => setPickedDate(date)}
        style={{ alignSelf: "center" }}
      />
    </Sheet>
  );
}
