import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/Icon";

type DragHandleProps = { itemLabel: string; onPress: () => void; onPressIn?: () => void };

export function DragHandle({ itemLabel, onPress, onPressIn }: DragHandleProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Move ${itemLabel}`}
      onPress={onPress}
      onPressIn={onPressIn}
      className="h-target w-target items-center justify-center rounded-full active:opacity-60"
    >
      <Icon name="drag" color="faint" />
    </Pressable>
  );
}
