import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { Text } from "@/components/ui/Text";
import type { ElementType } from "@/domain/records/element";
import { ORDERED_ELEMENT_TYPES } from "./elementGuidance";

/** At most three tabs fit in a row. */
const TAB_STYLE = { minWidth: "31%" } as const;

export type TypeTabsProps = { type: ElementType; onSelectType: (type: ElementType) => void };

export function TypeTabs({ type: selectedType, onSelectType }: TypeTabsProps): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap gap-4">
      {ORDERED_ELEMENT_TYPES.map((type) => {
        const isSelected = type === selectedType;
        return (
          <Pressable
            key={type}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelectType(type)}
            style={TAB_STYLE}
            className={`min-h-target grow items-center justify-center rounded-button px-4 active:opacity-70 ${isSelected ? "bg-spark" : "bg-well"}`}
          >
            <Text variant="label" color={isSelected ? "on-spark" : "soft"}>
              {ELEMENT_TYPES[type].pluralLabel}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
