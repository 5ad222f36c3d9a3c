import { formatSessionStart } from "@/domain/coaching/sessionTimes";
import { createFormatter } from "@/domain/formatter";
import type { Summary } from "@/domain/records/progress";
import type { TrainingSession } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { createNotices } from "../notices/createNotices";

// The server does not know a device's locale; a month name and AM or PM read the same everywhere.
const noticeFormatter = createFormatter({
  locale: "en-US",
  uses24HourClock: false,
  firstWeekday: 0,
  weightUnit: "lb",
});

export type SessionEvent = {
  trainerId: string;
  summary: Summary;
  /** Null for a new booking. */
  before: TrainingSession | null;
  after: TrainingSession;
};

function describeEvent({ summary, before, after }: SessionEvent): { title: string; body: string } {
  const subject = `${summary.dogName}'s session with ${summary.trainerName}`;
  const start = formatSessionStart(after.start, summary.timezone, noticeFormatter);
  if (!before) return { title: "Session booked", body: `${subject} is on ${start}.` };
  if (after.status === "cancelled")
    return { title: "Session canceled", body: `${subject} on ${start} is canceled.` };
  return { title: "Session moved", body: `${subject} is now on ${start}.` };
}

/** Tells the household of a booking, move or cancellation, unless it only corrects the record of the past. */
export async function notifyFamily(event: SessionEvent, nowMs: number): Promise<void> {
  const { trainerId, summary, before, after } = event;
  const isPast = after.start <= nowMs && (!before || before.end <= nowMs);
  const isSameAppointment = before?.start === after.start && before.status === after.status;
  if (isPast || isSameAppointment) return;
  await createNotices(
    {
      ...describeEvent(event),
      eventKey: `session:${after.id}:${after.updatedAt}`,
      recipientIds: summary.memberIds.filter((memberId) => memberId !== trainerId),
      kind: "session",
      href: routes.today,
      dogId: summary.id,
      actorIds: [trainerId],
    },
    nowMs,
  );
}
