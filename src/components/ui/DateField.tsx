import type { ReactElement } from "react";
import { View } from "react-native";
import type { LocalDate } from "@/domain/dates";
import { FieldFrame, getInputBoxClasses, type InputProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { DateInput } from "./pickers";

type DateFieldProps = InputProps<LocalDate | null> & { isClearable?: boolean };

export function DateField({
  label,
  hint,
  error,
  value,
  onChange,
  isClearable = false,
}: DateFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className={getInputBoxClasses(false, error)}>
        <DateInput label={label} value={value} onChange={(date) => onChange(date || null)} />
        {isClearable && value !== null && (
          <IconButton icon="close" variant="plain" label="Clear the date" onPress={() => onChange(null)} />
        )}
      </View>
    </FieldFrame>
  );
}
