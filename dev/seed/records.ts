import type { LocalTime } from "@/domain/dates";
import type { MethodElement } from "@/domain/records/element";
import { EMPTY_SCHEDULE, type Assignment, type Plan, type RoutineItem } from "@/domain/records/plan";
import { createAssignment } from "@/domain/training/assignments";

// Valid records that touch no database, for unit tests and the seed functions.

const START_DATE = "2027-01-01";

/** `times` is shorthand for `slots`, which then have the ids "slot1", "slot2" and so on. */
export function buildRoutineItem({
  times = ["07:30"],
  ...overrides
}: Partial<RoutineItem> & { times?: (LocalTime | null)[] } = {}): RoutineItem {
  return {
    id: "breakfast",
    kind: "meal",
    title: "Breakfast",
    dose: null,
    note: "",
    slots: times.map((time, index) => ({ id: `slot${index + 1}`, time })),
    durationMin: null,
    recurrence: { type: "daily" },
    startDate: START_DATE,
    endDate: null,
    ...overrides,
  };
}

export function buildElement(overrides: Partial<MethodElement> = {}): MethodElement {
  return {
    id: "settle",
    type: "activity",
    title: "Settle on mat",
    body: "",
    steps: [
      "Put the mat down. Mark and treat any look at it.",
      "Wait for a down. Feed five treats between the paws.",
      "Count to three between treats.",
    ],
    successCriteria: "Lies down without a cue in 4 of 5 tries.",
    links: [],
    sourceImportId: null,
    updatedAt: 0,
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    ...createAssignment(buildElement(), { authorId: "trainer", today: START_DATE, nowMs: 0 }),
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return { routineItems: [], assignments: [], schedule: EMPTY_SCHEDULE, ...overrides };
}
