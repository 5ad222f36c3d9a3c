import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { useToday } from "@/device/clock";
import { listWindows } from "@/domain/arranging/availability";
import { describeWindows } from "@/domain/arranging/describeAvailability";
import type { Dog } from "@/domain/records/dog";
import type { Availability } from "@/domain/records/household";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogRoute } from "../dogs/DogRoute";
import { showErrorToast } from "../forms/useAction";
import { useAvailability, useSaveAvailability } from "./availabilityData";
import { FreeTimeSheet } from "./FreeTimeSheet";

const TITLE = "Free time";

type WeekSectionProps = { availability: Availability; onEdit?: (weekday: number) => void };

function WeekSection({ availability, onEdit }: WeekSectionProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Section title="A usual week">
      <View>
        {formatter.orderedWeekdays.map((weekday) => {
          const windows = listWindows(availability, weekday);
          const weekdayName = formatter.formatWeekday(weekday, "weekdayLong");
          return (
            <Row
              key={weekday}
              leading={<Avatar name={weekdayName} tone={windows.length > 0 ? "good" : "neutral"} />}
              title={weekdayName}
              subtitle={describeWindows(windows, formatter)}
              onPress={onEdit && (() => onEdit(weekday))}
            />
          );
        })}
      </View>
    </Section>
  );
}

function FreeTimeSettings({ dog, availability }: { dog: Dog; availability: Availability }): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const saveAvailability = useSaveAvailability(dog);
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  return (
    <>
      <Text color="soft">
        {availability.isManual
          ? "Times for practice and walks are set by hand. Nothing is arranged automatically."
          : "Practice and walks are arranged into these times, for every dog in the household."}
      </Text>
      {isOwner && (
        <Toggle
          label="I set times by hand"
          value={availability.isManual}
          onChange={(isManual) => saveAvailability({ ...availability, isManual }).catch(showErrorToast)}
        />
      )}
      {!availability.isManual && (
        <WeekSection availability={availability} onEdit={isOwner ? setEditedWeekday : undefined} />
      )}
      {editedWeekday !== null && (
        <FreeTimeSheet
          dog={dog}
          availability={availability}
          weekday={editedWeekday}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </>
  );
}

function FreeTime({ dog }: { dog: Dog }): ReactElement {
  const { data: availability, status } = useAvailability(dog);
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const today = useToday(dog.timezone);
  // New free time changes no task until the owner accepts an arrangement.
  const footer = isOwner && !availability.isManual && availability.windows.length > 0 && (
    <Button label="Arrange my day" onPress={() => router.dismissTo(routes.arrangeDay(dog.id, today))} />
  );
  return (
    <Screen title={TITLE} backHref={routes.plan} footer={footer}>
      <LoadState status={status} />
      {status === "ready" && <FreeTimeSettings dog={dog} availability={availability} />}
    </Screen>
  );
}

export function FreeTimeScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="member">
      {(dog) => <FreeTime dog={dog} />}
    </DogRoute>
  );
}
