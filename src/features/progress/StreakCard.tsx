import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Card } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import { computeStreak } from "@/domain/progress/streak";
import { listChartDays } from "@/domain/progress/streakChart";
import type { Summary } from "@/domain/records/progress";
import { formatCount } from "@/domain/text";
import { BadgeCelebration } from "./BadgeCelebration";
import { StreakChart } from "./StreakChart";

export function StreakCard({ summary }: { summary: Summary }): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday(summary.timezone);
  const { current, best } = computeStreak(summary.countsByDate, today, summary.streakBeforeWindow);
  const bestStreak = Math.max(best, summary.bestStreak);
  const days = listChartDays(summary.countsByDate, today);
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
          {current > 0 ? `${current}-day streak` : "A fresh start"}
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
