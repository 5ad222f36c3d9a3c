import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

type TileMenuProps = { title: string; options: { label: string; icon: IconName; onPress: () => void }[] };

/** A titled grid of buttons in three columns. */
export function TileMenu({ title, options }: TileMenuProps): ReactElement {
  return (
    <Section title={title} hasBand={false}>
      <View className="-m-4 flex-row flex-wrap">
        {options.map(({ label, icon, onPress }) => (
          <View key={label} className="w-1/3 p-4">
            <Pressable
              role="button"
              onPress={onPress}
              className="grow items-center gap-4 rounded-button bg-well px-2 py-12 active:opacity-70"
            >
              <Icon name={icon} />
              <Text variant="label" className="text-center">
                {label}
              </Text>
            </Pressable>
          </View>
        ))}
      </View>
    </Section>
  );
}
