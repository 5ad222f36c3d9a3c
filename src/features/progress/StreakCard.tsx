import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Card } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import { countDay } from "@/domain/progress/dayCounts";
import { listChartDays } from "@/domain/progress/streakChart";
import type { Dog } from "@/domain/records/dog";
import type { Summary } from "@/domain/records/progress";
import { formatCount } from "@/domain/text";
import { useDay } from "../tasks/useDays";
import { useLiveStreak } from "../today/useLiveStreak";
import { BadgeCelebration } from "./BadgeCelebration";
import { StreakChart } from "./StreakChart";

export function StreakCard({ dog, summary }: { dog: Dog; summary: Summary }): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday(dog.timezone);
  const currentStreak = useLiveStreak(dog, summary, today);
  const bestStreak = Math.max(currentStreak, summary.bestStreak);
  // Today is counted on this device, so that its bar includes unsent logs.
  const { tasks, isRestDay, status, hasSyncedLogs } = useDay(dog, today);
  const deviceCounts = status === "ready" && hasSyncedLogs ? { [today]: countDay(tasks, isRestDay) } : {};
  const days = listChartDays({ ...summary.countsByDate, ...deviceCounts }, today);
  const axisLabels = [
    formatDate(days[0]?.date ?? today, "short"),
    ...(days.some((day) => day.isRestDay) ? ["Dashed: rest day"] : []),
    "Today",
  ];
  return (
    <Card tone="hero">
      <View>
        <Text variant="label" color="on-hero">
          {bestStreak > 0
            ? `Best so far: ${formatCount(bestStreak, "day")}`
            : "A day counts once 80% is done"}
        </Text>
        <Heading variant="display" color="spark">
          {currentStreak > 0 ? `${currentStreak}-day streak` : "A fresh start"}
        </Heading>
      </View>
      <StreakChart days={days} />
      <View className="flex-row flex-wrap justify-between gap-x-8">
        {axisLabels.map((label) => (
          <Text key={label} variant="caption" color="on-hero">
            {label}
          </Text>
        ))}
      </View>
      <BadgeCelebration summary={summary} />
    </Card>
  );
}
