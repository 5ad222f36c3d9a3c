import { useFormatter } from "@/components/FormatterContext";
import { useToday } from "@/device/clock";
import { formatRecentTime } from "@/domain/recentTime";
import { useCurrentUser } from "./CurrentUserContext";

/** Returns `formatRecentTime` bound to the user's time zone and locale. */
export function useRecentTime(): (epochMs: number) => string {
  const { timezone } = useCurrentUser().profile;
  const formatter = useFormatter();
  const today = useToday(timezone);
  return (epochMs) => formatRecentTime(epochMs, { today, timezone, formatter });
}
