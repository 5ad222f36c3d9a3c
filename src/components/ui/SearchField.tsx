import type { ReactElement } from "react";
import type { InputProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

export function SearchField({ label, value, onChange }: InputProps<string>): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      control={
        value !== "" && (
          <IconButton icon="close" label="Clear search" variant="plain" onPress={() => onChange("")} />
        )
      }
    />
  );
}
