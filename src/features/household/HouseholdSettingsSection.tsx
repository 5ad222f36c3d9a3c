import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { TimezoneField } from "@/components/TimezoneField";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { callServer } from "@/data/callServer";
import { leaveHouseholdCallable, setHouseholdTimezoneCallable } from "@/domain/callables/households";
import type { Household } from "@/domain/records/household";
import { routes } from "@/domain/routes";
import { formatTimezoneName } from "@/domain/timezoneName";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";

type HouseholdProps = { household: Household };

function OwnerSettings({ household }: HouseholdProps): ReactElement {
  const timezoneChange = useAction((timezone: string) =>
    callServer(setHouseholdTimezoneCallable, { householdId: household.id, timezone }),
  );
  return (
    <View className="pt-8">
      <TimezoneField
        label="Time zone"
        hint={
          timezoneChange.isRunning ? "Saving…" : "Sets today's date and every time in the plan, for everyone."
        }
        error={timezoneChange.error ?? undefined}
        value={household.timezone}
        onChange={timezoneChange.run}
      />
    </View>
  );
}

function HelperSettings({ household }: HouseholdProps): ReactElement {
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <Row icon="earth" title="Time zone" subtitle={formatTimezoneName(household.timezone)} />
      <Row icon="logout" title="Leave this household" onPress={() => setIsLeaving(true)} />
      {isLeaving && (
        <ConfirmSheet
          title="Leave this household?"
          message="Its dogs leave your list, along with their reminders. You'll need a new invite to come back."
          confirmLabel="Leave"
          isDestructive
          onConfirm={() => callServer(leaveHouseholdCallable, { householdId: household.id })}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}

export function HouseholdSettingsSection({ household }: HouseholdProps): ReactElement {
  const isOwner = household.ownerId === useCurrentUser().userId;
  return (
    <Section>
      <View>
        <Row
          icon="calendar-sync-outline"
          title="Calendar link"
          subtitle="See the plan in your own calendar"
          onPress={() => router.push(routes.calendarLink)}
        />
        {isOwner ? <OwnerSettings household={household} /> : <HelperSettings household={household} />}
      </View>
    </Section>
  );
}
