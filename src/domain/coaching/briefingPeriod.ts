import { addDays, DAY_MS, getLocalDate, type LocalDate } from "../dates";
import type { DogAccess } from "../records/dog";
import type { TrainingSession } from "../records/session";

const DEFAULT_PERIOD_DAYS = 7;
const MAX_PERIOD_DAYS = 28;
/** How long after its end a session that was never written up still takes new notes. */
const WRITE_UP_WINDOW_MS = 2 * DAY_MS;

/**
 * The date of the last session before `today`, or a week ago without one. Today's session does not count,
 * so that the briefing stays the same while it is being written up. `recentSessions` is newest first.
 */
export function getBriefingStart(
  recentSessions: TrainingSession[],
  { timezone, joinedOn }: Pick<DogAccess, "timezone" | "joinedOn">,
  today: LocalDate,
): LocalDate {
  const lastSessionDate = recentSessions
    .map((session) => getLocalDate(session.start, timezone))
    .find((date) => date < today);
  const lowerBounds = [
    lastSessionDate ?? addDays(today, 1 - DEFAULT_PERIOD_DAYS),
    addDays(today, 1 - MAX_PERIOD_DAYS),
    joinedOn ?? today,
  ];
  return lowerBounds.reduce((latest, date) => (date > latest ? date : latest));
}

/** The session that notes written at `nowMs` belong to; null when none was booked. */
export function findSessionForNotes(
  recentSessions: TrainingSession[],
  nowMs: number,
): TrainingSession | null {
  const candidates = recentSessions.filter(
    ({ status, end }) => status === "planned" && end > nowMs - WRITE_UP_WINDOW_MS,
  );
  const getDistanceMs = ({ start }: TrainingSession): number => Math.abs(start - nowMs);
  return candidates.sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0] ?? null;
}
