import type { ReactElement } from "react";
import { useToday } from "@/device/clock";
import { computeAdherence, formatAdherenceCounts, type Adherence } from "@/domain/progress/adherence";
import type { Summary } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { HeroCard } from "../trainerHome/HeroCard";

function describeAdherence(adherence: Adherence): { title: string; detail: string } {
  if (adherence.isOnPaper) return { title: "On paper", detail: "The family isn't on the app yet" };
  if (adherence.percent === null) return { title: "Nothing yet", detail: "No practice was scheduled" };
  return { title: `${adherence.percent}%`, detail: formatAdherenceCounts(adherence) };
}

export function AdherenceCard({ summary }: { summary: Summary }): ReactElement {
  const adherence = computeAdherence(summary, useToday(summary.timezone));
  return (
    <HeroCard
      overline="Practice, last 7 days"
      {...describeAdherence(adherence)}
      action={{ label: "Read the briefing", href: routes.briefing(summary.id) }}
    />
  );
}
