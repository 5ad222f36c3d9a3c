import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./ui/Text";

type RecencyLabelProps = { timeLabel: string; isUnread: boolean };

/** The trailing content of a notice's or a thread's Row: its time and its unread mark. */
export function RecencyLabel({ timeLabel, isUnread }: RecencyLabelProps): ReactElement {
  return (
    <View className="items-end gap-4">
      <Text variant="caption" color="faint">
        {timeLabel}
      </Text>
      {isUnread && (
        <View className="rounded-full bg-spark px-8 py-2">
          <Text variant="captionStrong" color="on-spark">
            New
          </Text>
        </View>
      )}
    </View>
  );
}
