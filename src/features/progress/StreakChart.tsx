import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { describeChartDays, type ChartDay } from "@/domain/progress/streakChart";
import { usePalette } from "@/theme/usePalette";

const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 6;
const BAR_RADIUS = 7;
const STROKE_WIDTH = 1.5;
/** The share of a day's column that its bar fills. */
const BAR_WIDTH_FRACTION = 0.76;

type DayBarProps = { day: ChartDay; index: number; columnPercent: number };

function DayBar({ day, index, columnPercent }: DayBarProps): ReactElement {
  const palette = usePalette();
  const fraction = day.isRestDay ? 1 : (day.completedFraction ?? 0);
  const height = Math.max(MIN_BAR_HEIGHT, fraction * (CHART_HEIGHT - 2 * STROKE_WIDTH));
  const paint = day.isRestDay
    ? {
        fill: "none",
        stroke: day.addsToStreak ? palette.spark : palette["on-hero"],
        strokeWidth: STROKE_WIDTH,
        strokeDasharray: "4 3",
      }
    : { fill: day.addsToStreak ? palette.spark : palette["hero-track"] };
  return (
    <Rect
      x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnPercent}%`}
      y={CHART_HEIGHT - STROKE_WIDTH - height}
      width={`${BAR_WIDTH_FRACTION * columnPercent}%`}
      height={height}
      rx={Math.min(BAR_RADIUS, height / 2)}
      {...paint}
    />
  );
}

/** One bar a day, for the hero card. Its height is the completed share, and a rest day is a dashed outline. */
export function StreakChart({ days }: { days: ChartDay[] }): ReactElement {
  return (
    <View accessible role="img" aria-label={describeChartDays(days)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {days.map((day, index) => (
          <DayBar key={day.date} day={day} index={index} columnPercent={100 / days.length} />
        ))}
      </Svg>
    </View>
  );
}
