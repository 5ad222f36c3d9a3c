import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { InputProps } from "./FieldFrame";
import { Text } from "./Text";

/** A labeled switch whose whole row is the touch target. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: InputProps<boolean> & { isDisabled?: boolean }): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-target flex-row items-center gap-12 active:opacity-70"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? (
          <Text variant="detail" color="faint">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-32 w-tab justify-center rounded-full border-2 px-2 ${value ? "items-end border-action bg-action" : "items-start border-faint bg-well"}`}
      >
        <View className={`h-24 w-24 rounded-full ${value ? "bg-page" : "bg-faint"}`} />
      </View>
    </Pressable>
  );
}
