import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useLocalValue } from "@/data/useLocalValue";
import { showErrorToast } from "../forms/useAction";
import { requestReminderPermission, useReminderPermission } from "./reminderPermission";

/** Offers the system's notification prompt once. Notification settings keep offering it afterwards. */
export function ReminderPermissionPrompt(): ReactElement | null {
  const permission = useReminderPermission();
  const [isAnswered, setIsAnswered] = useLocalValue<boolean>("isReminderPromptAnswered");
  if (permission !== "requestable" || isAnswered) return null;

  function acceptPrompt(): void {
    setIsAnswered(true);
    requestReminderPermission().catch(showErrorToast);
  }

  return (
    <Card tone="good">
      <Text variant="strong">Get a reminder when something is due?</Text>
      <View className="flex-row flex-wrap gap-8">
        <Button label="Turn on reminders" isCompact onPress={acceptPrompt} />
        <Button label="Not now" variant="plain" isCompact onPress={() => setIsAnswered(true)} />
      </View>
    </Card>
  );
}
