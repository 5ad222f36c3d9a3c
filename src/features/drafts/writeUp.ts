import type { Summary } from "@/domain/records/progress";
import type { Draft, TrainingSession } from "@/domain/records/session";

/** A session on its way from notes to a confirmed recap. */
export type WriteUp = {
  sessionId: string;
  summary: Summary;
  /** Null for a session that was never booked; it is stored when its first draft starts. */
  session: TrainingSession | null;
  draft: Draft | null;
};
