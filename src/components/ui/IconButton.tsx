import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "./Icon";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "filled" | "plain";
  /** Draws the unread dot; say so in `label` too. */
  hasDot?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "filled",
  hasDot,
  isDisabled,
}: IconButtonProps): ReactElement {
  const isFilled = variant === "filled";
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-target w-target items-center justify-center rounded-full active:opacity-60 ${isFilled ? "bg-well" : ""} ${isDisabled ? "opacity-30" : ""}`}
    >
      <Icon name={icon} color={isFilled ? "action" : "text"} />
      {hasDot && (
        <View className="absolute right-4 top-4 h-12 w-12 rounded-full border-2 border-page bg-action" />
      )}
    </Pressable>
  );
}
