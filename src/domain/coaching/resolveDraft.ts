import type { LocalDate } from "../dates";
import { AppError } from "../errors";
import type { MethodElement } from "../records/element";
import type { Assignment } from "../records/plan";
import type { Assessment, AssignmentChange, DraftContent } from "../records/session";
import {
  applyAssignmentChanges,
  createAssignment,
  END_BEFORE_START_MESSAGE,
  getAssignmentState,
  isAssignable,
} from "../training/assignments";

/** The records that a draft may name: its author's elements and its dog's assignments. */
export type DraftContext = {
  elements: MethodElement[];
  assignments: Assignment[];
  authorId: string;
  today: LocalDate;
  nowMs: number;
};

export type AssignmentPreview = {
  /** The stored assignment or, when `isNew`, the element with the default schedule. */
  base: Assignment;
  changed: Assignment;
  isNew: boolean;
};

export type ResolvedDraft = { levelChanges: (Assessment & { title: string })[]; assignments: Assignment[] };

export function listNamedElementIds({ assessments, assignmentChanges }: DraftContent): string[] {
  return [
    ...assessments.map(({ skillId }) => skillId),
    ...assignmentChanges.map(({ elementId }) => elementId),
  ];
}

export function findSkill(skillId: string, { elements }: DraftContext): MethodElement | null {
  return elements.find((element) => element.id === skillId && element.type === "skill") ?? null;
}

/** Returns null when `elementId` is neither an assignment nor an assignable element of `context`. */
export function previewAssignmentChange(
  { elementId, changes }: AssignmentChange,
  context: DraftContext,
): AssignmentPreview | null {
  const stored = context.assignments.find(({ id }) => id === elementId);
  const element = context.elements.find((candidate) => candidate.id === elementId && isAssignable(candidate));
  const base = stored ?? (element && createAssignment(element, context));
  if (!base) return null;
  // An end date in the past would otherwise keep a reactivated assignment off the day.
  const isRestart = changes.active === true && getAssignmentState(base, context.today) === "ended";
  const changed = applyAssignmentChanges(
    isRestart ? { ...base, endDate: null } : base,
    changes,
    context.nowMs,
  );
  return { base, changed, isNew: !stored };
}

function throwUnknownElement(): never {
  throw new AppError(
    "conflict",
    "Something in this draft is no longer in your methodology. Drop it and try again.",
  );
}

/** Returns what confirming `content` stores. Throws if it names anything twice or outside `context`. */
export function resolveDraft(content: DraftContent, context: DraftContext): ResolvedDraft {
  const elementIds = listNamedElementIds(content);
  if (new Set(elementIds).size < elementIds.length)
    throw new AppError("invalidInput", "A draft can list each skill and exercise only once.");
  const levelChanges = content.assessments.map((assessment) => ({
    ...assessment,
    title: findSkill(assessment.skillId, context)?.title ?? throwUnknownElement(),
  }));
  const assignments = content.assignmentChanges.map(
    (change) => previewAssignmentChange(change, context)?.changed ?? throwUnknownElement(),
  );
  if (assignments.some(({ startDate, endDate }) => endDate !== null && endDate < startDate))
    throw new AppError("invalidInput", END_BEFORE_START_MESSAGE);
  return { levelChanges, assignments };
}
