import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Heading, Text } from "@/components/ui/Text";
import { CALENDAR_NAME } from "@/domain/records/googleCalendar";
import type { Account } from "@/domain/records/user";

type ConnectionStatus = Account["googleCalendarStatus"];

const SUMMARIES_BY_STATUS: Record<ConnectionStatus, { icon: IconName; title: string; message: string }> = {
  disconnected: {
    icon: "calendar-sync-outline",
    title: "Your sessions, on your calendar",
    message: `We'll add a calendar called “${CALENDAR_NAME}” to your Google account.`,
  },
  connected: {
    icon: "calendar-check-outline",
    title: "Connected",
    message: `Look for “${CALENDAR_NAME}” in Google Calendar.`,
  },
  reconnectRequired: {
    icon: "calendar-alert-outline",
    title: "Syncing has stopped",
    message:
      "Google ended our access, or the calendar was deleted. Reconnect and your sessions will catch up.",
  },
};

export function ConnectionOverview({ status }: { status: ConnectionStatus }): ReactElement {
  const { icon, title, message } = SUMMARIES_BY_STATUS[status];
  const needsAttention = status === "reconnectRequired";
  const accentColor = needsAttention ? "caution" : "spark";
  return (
    <>
      <Card tone={needsAttention ? "caution" : "hero"}>
        <Icon name={icon} size="large" color={accentColor} />
        <Heading variant="title" color={accentColor}>
          {title}
        </Heading>
        <Text color={needsAttention ? "caution" : "on-hero"}>{message}</Text>
      </Card>
      <View>
        <Row
          icon="arrow-top-right"
          title="Bookings go to Google"
          subtitle="Book, move or cancel here and the event follows."
        />
        <Row
          icon="arrow-bottom-left"
          title="Changes come back"
          subtitle="Move or delete an event there and the family hears in minutes."
        />
        <Row
          icon="lock-outline"
          title="The rest stays private"
          subtitle="Treatpouch can't see your other calendars."
        />
      </View>
    </>
  );
}
