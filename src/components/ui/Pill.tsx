import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

type PillProps = { label: string; icon?: IconName; tone?: Tone };

export function Pill({ label, icon, tone = "neutral" }: PillProps): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-4 rounded-full px-12 py-4 ${background}`}>
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text variant="label" color={color} className="shrink py-2">
        {label}
      </Text>
    </View>
  );
}
