import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { LiveText } from "./LiveText";
import { Text } from "./Text";

export type FieldLabels = { label: string; hint?: string; error?: string };

/** The props that every input shares, which `Field` supplies from a form. */
export type InputProps<Value> = FieldLabels & { value: Value; onChange: (value: Value) => void };

export function getInputBoxClasses(isFocused: boolean, error: string | undefined): string {
  const validBorder = isFocused ? "border-action" : "border-well";
  return `min-h-field flex-row items-center rounded-field border-2 bg-well ${error ? "border-danger" : validBorder}`;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <LiveText role="alert" announcesOnMount variant="detail" color="danger">
      {message}
    </LiveText>
  );
}

type FieldFrameProps = PropsWithChildren<FieldLabels & { isLabelHidden?: boolean }>;

export function FieldFrame({
  label,
  hint,
  error,
  isLabelHidden = false,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View className="gap-8">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="detail" color="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
