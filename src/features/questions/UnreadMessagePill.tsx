import type { ReactElement } from "react";
import { View } from "react-native";
import { Pill } from "@/components/ui/Pill";
import { useThread } from "./useThread";

type UnreadMessagePillProps = { dogId: string; assignmentId: string };

/** A child for an exercise's Row. Renders nothing unless the exercise's thread has an unread message. */
export function UnreadMessagePill({ dogId, assignmentId }: UnreadMessagePillProps): ReactElement | null {
  const { isUnread } = useThread(dogId, assignmentId);
  if (!isUnread) return null;
  return (
    <View className="items-start pt-4">
      <Pill label="New message" icon="message-text-outline" tone="spark" />
    </View>
  );
}
