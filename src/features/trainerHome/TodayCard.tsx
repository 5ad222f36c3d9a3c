import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { useNowMs } from "@/device/clock";
import { computeClientNeeds, formatClientNeeds } from "@/domain/coaching/clientNeeds";
import { formatSessionStart } from "@/domain/coaching/sessionTimes";
import { getLocalDate } from "@/domain/dates";
import type { Summary } from "@/domain/records/progress";
import type { TrainingSession } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { HeroCard } from "./HeroCard";

type TodayCardProps = { sessions: TrainingSession[]; summaries: Summary[] };

function NoSessionCard({ sessions, summaries }: TodayCardProps): ReactElement {
  const { profile } = useCurrentUser();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const [next] = summaries
    .flatMap(({ dogName, upcomingSessions }) => upcomingSessions.map(({ start }) => ({ dogName, start })))
    .filter(({ start }) => start > nowMs)
    .sort((first, second) => first.start - second.start);
  return (
    <HeroCard
      overline="Today"
      title={sessions.length === 0 ? "No sessions" : "All done"}
      detail={
        next
          ? `Next: ${next.dogName}, ${formatSessionStart(next.start, profile.timezone, formatter)}`
          : "Nothing is booked ahead."
      }
      action={{ label: "Book a session", href: routes.bookSession() }}
    />
  );
}

/** Shows today's next session or, once all have ended, the latest one that still has to be written up. */
export function TodayCard({ sessions, summaries }: TodayCardProps): ReactElement {
  const { profile } = useCurrentUser();
  const { formatEpochTime } = useFormatter();
  const nowMs = useNowMs();
  const plannedSessions = sessions.filter(({ status }) => status === "planned");
  const session = plannedSessions.find(({ end }) => end > nowMs) ?? plannedSessions.at(-1);
  const summary = summaries.find(({ id }) => id === session?.dogId);
  if (!session || !summary) return <NoSessionCard sessions={sessions} summaries={summaries} />;

  const startTime = formatEpochTime(session.start, profile.timezone);
  if (session.end <= nowMs) {
    return (
      <HeroCard
        overline={joinDetails(["Earlier today", startTime])}
        title={summary.dogName}
        detail="Send the recap while it's fresh."
        action={{ label: "Write it up", href: routes.sessionNotes(session.id) }}
      />
    );
  }
  const upcomingLabel = sessions.length === 1 ? "Today's session" : `Next of ${sessions.length} sessions`;
  const needs = computeClientNeeds(summary, getLocalDate(nowMs, summary.timezone));
  return (
    <HeroCard
      overline={joinDetails([session.start <= nowMs ? "Happening now" : upcomingLabel, startTime])}
      title={summary.dogName}
      detail={formatClientNeeds(needs) || summary.householdName}
      action={{ label: "Read the briefing", href: routes.briefing(summary.id) }}
    />
  );
}
