import { useEffect, useState } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { useIsOnline } from "@/data/connectivity";
import { useToday } from "@/device/clock";
import { formatTimestamp } from "@/domain/day/taskText";

/** An online device gets this long to reconnect, so that a normal start does not flash the text. */
const RECONNECT_TIMEOUT_MS = 3_000;

/** Formats "Last in sync at 08:02" for data that is not live; null while `staleSince` is null. */
export function useLastSyncText(staleSince: number | null, timezone: string): string | null {
  const formatter = useFormatter();
  const today = useToday(timezone);
  const isOnline = useIsOnline();
  const [timedOutStaleSince, setTimedOutStaleSince] = useState<number | null>(null);

  useEffect(() => {
    if (staleSince === null) return;
    const timer = setTimeout(() => setTimedOutStaleSince(staleSince), RECONNECT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [staleSince]);

  if (staleSince === null || (isOnline && timedOutStaleSince !== staleSince)) return null;
  return `Last in sync ${formatTimestamp(staleSince, today, { formatter, timezone })}`;
}
