import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

type LabeledCardProps = { icon: IconName; label: string; text: string };

/** Renders nothing for an empty `text`. */
export function LabeledCard({ icon, label, text }: LabeledCardProps): ReactElement | null {
  if (text === "") return null;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Icon name={icon} size="small" color="soft" />
        <Text variant="label" color="soft" className="flex-1">
          {label}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </Card>
  );
}
