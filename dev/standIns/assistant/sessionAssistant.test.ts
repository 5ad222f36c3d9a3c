import { expect, test } from "vitest";
import { draftContentSchema } from "@/domain/records/session";
import { buildAssignment, buildElement } from "../../seed/records";
import { sessionAssistantStandIn } from "./sessionAssistant";

async function draftNotes(notes: string) {
  const request = {
    dogName: "Biscuit",
    notes,
    elements: [
      buildElement({ id: "sit", type: "skill", title: "Sit" }),
      buildElement({ id: "drop", title: "Drop it" }),
    ],
    assignments: [buildAssignment()],
    skillLevels: [{ id: "sit", title: "Sit", level: 1, history: [], updatedAt: 0 }],
  };
  return draftContentSchema.parse(
    await sessionAssistantStandIn.draftSession(request, new AbortController().signal),
  );
}

test.each([
  ["Sit is at level three.", [3]],
  ["SIT: out and about!", [4]],
  ["Sit has improved.", [2]],
  ["The visit was great.", []],
])("%s assesses Sit at %j", async (notes, expected) => {
  expect((await draftNotes(notes)).assessments.map(({ level }) => level)).toEqual(expected);
});

test.each([
  ["Settle on mat twice a day for 10 minutes.", "settle", { frequencyPerDay: 2, durationMin: 10 }],
  ["Move Settle on mat to the next step.", "settle", { currentStepIndex: 1 }],
  ["Pause settle on mat.", "settle", { active: false }],
  ["Add Drop it.", "drop", { active: true }],
])("%s changes %s", async (notes, elementId, changes) => {
  expect((await draftNotes(notes)).assignmentChanges).toEqual([{ elementId, changes }]);
});

test("a private sentence stays out of the recap", async () => {
  const { recap } = await draftNotes("Lovely focus today.\nPrivate: the invoice is overdue.");
  expect(recap).toMatch(/Lovely focus today\.$/);
});
