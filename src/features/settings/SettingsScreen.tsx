import { router } from "expo-router";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { SignOutButton } from "./SignOutButton";

export function SettingsScreen(): ReactElement {
  const { profile, account } = useCurrentUser();
  return (
    <Screen title="Settings">
      <Row
        leading={<Avatar name={profile.displayName} />}
        title={profile.displayName}
        subtitle={profile.email}
      />
      <Row
        icon="bell-outline"
        title="Notifications"
        onPress={() => router.push(routes.notificationSettings)}
      />
      {account.role === "trainer" && (
        <Row
          icon="calendar-sync-outline"
          title="Google Calendar"
          onPress={() => router.push(routes.googleCalendarSettings)}
        />
      )}
      <SignOutButton />
    </Screen>
  );
}
