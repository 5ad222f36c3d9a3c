import type { ReactElement } from "react";
import { Pill } from "@/components/ui/Pill";
import { useToday } from "@/device/clock";
import { computeClientNeeds } from "@/domain/coaching/clientNeeds";
import { computeAdherence } from "@/domain/progress/adherence";
import type { Summary } from "@/domain/records/progress";

const GOOD_ADHERENCE_PERCENT = 70;

/** The dog's 7-day adherence. Renders nothing when no practice was scheduled. */
export function AdherencePill({ summary }: { summary: Summary }): ReactElement | null {
  const today = useToday(summary.timezone);
  const { isOnPaper, percent } = computeAdherence(summary, today);
  if (isOnPaper) return <Pill label="On paper" />;
  if (percent === null) return null;
  if (computeClientNeeds(summary, today).declinePoints > 0)
    return <Pill label={`${percent}%`} icon="trending-down" tone="caution" />;
  return <Pill label={`${percent}%`} tone={percent >= GOOD_ADHERENCE_PERCENT ? "good" : "neutral"} />;
}
