import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { showErrorToast } from "../forms/useAction";
import { requestReminderPermission, useReminderPermission } from "./reminderPermission";

/** From Android 12, an alarm is exact only if the user allows it in system settings. */
const HAS_EXACT_ALARM_SETTING = Platform.OS === "android" && Platform.Version >= 31;

function ExactAlarmRow(): ReactElement {
  return (
    <Row
      icon="alarm"
      title="Get reminders on the minute"
      subtitle="Allow Treatpouch under Alarms & reminders, or they can be an hour late."
      onPress={() =>
        Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(showErrorToast)
      }
    />
  );
}

/** Says where reminders appear on this device, and offers the way to allow notifications. */
export function PermissionStatus(): ReactElement | null {
  switch (useReminderPermission()) {
    case null:
      return null;
    case "granted":
      return (
        <>
          <Banner tone="good" message="Notifications are on for this phone." />
          {HAS_EXACT_ALARM_SETTING && <ExactAlarmRow />}
        </>
      );
    case "requestable":
      return (
        <>
          <Banner message="Until you allow notifications, reminders show only in the app." />
          <Button
            label="Allow notifications"
            onPress={() => requestReminderPermission().catch(showErrorToast)}
          />
        </>
      );
    case "denied":
      return (
        <>
          <Banner
            tone="caution"
            message="Notifications are off for Treatpouch, so reminders show only in the app."
          />
          <Button label="Open phone settings" onPress={() => Linking.openSettings().catch(showErrorToast)} />
        </>
      );
    case "unsupported":
      return <Banner message="In a browser, reminders show in the app while it's open." />;
  }
}
