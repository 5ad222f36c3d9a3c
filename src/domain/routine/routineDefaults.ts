import type { LocalDate, LocalTime } from "../dates";
import type { RoutineItem } from "../records/plan";

export type RoutineKind = RoutineItem["kind"];

export const DEFAULT_WALK_DURATION_MIN = 30;

/** The values that a new routine item starts with. */
export type RoutinePreset = { kind: RoutineKind; title: string; time: LocalTime | null };

const BREAKFAST: RoutinePreset = { kind: "meal", title: "Breakfast", time: "07:30" };
const LUNCH: RoutinePreset = { kind: "meal", title: "Lunch", time: "12:30" };
const DINNER: RoutinePreset = { kind: "meal", title: "Dinner", time: "18:00" };
const WALK: RoutinePreset = { kind: "walk", title: "Walk", time: null };

/** Offered while a dog is added. */
export const STARTER_PRESETS = [BREAKFAST, WALK, DINNER];

/** The first preset of `kind` whose title the dog does not have yet, or an untitled one. */
export function choosePreset(kind: RoutineKind, existingItems: RoutineItem[]): RoutinePreset {
  const titles = existingItems.map((item) => item.title.toLowerCase());
  const preset = [BREAKFAST, DINNER, LUNCH, WALK].find(
    (candidate) => candidate.kind === kind && !titles.includes(candidate.title.toLowerCase()),
  );
  return preset ?? { kind, title: "", time: kind === "medication" ? "08:00" : null };
}

export function createDailyItem(
  id: string,
  { kind, title, time }: RoutinePreset,
  today: LocalDate,
): RoutineItem {
  return {
    id,
    kind,
    title,
    dose: null,
    note: "",
    slots: [{ id: "first", time }],
    durationMin: kind === "walk" ? DEFAULT_WALK_DURATION_MIN : null,
    recurrence: { type: "daily" },
    startDate: today,
    endDate: null,
  };
}
