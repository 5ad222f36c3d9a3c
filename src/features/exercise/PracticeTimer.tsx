import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { LiveText } from "@/components/ui/LiveText";
import { Text } from "@/components/ui/Text";
import { playSuccessHaptic } from "@/device/haptics";
import { MINUTE_MS } from "@/domain/dates";
import { formatTimer } from "@/domain/formatTimer";
import type { Stopwatch } from "./useStopwatch";

type PracticeTimerProps = { durationMin: number; stopwatch: Stopwatch };

export function PracticeTimer({ durationMin, stopwatch }: PracticeTimerProps): ReactElement {
  const { elapsedMs, isRunning, setIsRunning } = stopwatch;
  const durationMs = durationMin * MINUTE_MS;
  // Rounded up to whole seconds, so that "0:00" appears only when the time has run out.
  const remainingMs = Math.max(0, Math.ceil((durationMs - elapsedMs) / 1_000) * 1_000);
  const hasExpired = remainingMs === 0;

  useEffect(() => {
    if (hasExpired) playSuccessHaptic();
  }, [hasExpired]);

  return (
    <Card tone="hero">
      <View className="flex-row flex-wrap items-center justify-between gap-8">
        <Text role="timer" variant="display" color="spark" style={{ fontVariant: ["tabular-nums"] }}>
          {formatTimer(remainingMs)}
        </Text>
        <Button
          label={isRunning ? "Pause" : "Resume"}
          icon={isRunning ? "pause" : "play"}
          variant="spark"
          isCompact
          onPress={() => setIsRunning(!isRunning)}
        />
      </View>
      <ProgressBar label="Practice time" fraction={1 - remainingMs / durationMs} isOnHero />
      <LiveText variant="label" color="on-hero">
        {hasExpired ? "Time's up. End on a good one." : "Short and happy is the goal."}
      </LiveText>
    </Card>
  );
}
