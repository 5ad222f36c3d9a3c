import { ALL_WEEKDAYS, type LocalDate } from "../dates";
import type { MethodElement } from "../records/element";
import type { Assignment, AssignmentChanges, AssignmentSchedule } from "../records/plan";

export const DEFAULT_ASSIGNMENT_SCHEDULE: AssignmentSchedule = {
  frequencyPerDay: 1,
  daysOfWeek: ALL_WEEKDAYS,
  durationMin: 5,
};

type CreationContext = { authorId: string; today: LocalDate; nowMs: number };

/** The assignment takes the element's id, so a dog has one assignment and one thread per element. */
export function createAssignment(
  element: MethodElement,
  { authorId, today, nowMs }: CreationContext,
): Assignment {
  return {
    ...DEFAULT_ASSIGNMENT_SCHEDULE,
    id: element.id,
    elementId: element.id,
    kind: element.type === "activity" ? "exercise" : "management",
    title: element.title,
    body: element.body,
    steps: element.steps,
    successCriteria: element.successCriteria,
    hasCustomSteps: false,
    note: "",
    currentStepIndex: 0,
    active: true,
    startDate: today,
    endDate: null,
    createdBy: authorId,
    updatedAt: nowMs,
  };
}

export function applyAssignmentChanges(
  assignment: Assignment,
  changes: AssignmentChanges,
  nowMs: number,
): Assignment {
  const changed = { ...assignment, ...changes, updatedAt: nowMs };
  return {
    ...changed,
    hasCustomSteps:
      assignment.hasCustomSteps || JSON.stringify(changed.steps) !== JSON.stringify(assignment.steps),
    currentStepIndex: Math.max(0, Math.min(changed.currentStepIndex, changed.steps.length - 1)),
  };
}
