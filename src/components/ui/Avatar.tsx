import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

type AvatarProps = { tone?: Tone } & ({ icon: IconName } | { name: string });

/** The round mark at the start of a row: an icon, or the first two letters of a name. */
export function Avatar({ tone = "neutral", ...content }: AvatarProps): ReactElement {
  const color = tone === "neutral" ? "action" : TONES[tone].color;
  return (
    <View
      aria-hidden
      className={`h-avatar w-avatar items-center justify-center rounded-full ${TONES[tone].background}`}
    >
      {"icon" in content ? (
        <Icon name={content.icon} color={color} />
      ) : (
        <Text variant="label" color={color} allowFontScaling={false}>
          {Array.from(content.name).slice(0, 2).join("")}
        </Text>
      )}
    </View>
  );
}
