import { router, useLocalSearchParams } from "expo-router";
import { useSyncExternalStore, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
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
    <View aria-live="polite" className="px-16 pb-8">
      <Row
        testID="reminder-banner"
        isSelected
        icon="bell-ring-outline"
        title={reminder.title}
        subtitle={reminder.body}
        onPress={() => router.push(routes.task(reminder.dogId, reminder.taskId))}
        control={
          <IconButton
            icon="close"
            variant="plain"
            label="Dismiss reminder"
            onPress={() => setDismissedIds([...unexpiredDismissedIds, reminder.id])}
          />
        }
      />
    </View>
  );
}
