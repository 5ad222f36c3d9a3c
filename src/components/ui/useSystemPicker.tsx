import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform } from "react-native";
import { useFormatter } from "../FormatterContext";
import { Button } from "./Button";
import type { PickerProps } from "./pickerProps";
import { Sheet } from "./Sheet";

type SystemPicker = { openPicker: () => void; picker: ReactElement | null };

/** The system's date or time picker: a dialog on Android, and on iOS a wheel in the sheet `picker`. */
export function useSystemPicker({ mode, label, value, onChange }: PickerProps): SystemPicker {
  const { uses24HourClock } = useFormatter();
  const [wheelDate, setWheelDate] = useState<Date | null>(null);

  function confirmDate(date: Date): void {
    const isoText = DateTime.fromJSDate(date).toISO() ?? "";
    setWheelDate(null);
    onChange(mode === "date" ? isoText.slice(0, 10) : isoText.slice(11, 16));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value ? DateTime.fromISO(value).toJSDate() : new Date();
    if (Platform.OS !== "android") return setWheelDate(initialDate);
    // Rendered as a component, the open dialog would return to its initial value at every render.
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: uses24HourClock,
      onValueChange: (_, date) => confirmDate(date),
    });
  }

  const picker = wheelDate && (
    <Sheet
      title={label}
      onClose={() => setWheelDate(null)}
      footer={<Button label="Done" onPress={() => confirmDate(wheelDate)} />}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={wheelDate}
        onValueChange={(_, date) => setWheelDate(date)}
        style={{ alignSelf: "center" }}
      />
    </Sheet>
  );
  return { openPicker, picker };
}
