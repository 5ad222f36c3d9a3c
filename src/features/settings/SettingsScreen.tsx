import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Account } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useCapabilities } from "../account/useCapabilities";
import { PLAN_NAMES } from "./planNames";
import { settingsRoutes } from "./settingsRoutes";
import { SignOutButton } from "./SignOutButton";

const GOOGLE_CALENDAR_SUBTITLES: Record<Account["googleCalendarStatus"], string> = {
  disconnected: "Keep your sessions in sync",
  connected: "Connected",
  reconnectRequired: "Needs reconnecting",
};

type LinkRowProps = { icon: IconName; title: string; subtitle?: string; href: string };

function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  return <Row {...rowProps} onPress={() => router.push(href)} />;
}

function GoogleCalendarRow(): ReactElement | null {
  const subtitle = GOOGLE_CALENDAR_SUBTITLES[useCurrentUser().account.googleCalendarStatus];
  if (useCapabilities()?.hasGoogleCalendar === false) return null;
  return (
    <LinkRow
      icon="calendar-sync-outline"
      title="Google Calendar"
      subtitle={subtitle}
      href={routes.googleCalendarSettings}
    />
  );
}

/** A trainer has both sets of tabs. */
function ViewSwitcherSection(): ReactElement {
  return (
    <Section title="Switch view">
      <View>
        <Row
          icon="home-outline"
          title="Trainer Home"
          subtitle="Clients, sessions and methodology"
          onPress={() => router.dismissTo(routes.trainerHome)}
        />
        <Row
          icon="calendar-check"
          title="Today"
          subtitle="Dogs you own or help with"
          onPress={() => router.dismissTo(routes.today)}
        />
      </View>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { profile, account } = useCurrentUser();
  const isTrainer = account.role === "trainer";
  return (
    <Screen title="Settings">
      <Card tone="hero">
        <Text variant="title" color="spark">
          {profile.displayName}
        </Text>
        <Text variant="detail" color="on-hero">
          {profile.email}
        </Text>
      </Card>
      <View>
        <LinkRow
          icon="account-outline"
          title="Profile"
          subtitle="Name, time zone and clock format"
          href={settingsRoutes.profile}
        />
        <LinkRow
          icon="bell-outline"
          title="Notifications"
          subtitle="Reminders and notices"
          href={routes.notificationSettings}
        />
        {isTrainer && <GoogleCalendarRow />}
        <LinkRow
          icon="star-outline"
          title="Subscription"
          subtitle={PLAN_NAMES[account.planTier]}
          href={settingsRoutes.subscription}
        />
      </View>
      {isTrainer && <ViewSwitcherSection />}
      <Section title="About Treatpouch">
        <View>
          <LinkRow icon="message-text-outline" title="Send feedback" href={routes.feedback} />
          <LinkRow icon="shield-check-outline" title="Privacy" href={routes.privacy} />
          <LinkRow icon="file-document-outline" title="Terms" href={routes.terms} />
        </View>
      </Section>
      <Section title="Your data">
        <View>
          <LinkRow icon="tray-arrow-down" title="Export my data" href={settingsRoutes.exportData} />
          <LinkRow icon="trash-can-outline" title="Delete account" href={settingsRoutes.deleteAccount} />
        </View>
      </Section>
      <SignOutButton />
      <Text variant="caption" color="faint" className="text-center">
        {`Treatpouch ${Constants.expoConfig?.version}`}
      </Text>
    </Screen>
  );
}
