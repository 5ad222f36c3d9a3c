import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { formatLevel, LEVEL_NAMES, MAX_LEVEL } from "@/domain/progress/skillLevels";
import { Icon } from "./ui/Icon";
import { Text } from "./ui/Text";

type SkillLevelBarProps = { title: string; level: number; onPress?: () => void };

/** A skill's title and named level above a bar of five segments. */
export function SkillLevelBar({ title, level, onPress }: SkillLevelBarProps): ReactElement {
  const content = (
    <View className="flex-1 gap-8 py-8">
      <View className="flex-row flex-wrap items-center justify-between gap-x-12">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <Text variant="detail" color="faint" className="shrink">
          {formatLevel(level)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {Array.from({ length: MAX_LEVEL }, (_, index) => (
          <View
            key={index}
            className={`h-band flex-1 rounded-full ${index < level ? "bg-action" : "bg-well"}`}
          />
        ))}
      </View>
    </View>
  );
  if (!onPress) return <View className="flex-row">{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, level ${level} of ${MAX_LEVEL}, ${LEVEL_NAMES[level]}`}
      onPress={() => onPress()}
      className="min-h-target flex-row items-center gap-8 active:opacity-60"
    >
      {content}
      <Icon name="chevron-right" color="faint" />
    </Pressable>
  );
}
