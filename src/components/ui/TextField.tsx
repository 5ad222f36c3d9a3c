import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette } from "@/theme/usePalette";
import { FieldFrame, getInputBoxClasses, type InputProps } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";

export type TextFieldProps = InputProps<string> &
  Omit<TextInputProps, "value" | "onChange" | "onChangeText" | "onBlur" | "onFocus"> & {
    isLabelHidden?: boolean;
    icon?: IconName;
    /** A control inside the box, after the text. */
    control?: ReactNode;
    onBlur?: () => void;
    inputRef?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  icon,
  control,
  onChange,
  onBlur,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <View className={`${getInputBoxClasses(isFocused, error)} ${icon ? "pl-12" : ""}`}>
        {icon && <Icon name={icon} color="faint" />}
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={palette.faint}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          className={`min-w-0 flex-1 p-12 font-regular text-strong text-text web:outline-none ${inputProps.multiline ? "min-h-textarea web:size-to-content" : ""}`}
        />
        {control}
      </View>
    </FieldFrame>
  );
}
