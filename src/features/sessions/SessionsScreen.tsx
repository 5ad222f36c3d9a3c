import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { SectionList, View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import { Heading, Text } from "@/components/ui/Text";
import { WeekStrip } from "@/components/WeekStrip";
import { useToday } from "@/device/clock";
import { addDays, getLocalDate, getWeekStart, listDates, type LocalDate } from "@/domain/dates";
import type { TrainingSession } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { formatCount } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { MainScreen } from "../shell/MainScreen";
import { SessionRow } from "./SessionRow";
import { useSessionsBetween } from "./useSessionsBetween";

type AgendaProps = { sessions: TrainingSession[]; weekDates: LocalDate[]; selectedDate: LocalDate };

/** The selected day first, then the week's later days, then its earlier ones. */
function WeekAgenda({ sessions, weekDates, selectedDate }: AgendaProps): ReactElement {
  const { timezone } = useCurrentUser().profile;
  const { formatDate } = useFormatter();
  if (sessions.length === 0)
    return <EmptyState icon="calendar-blank-outline" message="No sessions this week." />;
  const sessionDates = sessions.map(({ start }) => getLocalDate(start, timezone));
  const days = [
    ...weekDates.filter((date) => date >= selectedDate),
    ...weekDates.filter((date) => date < selectedDate),
  ]
    .map((date) => ({ key: date, data: sessions.filter((_, index) => sessionDates[index] === date) }))
    .filter(({ key, data }) => key === selectedDate || data.length > 0);
  const firstEarlierDate = days.find(({ key }) => key < selectedDate)?.key;
  return (
    <SectionList
      key={selectedDate}
      sections={days}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      renderItem={({ item }) => <SessionRow session={item} />}
      renderSectionHeader={({ section: { key: date, data } }) => (
        <View className="gap-8 pt-12">
          {date === firstEarlierDate && <Heading className="pt-12">Earlier in the week</Heading>}
          <Heading
            variant={date === selectedDate ? "heading" : "label"}
            color={date === selectedDate ? "text" : "soft"}
          >
            {formatDate(date, "full")}
          </Heading>
          {data.length === 0 && <Text color="faint">Nothing booked.</Text>}
        </View>
      )}
    />
  );
}

export function SessionsScreen(): ReactElement {
  const { formatDate, firstWeekday } = useFormatter();
  const today = useToday(useCurrentUser().profile.timezone);
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const weekStart = getWeekStart(selectedDate, firstWeekday);
  const weekEnd = addDays(weekStart, 6);
  const isCurrentWeek = weekStart === getWeekStart(today, firstWeekday);
  const { data: sessions, status } = useSessionsBetween(
    weekStart,
    weekEnd,
    isCurrentWeek ? { keepOffline: true, cacheName: "currentWeek" } : undefined,
  );
  const bookButton = (
    <Button
      label="Book a session"
      icon="plus"
      onPress={() => router.push(`${routes.bookSession()}?date=${selectedDate}`)}
    />
  );
  return (
    <MainScreen
      overline={formatDate(selectedDate, "month")}
      title="Sessions"
      isScrollable={false}
      footer={bookButton}
    >
      <View className="px-16">
        <WeekStrip selectedDate={selectedDate} today={today} onSelect={setPickedDate} />
        <View className="flex-row items-center justify-between pt-4">
          <IconButton
            icon="chevron-left"
            variant="plain"
            label="Previous week"
            onPress={() => setPickedDate(addDays(selectedDate, -7))}
          />
          {isCurrentWeek ? (
            <Text variant="detail" color="faint">
              {sessions.length > 0 ? `${formatCount(sessions.length, "session")} this week` : "This week"}
            </Text>
          ) : (
            <Button label="Back to today" variant="plain" isCompact onPress={() => setPickedDate(null)} />
          )}
          <IconButton
            icon="chevron-right"
            variant="plain"
            label="Next week"
            onPress={() => setPickedDate(addDays(selectedDate, 7))}
          />
        </View>
      </View>
      <LoadState status={status} />
      {status === "ready" && (
        <WeekAgenda
          sessions={sessions}
          weekDates={listDates(weekStart, weekEnd)}
          selectedDate={selectedDate}
        />
      )}
    </MainScreen>
  );
}
