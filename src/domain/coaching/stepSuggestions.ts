import type { Assignment } from "../records/plan";
import type { Log, Outcome } from "../records/task";

const RECENT_OUTCOME_COUNT = 3;
const TOO_HARD_THRESHOLD = 2;

export type StepSuggestion = {
  assignment: Assignment;
  direction: "harder" | "easier";
  advice: string;
  reason: string;
};

/** Logs of another step are left out, so that a suggestion ends once the step is changed. */
function listRecentOutcomes({ id, currentStepIndex }: Assignment, logs: Log[]): Outcome[] {
  return logs
    .filter((log) => log.task.assignmentId === id && (log.stepIndex ?? currentStepIndex) === currentStepIndex)
    .sort((first, second) => first.doneAt - second.doneAt)
    .flatMap((log) => log.outcome ?? [])
    .slice(-RECENT_OUTCOME_COUNT);
}

/** `effectiveLogs` holds one log per task, so an undone or corrected log does not count. */
export function suggestStep(assignment: Assignment, effectiveLogs: Log[]): StepSuggestion | null {
  const outcomes = listRecentOutcomes(assignment, effectiveLogs);
  const tooHardCount = outcomes.filter((outcome) => outcome === "tooHard").length;
  if (tooHardCount >= TOO_HARD_THRESHOLD) {
    const reason = `Too hard in ${tooHardCount} of the last ${outcomes.length}`;
    return { assignment, direction: "easier", advice: "try an easier step", reason };
  }
  if (outcomes.filter((outcome) => outcome === "easy").length < RECENT_OUTCOME_COUNT) return null;
  const nextStepNumber = assignment.currentStepIndex + 2;
  const advice =
    nextStepNumber <= assignment.steps.length
      ? `ready for step ${nextStepNumber}`
      : "ready for something harder";
  return { assignment, direction: "harder", advice, reason: `Easy the last ${RECENT_OUTCOME_COUNT} times` };
}
