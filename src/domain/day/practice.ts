import { MINUTE_MS } from "../dates";
import { LIMITS } from "../limits";
import type { LogInput, Outcome } from "../records/task";
import { formatCount } from "../text";

export const TRY_COUNT = 5;

export type PracticeResult = Pick<LogInput, "outcome" | "note"> & { durationMin: number };

function getOutcome(successCount: number): Outcome {
  if (successCount >= 4) return "easy";
  return successCount === 3 ? "ok" : "tooHard";
}

/** `tries` holds true for each success. The outcome is null while the remaining tries could still change it. */
export function summarizePractice(tries: boolean[], elapsedMs: number): PracticeResult {
  const successCount = tries.filter(Boolean).length;
  const worstOutcome = getOutcome(successCount);
  const bestOutcome = getOutcome(successCount + TRY_COUNT - tries.length);
  return {
    outcome: worstOutcome === bestOutcome ? worstOutcome : null,
    note:
      tries.length === 0 ? "" : `Got it in ${successCount} of ${formatCount(tries.length, "try", "tries")}.`,
    durationMin: Math.min(LIMITS.durationMin, Math.max(1, Math.round(elapsedMs / MINUTE_MS))),
  };
}
