import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { usePalette } from "@/theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { Text, type TextColor } from "./Text";
import { TONES } from "./tones";

export type ButtonVariant = "primary" | "secondary" | "spark" | "danger" | "plain";

const VARIANTS: Record<ButtonVariant, { background: string; color: TextColor }> = {
  primary: TONES.action,
  secondary: { background: "bg-well", color: "text" },
  spark: TONES.spark,
  danger: TONES.danger,
  plain: { background: "bg-transparent", color: "action" },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A compact button fits in a row or beside a heading. */
  isCompact?: boolean;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for assistive technology when several buttons share it. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact = false,
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, color } = VARIANTS[variant];
  const size = isCompact ? "min-h-target px-12" : "min-h-field px-16";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-w-target flex-row items-center justify-center gap-8 rounded-button py-8 active:opacity-70 ${size} ${background} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={isCompact ? "label" : "strong"} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
