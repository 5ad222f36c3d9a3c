import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "./Avatar";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type RowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the round `icon`. */
  leading?: ReactNode;
  /** Static content at the end of the pressable area, such as a Pill. A button row defaults to a chevron. */
  trailing?: ReactNode;
  /** A control of its own, placed beside the pressable area so that buttons are never nested. */
  control?: ReactNode;
  /** Extra content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  role?: "button" | "checkbox" | "radio";
  /** Tints the row; for a checkbox or radio it is also the checked state. */
  isSelected?: boolean;
  testID?: string;
};

const SELECTION_ICONS: Record<"checkbox" | "radio", { on: IconName; off: IconName }> = {
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
};

function DefaultTrailing({ role = "button", isSelected, onPress, control }: RowProps): ReactElement | null {
  if (role !== "button")
    return (
      <Icon name={SELECTION_ICONS[role][isSelected ? "on" : "off"]} color={isSelected ? "action" : "faint"} />
    );
  return onPress && !control ? <Icon name="chevron-right" color="faint" /> : null;
}

export function Row(props: RowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    leading,
    trailing,
    control,
    children,
    onPress,
    role = "button",
    isSelected = false,
    testID,
  } = props;
  const contentClasses = "min-h-row flex-1 flex-row items-center gap-12 py-8";
  const content = (
    <>
      {leading ?? (icon && <Avatar icon={icon} tone={isSelected ? "page" : "neutral"} />)}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="faint" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? <DefaultTrailing {...props} /> : trailing}
    </>
  );
  return (
    <View
      testID={testID}
      className={`-mx-8 flex-row items-center gap-8 rounded-button px-8 ${isSelected ? "bg-tint" : "bg-transparent"}`}
    >
      {onPress ? (
        <Pressable
          role={role}
          aria-checked={role === "button" ? undefined : isSelected}
          onPress={() => onPress()}
          className={`${contentClasses} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {control}
    </View>
  );
}
