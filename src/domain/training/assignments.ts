import { ALL_WEEKDAYS, type LocalDate } from "../dates";
import { ASSIGNABLE_ELEMENT_TYPES, type MethodElement } from "../records/element";
import type { Assignment, AssignmentChanges, AssignmentSchedule } from "../records/plan";

export const DEFAULT_ASSIGNMENT_SCHEDULE: AssignmentSchedule = {
  frequencyPerDay: 1,
  daysOfWeek: ALL_WEEKDAYS,
  durationMin: 5,
};

/** Above this many running exercises, the app notes that families follow short plans better. */
export const SHORT_PLAN_EXERCISE_COUNT = 5;

export const END_BEFORE_START_MESSAGE = "The last day can't be before the day this was assigned.";

type CreationContext = { authorId: string; today: LocalDate; nowMs: number };
type CopiedText = Pick<Assignment, "kind" | "title" | "body" | "steps" | "successCriteria">;

export type AssignmentState = "running" | "paused" | "ended";

export function isAssignable(element: Pick<MethodElement, "type">): boolean {
  return ASSIGNABLE_ELEMENT_TYPES.includes(element.type);
}

function copyElementText({ type, title, body, steps, successCriteria }: MethodElement): CopiedText {
  return { kind: type === "activity" ? "exercise" : "management", title, body, steps, successCriteria };
}

function areStepsEqual(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((step, index) => step === second[index]);
}

export function clampStepIndex(stepIndex: number, steps: string[]): number {
  return Math.max(0, Math.min(stepIndex, steps.length - 1));
}

/** The index in `steps` of the step that was at `stepIndex` in `previousSteps`, or the nearest valid index. */
function remapStepIndex(stepIndex: number, previousSteps: string[], steps: string[]): number {
  const step = previousSteps[stepIndex];
  const hasMoved = step !== undefined && steps[stepIndex] !== step && steps.includes(step);
  return hasMoved ? steps.indexOf(step) : clampStepIndex(stepIndex, steps);
}

/** The assignment takes the element's id, so a dog has one assignment and one thread per element. */
export function createAssignment(
  element: MethodElement,
  { authorId, today, nowMs }: CreationContext,
): Assignment {
  return {
    ...DEFAULT_ASSIGNMENT_SCHEDULE,
    ...copyElementText(element),
    id: element.id,
    elementId: element.id,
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
    hasCustomSteps: assignment.hasCustomSteps || !areStepsEqual(changed.steps, assignment.steps),
    currentStepIndex: clampStepIndex(changed.currentStepIndex, changed.steps),
  };
}

/** True when `assignment` differs from `element` in more than its tailored steps. */
export function isCopyOutdated(assignment: Assignment, element: MethodElement): boolean {
  const text = copyElementText(element);
  return (
    text.kind !== assignment.kind ||
    text.title !== assignment.title ||
    text.body !== assignment.body ||
    text.successCriteria !== assignment.successCriteria ||
    (!assignment.hasCustomSteps && !areStepsEqual(text.steps, assignment.steps))
  );
}

/** Copies the current text of `element`. Tailored steps are kept unless `replacesCustomSteps` is true. */
export function refreshAssignment(
  assignment: Assignment,
  element: MethodElement,
  { replacesCustomSteps, nowMs }: { replacesCustomSteps: boolean; nowMs: number },
): Assignment {
  const hasCustomSteps = assignment.hasCustomSteps && !replacesCustomSteps;
  const steps = hasCustomSteps ? assignment.steps : element.steps;
  return {
    ...assignment,
    ...copyElementText(element),
    steps,
    hasCustomSteps,
    currentStepIndex: remapStepIndex(assignment.currentStepIndex, assignment.steps, steps),
    updatedAt: nowMs,
  };
}

/** Assigns `element` again over a paused or ended assignment, which keeps its tailoring. */
export function restartAssignment(
  assignment: Assignment,
  element: MethodElement,
  { authorId, today, nowMs }: CreationContext,
): Assignment {
  return {
    ...refreshAssignment(assignment, element, { replacesCustomSteps: false, nowMs }),
    active: true,
    startDate: today,
    endDate: null,
    createdBy: authorId,
  };
}

export function getAssignmentState({ active, endDate }: Assignment, today: LocalDate): AssignmentState {
  if (endDate !== null && endDate < today) return "ended";
  return active ? "running" : "paused";
}

export function listRunningAssignments(assignments: Assignment[], today: LocalDate): Assignment[] {
  return assignments.filter((assignment) => getAssignmentState(assignment, today) === "running");
}

export function countRunningExercises(assignments: Assignment[], today: LocalDate): number {
  return listRunningAssignments(assignments, today).filter(({ kind }) => kind === "exercise").length;
}
