import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsUnsent } from "@/data/syncState";
import { getAuthorLabel } from "@/domain/questions/messages";
import type { Message } from "@/domain/records/thread";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";

type MessageBubbleProps = { message: Message; timeLabel: string; isUnread: boolean };

export function MessageBubble({ message, timeLabel, isUnread }: MessageBubbleProps): ReactElement {
  const { userId } = useCurrentUser();
  const isOwn = message.authorId === userId;
  const isUnsent = useIsUnsent(message.id);
  return (
    <View testID="message" className={`flex-row ${isOwn ? "justify-end pl-32" : "pr-32"}`}>
      <View className={`shrink rounded-button px-12 py-8 ${isOwn ? "bg-tint" : "bg-well"}`}>
        <Text selectable>{message.text}</Text>
        <View className="flex-row items-center gap-4">
          {isUnsent && <Icon name="clock-outline" size="small" color="faint" />}
          <Text variant="detail" color="faint" className="shrink">
            {joinDetails([getAuthorLabel(message, userId), isUnsent ? "Waiting to send" : timeLabel])}
          </Text>
          {isUnread && (
            <Text variant="label" color="action" className="pl-4">
              New
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
