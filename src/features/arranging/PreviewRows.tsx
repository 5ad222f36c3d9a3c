import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { TASK_KINDS } from "@/components/taskKinds";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { isMovable, type DayItem } from "@/domain/arranging/dayItem";
import { formatWindow } from "@/domain/arranging/describeAvailability";
import type { ItemGroup } from "@/domain/arranging/groupItems";
import { formatDuration, joinDetails } from "@/domain/text";

const GROUP_TITLES = { noFreeTime: "Did not fit", outsideWindows: "At set times", untimed: "Any time" };

function GroupPill({ group }: { group: ItemGroup }): ReactElement | null {
  if (group.type === "noFreeTime")
    return <Pill label="No free time" icon="clock-alert-outline" tone="caution" />;
  if (group.type !== "window") return null;
  return <Pill label={group.freeMinutes === 0 ? "Full" : `${formatDuration(group.freeMinutes)} left`} />;
}

export function GroupHeading({ group }: { group: ItemGroup }): ReactElement {
  const formatter = useFormatter();
  const title =
    group.type === "window" ? `Free ${formatWindow(group.window, formatter)}` : GROUP_TITLES[group.type];
  return (
    <View className="gap-12 pt-24">
      <Section title={title} trailing={<GroupPill group={group} />} />
    </View>
  );
}

type ItemRowProps = { item: DayItem; handle: ReactElement | null; onPress: () => void };

export function ItemRow({ item, handle, onPress }: ItemRowProps): ReactElement {
  const { formatTime } = useFormatter();
  const { kind, title, time, durationMin, mode, otherDogName } = item;
  const subtitle = joinDetails([
    time && formatTime(time),
    durationMin !== null && formatDuration(durationMin),
    otherDogName && `For ${otherDogName}`,
    mode === "logged" && "Logged",
    mode === "handPlaced" && time !== null && "Set by you",
  ]);
  const rowProps = { testID: "arranged-item", icon: TASK_KINDS[kind].icon, title, subtitle };
  if (isMovable(item)) return <Row {...rowProps} control={handle} onPress={onPress} />;
  const lock = (
    <View accessible role="img" aria-label="Stays put" className="w-target items-center">
      <Icon name="lock-outline" color="faint" />
    </View>
  );
  return <Row {...rowProps} trailing={lock} />;
}
