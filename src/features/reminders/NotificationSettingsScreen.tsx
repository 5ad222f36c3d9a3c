import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { getServices } from "@/data/services";
import { updateRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import type { TaskKind } from "@/domain/records/task";
import type { NoticeKind, Profile } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { showErrorToast } from "../forms/useAction";
import { PermissionStatus } from "./PermissionStatus";

const REMINDER_OPTIONS: { kind: TaskKind; label: string }[] = [
  { kind: "medication", label: "Medication" },
  { kind: "meal", label: "Meals" },
  { kind: "walk", label: "Walks" },
  { kind: "exercise", label: "Exercises" },
  { kind: "management", label: "Reminders at home" },
  { kind: "custom", label: "Other tasks" },
];

const NOTICE_OPTIONS: { kind: NoticeKind; label: string; isTrainerOnly?: boolean }[] = [
  { kind: "doubleDose", label: "A dose logged twice" },
  { kind: "message", label: "Questions and answers" },
  { kind: "flag", label: "Flagged notes", isTrainerOnly: true },
  { kind: "session", label: "Training sessions" },
  { kind: "recap", label: "Session recaps" },
  { kind: "household", label: "Household changes" },
];

function toggleKind<Kind>(kinds: Kind[], kind: Kind): Kind[] {
  return kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind];
}

export function NotificationSettingsScreen(): ReactElement {
  const { userId, profile, account } = useCurrentUser();
  const { reminderKinds, mutedNoticeKinds } = profile;
  const noticeOptions = NOTICE_OPTIONS.filter(
    ({ isTrainerOnly }) => !isTrainerOnly || account.role === "trainer",
  );

  function saveChanges(changes: Partial<Profile>): void {
    updateRecord(collections.profiles, userId, changes, "Your notification settings").catch(showErrorToast);
  }

  return (
    <Screen title="Notifications" backHref={routes.settings}>
      <PermissionStatus />
      <Section title="Reminders" hasBand={false}>
        <Text variant="detail" color="faint">
          For tasks that have a time. While the app is closed it can&apos;t tell that someone else has logged
          one, so open a reminder to check first.
        </Text>
        {REMINDER_OPTIONS.map(({ kind, label }) => (
          <Toggle
            key={kind}
            label={label}
            value={reminderKinds.includes(kind)}
            onChange={() => saveChanges({ reminderKinds: toggleKind(reminderKinds, kind) })}
          />
        ))}
      </Section>
      {/* Without a gateway nothing is pushed, so there is nothing to mute. */}
      {getServices().pushGateway && (
        <Section title="Alerts">
          <Text variant="detail" color="faint">
            Anything you turn off still appears under the bell.
          </Text>
          {noticeOptions.map(({ kind, label }) => (
            <Toggle
              key={kind}
              label={label}
              value={!mutedNoticeKinds.includes(kind)}
              onChange={() => saveChanges({ mutedNoticeKinds: toggleKind(mutedNoticeKinds, kind) })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
