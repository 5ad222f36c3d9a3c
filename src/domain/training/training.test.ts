import { describe, expect, test } from "vitest";
import { buildAssignment, buildElement } from "../../../dev/seed/records";
import type { Milestone } from "../records/progress";
import {
  applyAssignmentChanges,
  countRunningExercises,
  getAssignmentState,
  isCopyOutdated,
  refreshAssignment,
} from "./assignments";
import { MAX_MILESTONE_COUNT, reorderMilestones, upsertMilestone } from "./milestones";
import { convertPlanToProgram } from "./programs";
import { isSelfTrainingFree } from "./selfTraining";
import { sortByTitle } from "../sorting";

const TODAY = "2027-03-15";

function buildMilestones(ids: string[]): Milestone[] {
  return ids.map((id, position) => ({ id, title: id, targets: [], position, isTicked: false, metAt: null }));
}

describe("assignments", () => {
  const tailored = applyAssignmentChanges(buildAssignment(), { steps: ["Use the blue mat."] }, 1);

  test("changing the steps marks them as tailored", () => {
    expect(tailored.hasCustomSteps).toBe(true);
  });

  test("saving the same steps does not mark them as tailored", () => {
    const changes = { steps: buildElement().steps, note: "Go slowly." };
    expect(applyAssignmentChanges(buildAssignment(), changes, 1).hasCustomSteps).toBe(false);
  });

  test("tailored steps alone do not make a copy outdated", () => {
    expect(isCopyOutdated(tailored, buildElement())).toBe(false);
  });

  test("the current step stays within a shorter list of steps", () => {
    const element = buildElement({ steps: ["One.", "Two."] });
    const options = { replacesCustomSteps: false, nowMs: 1 };
    expect(
      refreshAssignment(buildAssignment({ currentStepIndex: 2 }), element, options).currentStepIndex,
    ).toBe(1);
  });

  test("the dog stays on its step when a step is inserted before it", () => {
    const element = buildElement({ steps: ["Warm up.", ...buildElement().steps] });
    const options = { replacesCustomSteps: false, nowMs: 1 };
    expect(
      refreshAssignment(buildAssignment({ currentStepIndex: 1 }), element, options).currentStepIndex,
    ).toBe(2);
  });

  test.each([
    [{ endDate: TODAY }, "running"],
    [{ endDate: "2027-03-14" }, "ended"],
    [{ active: false }, "paused"],
    [{ active: false, endDate: "2027-03-14" }, "ended"],
  ])("an assignment with %o is %s", (overrides, expected) => {
    expect(getAssignmentState(buildAssignment(overrides), TODAY)).toBe(expected);
  });

  test("reminders and paused exercises do not count toward a long plan", () => {
    const assignments = [
      buildAssignment(),
      buildAssignment({ kind: "management" }),
      buildAssignment({ active: false }),
    ];
    expect(countRunningExercises(assignments, TODAY)).toBe(1);
  });
});

describe("milestones", () => {
  const goal = { title: "Calm greetings", targets: [] };

  test("a new milestone goes last, also after a deletion", () => {
    const milestones = buildMilestones(["a", "b", "c"]).slice(1);
    expect(upsertMilestone(milestones, "d", goal).map(({ position }) => position)).toEqual([1, 2, 3]);
  });

  test("repeating a move changes nothing", () => {
    const moved = reorderMilestones(buildMilestones(["a", "b", "c"]), "c", 1);
    expect(reorderMilestones(moved, "c", 1).map(({ id }) => id)).toEqual(["a", "c", "b"]);
  });

  test("a milestone past the limit is refused with the limit", () => {
    const milestones = buildMilestones(
      Array.from({ length: MAX_MILESTONE_COUNT }, (_, index) => `m${index}`),
    );
    expect(() => upsertMilestone(milestones, "extra", goal)).toThrow("up to 200 milestones");
  });
});

describe("the free self-trained dog", () => {
  const older = { id: "older", trainerId: null, isSelfTrained: true, createdAt: 1 };
  const newer = { ...older, id: "newer", createdAt: 2 };

  test("is the oldest of those trained under Pro", () => {
    expect(["older", "newer"].map((dogId) => isSelfTrainingFree(dogId, [newer, older]))).toEqual([
      true,
      false,
    ]);
  });

  test("is released when that dog gets a trainer", () => {
    expect(isSelfTrainingFree("newer", [{ ...older, trainerId: "dana" }])).toBe(true);
  });
});

test("a program made from a plan holds the running assignments' schedules", () => {
  const assignments = [
    buildAssignment({ frequencyPerDay: 2, daysOfWeek: [1], note: "Only for Biscuit." }),
    buildAssignment({ id: "paused", elementId: "paused", active: false }),
  ];
  expect(convertPlanToProgram(assignments, [], TODAY).assignments).toEqual([
    { elementId: "settle", frequencyPerDay: 2, daysOfWeek: [1], durationMin: 5 },
  ]);
});

test("titles sort without regard to case or accents", () => {
  const items = ["Sit", "écoute", "Down"].map((title) => ({ title }));
  expect(sortByTitle(items).map(({ title }) => title)).toEqual(["Down", "écoute", "Sit"]);
});
