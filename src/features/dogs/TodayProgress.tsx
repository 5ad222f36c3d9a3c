import type { ReactElement } from "react";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import { countDay } from "@/domain/progress/dayCounts";
import type { Dog } from "@/domain/records/dog";
import { useDay } from "../tasks/useDays";

/** Renders nothing for a day without tasks, or until its logs are known. */
export function TodayProgress({ dog }: { dog: Dog }): ReactElement | null {
  const day = useDay(dog, useToday(dog.timezone));
  const { taskCount, completedCount } = countDay(day.tasks, day.isRestDay);
  if (day.status !== "ready" || !day.hasSyncedLogs || taskCount === 0) return null;
  return <Text variant="label" color="soft">{`${completedCount} of ${taskCount} done today`}</Text>;
}
