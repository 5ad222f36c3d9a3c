import { expect, test } from "vitest";
import { buildAssignment, buildElement } from "../../../dev/seed/records";
import { AppError } from "../errors";
import { createFormatter } from "../formatter";
import type { AssignmentChanges } from "../records/plan";
import { listDifferences, selectChanges } from "./assignmentDifferences";
import { previewAssignmentChange, resolveDraft } from "./resolveDraft";

const formatter = createFormatter({
  locale: "en-US",
  uses24HourClock: true,
  firstWeekday: 1,
  weightUnit: "kg",
});
const context = {
  elements: [buildElement({ id: "sit", type: "skill", title: "Sit" }), buildElement({ id: "touch" })],
  assignments: [buildAssignment(), buildAssignment({ id: "ended", endDate: "2027-02-01" })],
  authorId: "trainer",
  today: "2027-03-15",
  nowMs: 1,
};
const emptyContent = { assessments: [], assignmentChanges: [], recap: "" };
const sitAssessment = { skillId: "sit", level: 2, comment: "" };

function describeChange(elementId: string, changes: AssignmentChanges) {
  return listDifferences(previewAssignmentChange({ elementId, changes }, context)!, formatter);
}

test.each([
  ["an unknown skill", { assessments: [{ ...sitAssessment, skillId: "unknown" }] }],
  ["an activity as a skill", { assessments: [{ ...sitAssessment, skillId: "touch" }] }],
  ["one skill twice", { assessments: [sitAssessment, sitAssessment] }],
  ["an unknown assignment", { assignmentChanges: [{ elementId: "unknown", changes: {} }] }],
  ["a skill as an assignment", { assignmentChanges: [{ elementId: "sit", changes: {} }] }],
  [
    "an end before the start",
    { assignmentChanges: [{ elementId: "settle", changes: { endDate: "2026-01-01" } }] },
  ],
])("a draft with %s is refused", (_, content) => {
  expect(() => resolveDraft({ ...emptyContent, ...content }, context)).toThrow(AppError);
});

test("an assignment can be changed after its element was deleted", () => {
  const assignmentChanges = [{ elementId: "settle", changes: { frequencyPerDay: 3 } }];
  expect(resolveDraft({ ...emptyContent, assignmentChanges }, context).assignments).toMatchObject([
    { id: "settle", frequencyPerDay: 3 },
  ]);
});

test("a change lists only the fields that differ, as before and after", () => {
  expect(describeChange("settle", { frequencyPerDay: 2, durationMin: 5 })).toEqual([
    { label: "How often", before: "Once a day", after: "Twice a day" },
  ]);
});

test("a new assignment lists its whole schedule", () => {
  expect(describeChange("touch", {})).toEqual([
    { label: "How often", before: null, after: "Once a day" },
    { label: "Days", before: null, after: "Every day" },
    { label: "Duration", before: null, after: "5\u00A0min" },
  ]);
});

test("reactivating an ended assignment removes its end date", () => {
  expect(describeChange("ended", { active: true })).toEqual([
    { label: "Last day", before: "Mon, Feb 1", after: "None" },
  ]);
});

test("selectChanges ignores equal values and the order of weekdays", () => {
  const values = { daysOfWeek: [6, 5, 4, 3, 2, 1, 0], durationMin: 5, note: "Use chicken." };
  expect(selectChanges(buildAssignment(), values)).toEqual({ note: "Use chicken." });
});
