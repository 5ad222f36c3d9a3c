import { getWeekday, type LocalDate } from "../dates";
import { foldDay } from "../day/foldLogs";
import { getPlacements, getSlotKey, planTasks } from "../day/planTasks";
import type { Availability } from "../records/household";
import {
  EMPTY_SCHEDULE,
  type Placement,
  type Placements,
  type Plan,
  type RoutineItem,
} from "../records/plan";
import type { Log, Task } from "../records/task";
import { DEFAULT_WALK_DURATION_MIN } from "../routine/routineDefaults";
import type { DayItem } from "./dayItem";

export type DogPlan = { id: string; name: string; plan: Plan; logs: Log[] };

/** Everything that an arrangement depends on. It holds no clock. */
export type ArrangingContext = { dog: DogPlan; otherDogs: DogPlan[]; availability: Availability };

function getDurationMin({ kind, durationMin }: Task): number | null {
  return durationMin ?? (kind === "walk" ? DEFAULT_WALK_DURATION_MIN : null);
}

/** `task` has to be planned without placements, so that a pending task's time is its routine item's. */
function getTiming(
  task: Task,
  placement: Placement | undefined,
  isManual: boolean,
): Pick<DayItem, "mode" | "time"> {
  const { status, scheduledTime, kind } = task;
  if (status !== "pending") return { mode: "logged", time: scheduledTime };
  if (scheduledTime !== null || kind === "meal" || kind === "medication") {
    return { mode: "fixed", time: scheduledTime };
  }
  const time = placement?.time ?? null;
  if (placement?.isHandPlaced) return { mode: "handPlaced", time };
  // Manual mode keeps the times of an earlier arrangement and adds none.
  const isArranged = isManual ? time !== null : getDurationMin(task) !== null;
  return isArranged ? { mode: "auto", time } : { mode: "untimed", time: null };
}

function listDogItems(
  { plan, logs }: DogPlan,
  date: LocalDate,
  placements: Placements,
  isManual: boolean,
): DayItem[] {
  const schedule = { ...EMPTY_SCHEDULE, restDates: plan.schedule.restDates };
  const dateLogs = logs.filter((log) => log.date === date);
  return foldDay(planTasks({ ...plan, schedule }, date), dateLogs).map((task) => ({
    key: getSlotKey(task),
    kind: task.kind,
    title: task.title,
    sourceId: task.sourceId,
    durationMin: getDurationMin(task),
    otherDogName: null,
    ...getTiming(task, placements[getSlotKey(task)], isManual),
  }));
}

function listOtherDogItems(dog: DogPlan, date: LocalDate, placements: Placements): DayItem[] {
  return listDogItems(dog, date, placements, false).map((item) => ({
    ...item,
    key: `${dog.id}/${item.key}`,
    mode: "fixed",
    otherDogName: dog.name,
  }));
}

/** The household's items on `date`. `edits` override the dog's stored placements. */
export function listDateItems(context: ArrangingContext, date: LocalDate, edits: Placements): DayItem[] {
  const { dog, otherDogs, availability } = context;
  const placements = { ...getPlacements(dog.plan.schedule, date), ...edits };
  return [
    ...listDogItems(dog, date, placements, availability.isManual),
    ...otherDogs.flatMap((other) => listOtherDogItems(other, date, getPlacements(other.plan.schedule, date))),
  ];
}

export type RoutineItemFilter = (item: RoutineItem, weekday: number) => boolean;

/** Removes logs and rest days, and makes every routine item that passes `isIncluded` due on `date`. */
function createWeekdayTemplate(dog: DogPlan, date: LocalDate, isIncluded: RoutineItemFilter): DogPlan {
  const routineItems = dog.plan.routineItems
    .filter((item) => isIncluded(item, getWeekday(date)))
    .map((item): RoutineItem => ({ ...item, recurrence: { type: "daily" }, startDate: date }));
  return { ...dog, logs: [], plan: { ...dog.plan, routineItems, schedule: EMPTY_SCHEDULE } };
}

/** Every set of placements that `dog` uses on the weekday of `date`, from `date` on. */
function listWeekdayPlacements({ plan: { schedule } }: DogPlan, date: LocalDate): Placements[] {
  const weekday = getWeekday(date);
  const overrides = Object.entries(schedule.placementsByDate)
    .filter(([overrideDate]) => overrideDate >= date && getWeekday(overrideDate) === weekday)
    .map(([, placements]) => placements);
  return [schedule.placementsByWeekday[weekday] ?? {}, ...overrides];
}

/** The household's items on an ordinary occurrence of the weekday of `date`. */
export function listWeekdayItems(
  { dog, otherDogs, availability }: ArrangingContext,
  date: LocalDate,
  edits: Placements,
  isIncluded: RoutineItemFilter,
): DayItem[] {
  const placements = { ...dog.plan.schedule.placementsByWeekday[getWeekday(date)], ...edits };
  return [
    ...listDogItems(createWeekdayTemplate(dog, date, isIncluded), date, placements, availability.isManual),
    ...otherDogs.flatMap((other) =>
      listWeekdayPlacements(other, date).flatMap((otherPlacements) =>
        listOtherDogItems(createWeekdayTemplate(other, date, isIncluded), date, otherPlacements),
      ),
    ),
  ];
}
