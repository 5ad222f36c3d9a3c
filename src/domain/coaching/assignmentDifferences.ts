import type { Formatter } from "../formatter";
import { assignmentChangesSchema, type Assignment, type AssignmentChanges } from "../records/plan";
import { formatDuration, formatFrequency } from "../text";
import type { AssignmentPreview } from "./resolveDraft";

type ChangeableField = keyof AssignmentChanges;

/** `before` is null for a value that is set for the first time. */
export type Difference = { label: string; before: string | null; after: string };

type FieldFormat = { label: string; format: (assignment: Assignment, formatter: Formatter) => string };

/** In display order. */
const FIELD_FORMATS: Record<ChangeableField, FieldFormat> = {
  active: { label: "Status", format: ({ active }) => (active ? "In the plan" : "Paused") },
  frequencyPerDay: { label: "How often", format: ({ frequencyPerDay }) => formatFrequency(frequencyPerDay) },
  daysOfWeek: { label: "Days", format: ({ daysOfWeek }, formatter) => formatter.formatWeekdays(daysOfWeek) },
  durationMin: { label: "Duration", format: ({ durationMin }) => formatDuration(durationMin) },
  currentStepIndex: {
    label: "Current step",
    format: ({ currentStepIndex }) => `Step ${currentStepIndex + 1}`,
  },
  steps: {
    label: "Steps",
    format: ({ steps }) => steps.map((step, index) => `${index + 1}. ${step}`).join("\n") || "None",
  },
  note: { label: "Note", format: ({ note }) => note || "None" },
  endDate: {
    label: "Last day",
    format: ({ endDate }, formatter) => (endDate ? formatter.formatDate(endDate, "medium") : "None"),
  },
};

const CHANGEABLE_FIELDS = Object.keys(FIELD_FORMATS) as ChangeableField[];

function listChangedFields(base: Assignment, changed: Assignment): ChangeableField[] {
  const serialize = (assignment: Assignment, field: ChangeableField): string =>
    JSON.stringify(field === "daysOfWeek" ? [...assignment.daysOfWeek].sort() : assignment[field]);
  return CHANGEABLE_FIELDS.filter((field) => serialize(base, field) !== serialize(changed, field));
}

/** Keeps only the `values` that differ from `base`, so that Confirm overwrites no other field. */
export function selectChanges(base: Assignment, values: AssignmentChanges): AssignmentChanges {
  const changed = { ...base, ...values };
  const entries = listChangedFields(base, changed).map((field) => [field, changed[field]]);
  return assignmentChangesSchema.parse(Object.fromEntries(entries));
}

/** A new assignment also lists its whole schedule. */
export function listDifferences(
  { base, changed, isNew }: AssignmentPreview,
  formatter: Formatter,
): Difference[] {
  const shownFields = new Set(listChangedFields(base, changed));
  if (isNew) shownFields.add("frequencyPerDay").add("daysOfWeek");
  if (isNew && changed.kind === "exercise") shownFields.add("durationMin");
  return CHANGEABLE_FIELDS.filter((field) => shownFields.has(field)).map((field) => {
    const { label, format } = FIELD_FORMATS[field];
    return { label, before: isNew ? null : format(base, formatter), after: format(changed, formatter) };
  });
}
