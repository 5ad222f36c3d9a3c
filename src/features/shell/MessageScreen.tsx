import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { Heading, Text } from "@/components/ui/Text";

type MessageScreenProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
  footer?: ReactNode;
}>;

/** A whole screen that says one thing, with its actions pinned below. */
export function MessageScreen({ icon, title, message, footer, children }: MessageScreenProps): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <View className="grow justify-center gap-12 py-24">
        <View className="h-illustration w-illustration items-center justify-center self-center rounded-full bg-tint">
          <Icon name={icon} size="large" />
        </View>
        <Heading level={1} variant="title" className="text-center">
          {title}
        </Heading>
        <Text color="soft" className="text-center">
          {message}
        </Text>
        {children}
      </View>
    </ScreenFrame>
  );
}
