import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";

type RemovableFieldsProps = PropsWithChildren<{ removeLabel: string; onRemove?: () => void }>;

/** One entry of a field array, with a remove button beside its first input. */
export function RemovableFields({ removeLabel, onRemove, children }: RemovableFieldsProps): ReactElement {
  return (
    <View className="flex-row">
      <View className="flex-1">{children}</View>
      {onRemove && (
        <View className="-mr-12 mt-4 pt-24">
          <IconButton icon="close" variant="plain" label={removeLabel} onPress={onRemove} />
        </View>
      )}
    </View>
  );
}
