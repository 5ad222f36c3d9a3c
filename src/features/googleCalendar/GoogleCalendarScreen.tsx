import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useCapabilities } from "../account/useCapabilities";
import { ConnectionActions } from "./ConnectionActions";
import { ConnectionOverview } from "./ConnectionOverview";

const SCREEN_PROPS = { title: "Google Calendar", backHref: routes.settings };

export function GoogleCalendarScreen(): ReactElement {
  const { role, googleCalendarStatus } = useCurrentUser().account;
  const capabilities = useCapabilities();

  if (role !== "trainer") {
    return (
      <Screen {...SCREEN_PROPS}>
        <EmptyState
          icon="calendar-sync-outline"
          message="This syncs a trainer's sessions. To see your dog's day in your calendar, use a calendar link."
          action={{ label: "Get a calendar link", onPress: () => router.replace(routes.calendarLink) }}
        />
      </Screen>
    );
  }
  // A trainer who connected before the operator removed the OAuth client can still disconnect.
  if (capabilities?.hasGoogleCalendar === false && googleCalendarStatus === "disconnected") {
    return (
      <Screen {...SCREEN_PROPS}>
        <EmptyState
          icon="calendar-remove-outline"
          message="Google Calendar isn't available in this version of Treatpouch."
        />
      </Screen>
    );
  }
  return (
    <Screen {...SCREEN_PROPS} footer={<ConnectionActions status={googleCalendarStatus} />}>
      <ConnectionOverview status={googleCalendarStatus} />
    </Screen>
  );
}
