import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Heading, Text } from "@/components/ui/Text";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import type { LocalDate } from "@/domain/dates";
import { countDay } from "@/domain/progress/dayCounts";
import type { Dog } from "@/domain/records/dog";
import type { DayCounts } from "@/domain/records/dayCounts";
import { BadgeCelebration } from "../progress/BadgeCelebration";
import type { Day } from "../tasks/useDays";
import { useLiveStreak } from "./useLiveStreak";

function formatHeadline(
  { taskCount, completedCount }: DayCounts,
  { isFuture, hasEarlierDoses }: { isFuture: boolean; hasEarlierDoses: boolean },
): string {
  if (taskCount === 0) return hasEarlierDoses ? "Nothing new today" : "A free day";
  return isFuture ? `${taskCount} planned` : `${completedCount} of ${taskCount} done`;
}

type DaySummaryCardProps = { dog: Dog; day: Day; today: LocalDate; hasEarlierDoses: boolean };

export function DaySummaryCard({ dog, day, today, hasEarlierDoses }: DaySummaryCardProps): ReactElement {
  const { data: summary } = useDocument(collections.summaries, dog.id, { keepOffline: true });
  const streak = useLiveStreak(dog, summary, day.date);
  const counts = countDay(day.tasks, day.isRestDay);
  return (
    <Card tone="hero" testID="day-summary">
      <View className="flex-row flex-wrap items-center justify-between gap-x-8 gap-y-4">
        <Heading variant="title" color="spark">
          {formatHeadline(counts, { isFuture: day.date > today, hasEarlierDoses })}
        </Heading>
        {streak > 0 && <Pill tone="spark" icon="fire" label={`${streak}-day streak`} />}
      </View>
      {counts.taskCount > 0 && (
        <ProgressBar label="Tasks done" fraction={counts.completedCount / counts.taskCount} isOnHero />
      )}
      {summary?.nextMilestoneTitle ? (
        <Text variant="label" color="on-hero">
          Next milestone: {summary.nextMilestoneTitle}
        </Text>
      ) : null}
      {summary && <BadgeCelebration summary={summary} />}
    </Card>
  );
}
