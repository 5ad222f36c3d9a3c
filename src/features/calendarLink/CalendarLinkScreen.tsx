import { useState, type ReactElement } from "react";
import { Linking } from "react-native";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import { Toggle } from "@/components/ui/Toggle";
import { callServer } from "@/data/callServer";
import {
  getCalendarLinkCallable,
  rotateCalendarLinkCallable,
  setCalendarLinkCallable,
} from "@/domain/callables/calendarFeed";
import { routes } from "@/domain/routes";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { RequestFallback } from "../forms/RequestFallback";
import { useAction } from "../forms/useAction";
import { useRequest } from "../forms/useRequest";
import { CopyableLink } from "../invites/CopyableLink";

const SCREEN_PROPS = { title: "Calendar link", backHref: routes.household };

function openSubscription(url: string): void {
  // openURL rejects when no app handles webcal, which is usual on Android.
  Linking.openURL(url.replace(/^https?:/, "webcal:")).catch(() =>
    showToast({ message: "No calendar app here can subscribe. Copy the link and add it on a computer." }),
  );
}

function CalendarLinkSettings({ initialUrl }: { initialUrl: string | null }): ReactElement {
  const [{ url }, setLink] = useState({ url: initialUrl });
  const [isRotating, setIsRotating] = useState(false);
  const toggle = useAction(async (isEnabled: boolean) =>
    setLink(await callServer(setCalendarLinkCallable, { isEnabled })),
  );
  const isEnabled = url !== null;

  async function rotateLink(): Promise<void> {
    setLink(await callServer(rotateCalendarLinkCallable, {}));
    showToast({ message: "Your new link is ready." });
  }

  return (
    <Screen
      {...SCREEN_PROPS}
      footer={
        isEnabled && (
          <Button label="Add to my calendar" icon="calendar-plus" onPress={() => openSubscription(url)} />
        )
      }
    >
      <Card tone="hero">
        <Heading variant="title" color="spark">
          The plan in your calendar
        </Heading>
        <Text color="on-hero">The next 7 days for every dog you own or help with.</Text>
      </Card>
      <Toggle
        label="Show the plan in my calendar"
        // The switch shows the requested state while the call is running.
        value={toggle.isRunning ? !isEnabled : isEnabled}
        onChange={toggle.run}
      />
      <ErrorBanner message={toggle.error} />
      <Banner
        icon="clock-outline"
        message="Calendar apps refresh slowly, so a change can take a day to show. Today always has the latest, including who gave a dose."
      />
      {isEnabled && (
        <>
          <Section title="Your link">
            <CopyableLink url={url} />
            <Text variant="detail" color="faint">
              For Google Calendar, open it on a computer, choose Other calendars, then From URL, and paste
              this link.
            </Text>
          </Section>
          <Section>
            <Row
              icon="refresh"
              title="Rotate link"
              subtitle="Anyone with your link can see the plan. Rotate it if it got out."
              onPress={() => setIsRotating(true)}
            />
          </Section>
        </>
      )}
      {isRotating && (
        <ConfirmSheet
          title="Rotate your link?"
          message="The old link stops working at once. You'll need to add the new one to your calendar."
          confirmLabel="Make a new link"
          onConfirm={rotateLink}
          onClose={() => setIsRotating(false)}
        />
      )}
    </Screen>
  );
}

export function CalendarLinkScreen(): ReactElement {
  const request = useRequest("calendarLink", () => callServer(getCalendarLinkCallable, {}));
  if (request.data) return <CalendarLinkSettings initialUrl={request.data.url} />;
  return (
    <Screen {...SCREEN_PROPS}>
      <RequestFallback request={request} />
    </Screen>
  );
}
