import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { FieldFrame, type FieldLabels, type InputProps } from "./FieldFrame";
import { Text } from "./Text";
import { useIsNarrow } from "./useIsNarrow";

export type ChoiceOption<Value> = { value: Value; label: string; accessibilityLabel?: string };

type OptionButtonProps = {
  option: ChoiceOption<unknown>;
  role: "radio" | "checkbox";
  isChecked: boolean;
  onPress: () => void;
};

function OptionButton({ option, role, isChecked, onPress }: OptionButtonProps): ReactElement {
  const isRadio = role === "radio";
  // Seven weekdays do not fit a narrow screen at the minimum target size, so they take two rows.
  const checkboxClasses = useIsNarrow() ? "grow basis-1/5" : "flex-1";
  const checkedClasses = isRadio ? "border-action bg-page" : "border-action bg-tint";
  const [checkedVariant, uncheckedVariant] = isRadio
    ? (["strong", "body"] as const)
    : (["label", "detail"] as const);
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      aria-label={option.accessibilityLabel ?? option.label}
      onPress={onPress}
      className={`min-h-field items-center justify-center rounded-field border-2 active:opacity-70 ${isRadio ? "min-w-target max-w-full grow px-12" : checkboxClasses} ${isChecked ? checkedClasses : "border-well bg-well"}`}
    >
      <Text
        variant={isChecked ? checkedVariant : uncheckedVariant}
        numberOfLines={isRadio ? undefined : 1}
        adjustsFontSizeToFit={!isRadio}
        className="text-center"
      >
        {option.label}
      </Text>
    </Pressable>
  );
}

type ChoiceProps<Value> = FieldLabels & {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isLabelHidden?: boolean;
};

/** One of a few options, side by side. */
export function Choice<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  label,
  hint,
  error,
  isLabelHidden,
}: ChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-8">
        {options.map((option) => (
          <OptionButton
            key={String(option.value)}
            option={option}
            role="radio"
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

type MultiChoiceProps<Value> = InputProps<Value[]> & { options: readonly ChoiceOption<Value>[] };

/** Any number of a few short options, side by side. */
export function MultiChoice<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  hint,
  error,
}: MultiChoiceProps<Value>): ReactElement {
  function toggleOption(optionValue: Value): void {
    onChange(
      value.includes(optionValue) ? value.filter((item) => item !== optionValue) : [...value, optionValue],
    );
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <OptionButton
            key={option.value}
            option={option}
            role="checkbox"
            isChecked={value.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
