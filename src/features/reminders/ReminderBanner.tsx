import { router, useLocalSearchParams } from "expo-router";
import { useSyncExternalStore, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { LiveText } from "@/components/ui/LiveText";
import { Text } from "@/components/ui/Text";
import { useLocalValue } from "@/data/useLocalValue";
import { createObservable } from "@/domain/observable";
import type { Reminder } from "@/domain/reminders/planReminders";
import { routes } from "@/domain/routes";

/** The reminders that are due on a device without notifications. Written by `useReminders`. */
export const inAppReminders = createObservable<Reminder[]>([]);

/** Shows one due reminder at a time under every header, until its task is logged or the user dismisses it. */
export function ReminderBanner(): ReactElement | null {
  const reminders = useSyncExternalStore(inAppReminders.subscribe, inAppReminders.getValue);
  const [dismissedIds = [], setDismissedIds] = useLocalValue<string[]>("dismissedReminderIds");
  const { taskId: openTaskId } = useLocalSearchParams<{ taskId?: string }>();
  const reminder = reminders.find(({ id, taskId }) => !dismissedIds.includes(id) && taskId !== openTaskId);
  if (!reminder) return null;
  const unexpiredDismissedIds = reminders.map(({ id }) => id).filter((id) => dismissedIds.includes(id));

  return (
    <View testID="reminder-banner" className="mx-16 mb-8 flex-row items-center rounded-button bg-tint">
      <Pressable
        role="button"
        onPress={() => router.push(routes.task(reminder.dogId, reminder.taskId))}
        className="min-h-target flex-1 flex-row items-center gap-12 py-8 pl-12 active:opacity-60"
      >
        <Icon name="bell-ring-outline" />
        <View className="flex-1">
          <LiveText announcesOnMount variant="label" numberOfLines={2}>
            {reminder.title}
          </LiveText>
          <Text variant="detail" color="soft" numberOfLines={2}>
            {reminder.body}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        variant="plain"
        label="Dismiss reminder"
        onPress={() => setDismissedIds([...unexpiredDismissedIds, reminder.id])}
      />
    </View>
  );
}
