import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type EmptyStateProps = { icon: IconName; message: string; action?: ButtonProps };

export function EmptyState({ icon, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-12 px-16 py-24">
      <View className="h-illustration w-illustration items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size="large" />
      </View>
      <Text color="soft" className="max-w-full text-center">
        {message}
      </Text>
      {action && <Button className="max-w-full" {...action} />}
    </View>
  );
}
