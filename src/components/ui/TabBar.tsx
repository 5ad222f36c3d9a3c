import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export type Tab = { name: string; label: string; icon: IconName };

type TabBarProps = { tabs: Tab[]; selectedName: string | undefined; onSelect: (name: string) => void };

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t-2 border-well bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? "action" : "faint";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              className="flex-auto items-center gap-2 px-4 py-8 active:opacity-60"
            >
              <View
                className={`h-32 w-tab items-center justify-center rounded-button ${isSelected ? "bg-tint" : "bg-page"}`}
              >
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant={isSelected ? "captionStrong" : "caption"}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
