import type { ReactElement } from "react";
import { View } from "react-native";
import { formatDuration } from "@/domain/text";
import { FieldFrame, getInputBoxClasses, type InputProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { LiveText } from "./LiveText";

type StepperProps = InputProps<number> & {
  /** The values to step through, in ascending order. `value` may lie between two of them. */
  values: readonly number[];
  formatValue: (value: number) => string;
};

export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  values,
  formatValue,
}: StepperProps): ReactElement {
  const lowerValue = values.findLast((candidate) => candidate < value) ?? value;
  const higherValue = values.find((candidate) => candidate > value) ?? value;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className={getInputBoxClasses(false, error)}>
        <IconButton
          icon="minus"
          variant="plain"
          label={`${label}: less`}
          isDisabled={lowerValue === value}
          onPress={() => onChange(lowerValue)}
        />
        <LiveText className="flex-1 text-center">{formatValue(value)}</LiveText>
        <IconButton
          icon="plus"
          variant="plain"
          label={`${label}: more`}
          isDisabled={higherValue === value}
          onPress={() => onChange(higherValue)}
        />
      </View>
    </FieldFrame>
  );
}

const DURATIONS_MIN = [1, 2, 3, 5, 10, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, 120, 150, 180, 240];

export function DurationStepper(props: InputProps<number>): ReactElement {
  return <Stepper {...props} values={DURATIONS_MIN} formatValue={formatDuration} />;
}
