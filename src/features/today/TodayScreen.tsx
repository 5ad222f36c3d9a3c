import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { useToday } from "@/device/clock";
import type { LocalDate } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogTabScreen } from "../dogs/DogTabScreen";
import { FamilyTab } from "../dogs/FamilyTab";
import { ReminderPermissionPrompt } from "../reminders/ReminderPermissionPrompt";
import { NextSessionRow } from "../sessions/NextSessionRow";
import { parseDateParam } from "../tasks/dateParam";
import { useCarriedOverDoses } from "../tasks/useCarriedOverDoses";
import { useDay } from "../tasks/useDays";
import { AddSheet } from "./AddSheet";
import { DaySummaryCard } from "./DaySummaryCard";
import { DayToolbar } from "./DayToolbar";
import { EmptyDay } from "./EmptyDay";
import { OtherDogRows } from "./OtherDogRows";
import { QuickEntryList } from "./QuickEntryList";
import { TaskList } from "./TaskList";

type DayTasksProps = { dog: Dog; date: LocalDate; today: LocalDate; emptyState: ReactElement };

/** Holds the day's listeners, so that a new log does not render the header and toolbar again. */
function DayTasks({ dog, date, today, emptyState }: DayTasksProps): ReactElement {
  const day = useDay(dog, date);
  const carriedOverDoses = useCarriedOverDoses(dog);
  const isReady = day.status === "ready";
  const shownDoses = date === today ? carriedOverDoses : [];
  const isEmpty = day.tasks.length === 0 && shownDoses.length === 0;
  return (
    <>
      {isReady && (
        <DaySummaryCard dog={dog} day={day} today={today} hasEarlierDoses={shownDoses.length > 0} />
      )}
      {day.isRestDay && (
        <Banner
          tone="good"
          icon="sleep"
          message="Rest day: no exercises, just care. Rest never costs your streak."
        />
      )}
      {isReady && date < today && !isEmpty && !day.hasSyncedLogs && (
        <Banner message="Other people's logs for this day will appear once we can connect." />
      )}
      <LoadState status={day.status} />
      {isReady && <TaskList dog={dog} day={day} today={today} carriedOverDoses={shownDoses} />}
      {isReady && isEmpty && !day.isRestDay && emptyState}
      {day.tasks.some((task) => task.scheduledTime !== null) && <ReminderPermissionPrompt />}
    </>
  );
}

function DogToday({ dog }: { dog: Dog }): ReactElement {
  const { userId, account } = useCurrentUser();
  const { formatDate } = useFormatter();
  const today = useToday(dog.timezone);
  const date = parseDateParam(useLocalSearchParams().date, today);
  const [isAdding, setIsAdding] = useState(false);
  const isOwner = dog.ownerId === userId;
  const openAddSheet = (): void => setIsAdding(true);

  return (
    <DogTabScreen
      overline={formatDate(date, "full")}
      title={dog.name}
      headerActions={
        account.role === "trainer" && (
          <IconButton
            icon="home-outline"
            label="Trainer Home"
            onPress={() => router.dismissTo(routes.trainerHome)}
          />
        )
      }
    >
      <DayToolbar
        dog={dog}
        date={date}
        today={today}
        onAdd={isOwner || date <= today ? openAddSheet : null}
      />
      <DayTasks
        dog={dog}
        date={date}
        today={today}
        emptyState={<EmptyDay isPast={date < today} isOwner={isOwner} onAdd={openAddSheet} />}
      />
      {date === today && <OtherDogRows dog={dog} />}
      <NextSessionRow dog={dog} />
      <QuickEntryList dog={dog} date={date} />
      {/* Lets the last row scroll clear of the Undo toast. */}
      <View className="h-32" />
      {isAdding && <AddSheet dog={dog} date={date} today={today} onClose={() => setIsAdding(false)} />}
    </DogTabScreen>
  );
}

export function TodayScreen(): ReactElement {
  return <FamilyTab title="Today">{(dog) => <DogToday key={dog.id} dog={dog} />}</FamilyTab>;
}
