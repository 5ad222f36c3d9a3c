import { addDays, countDaysBetween, getLocalDate, type LocalDate } from "../dates";
import { sumPractice } from "../progress/adherence";
import { sliceCounts } from "../progress/streak";
import type { Summary } from "../records/progress";
import { sortByText } from "../sorting";
import { formatCount, joinDetails } from "../text";

const QUIET_THRESHOLD_DAYS = 3;
const DECLINE_THRESHOLD_POINTS = 20;

/** Each value is 0 unless it calls for the trainer's attention. */
export type ClientNeeds = {
  flagCount: number;
  questionCount: number;
  quietDayCount: number;
  declinePoints: number;
};

const NEEDS_BY_PRIORITY = ["flagCount", "questionCount", "quietDayCount", "declinePoints"] as const;

/** Counts the finished days since the last log. Days that had nothing to log are not silence. */
function countQuietDays({ joinedOn, lastLoggedDate, countsByDate }: Summary, today: LocalDate): number {
  const firstQuietDate = lastLoggedDate === null ? joinedOn : addDays(lastLoggedDate, 1);
  if (firstQuietDate === null) return 0;
  const dayCount = countDaysBetween(firstQuietDate, today);
  if (dayCount < QUIET_THRESHOLD_DAYS) return 0;
  const quietDays = Object.values(sliceCounts(countsByDate, firstQuietDate, addDays(today, -1)));
  return quietDays.some((day) => day.taskCount > 0) ? dayCount : 0;
}

/** Compares the last seven finished days with the seven before them. */
function computeDeclinePoints({ countsByDate }: Summary, today: LocalDate): number {
  const current = sumPractice(countsByDate, addDays(today, -7), addDays(today, -1)).percent;
  const previous = sumPractice(countsByDate, addDays(today, -14), addDays(today, -8)).percent;
  if (current === null || previous === null) return 0;
  return previous - current >= DECLINE_THRESHOLD_POINTS ? previous - current : 0;
}

export function computeClientNeeds(summary: Summary, today: LocalDate): ClientNeeds {
  return {
    flagCount: summary.flags.length,
    questionCount: summary.unansweredThreadIds.length,
    quietDayCount: countQuietDays(summary, today),
    declinePoints: computeDeclinePoints(summary, today),
  };
}

/** Formats "1 flagged note · 2 open questions"; empty when nothing needs attention. */
export function formatClientNeeds(needs: ClientNeeds): string {
  return joinDetails([
    needs.flagCount > 0 && formatCount(needs.flagCount, "flagged note"),
    needs.questionCount > 0 && formatCount(needs.questionCount, "open question"),
    needs.quietDayCount > 0 && `Quiet for ${needs.quietDayCount} days`,
    // Silence already explains a decline.
    needs.quietDayCount === 0 && needs.declinePoints > 0 && `Down ${needs.declinePoints} points`,
  ]);
}

function compareNeeds(first: ClientNeeds, second: ClientNeeds): number {
  const decidingNeed = NEEDS_BY_PRIORITY.find((need) => first[need] !== second[need]);
  return decidingNeed ? second[decidingNeed] - first[decidingNeed] : 0;
}

/** Among clients with equal needs, those on paper go last, and the rest go by the dog's name. */
export function sortClientsByNeed(summaries: Summary[], nowMs: number): Summary[] {
  return sortByText(summaries, (summary) => summary.dogName)
    .map((summary) => ({
      summary,
      needs: computeClientNeeds(summary, getLocalDate(nowMs, summary.timezone)),
    }))
    .sort(
      (first, second) =>
        compareNeeds(first.needs, second.needs) ||
        Number(first.summary.joinedOn === null) - Number(second.summary.joinedOn === null),
    )
    .map(({ summary }) => summary);
}
