import { getWeekday, type LocalDate } from "../dates";
import type { Assignment, Placements, Plan, RoutineItem, Schedule } from "../records/plan";
import type { Task, TaskDetails } from "../records/task";
import { sortByText } from "../sorting";
import { isDueOn } from "./recurrence";

type SlotReference = Pick<TaskDetails, "sourceId" | "slotId">;

/** Identifies one daily occurrence of a plan item across dates. */
export function getSlotKey({ sourceId, slotId }: SlotReference): string {
  return `${sourceId}_${slotId}`;
}

function getTaskId(date: LocalDate, slot: SlotReference): string {
  return `${date}_${getSlotKey(slot)}`;
}

export function getTaskDate(taskId: string): LocalDate {
  return taskId.slice(0, "YYYY-MM-DD".length);
}

export function createPendingTask(date: LocalDate, details: TaskDetails): Task {
  return {
    ...details,
    id: getTaskId(date, details),
    date,
    hasNoFreeTime: false,
    status: "pending",
    loggedBy: null,
    loggedAt: null,
    note: null,
    outcome: null,
  };
}

export function getPlacements(schedule: Schedule, date: LocalDate): Placements {
  return schedule.placementsByDate[date] ?? schedule.placementsByWeekday[getWeekday(date)] ?? {};
}

/** Orders timed tasks by time, then untimed tasks; ties go by title and id. */
export function sortTasks(tasks: Task[]): Task[] {
  return sortByText(tasks, ({ scheduledTime, title, id }) => `${scheduledTime ?? "24:00"} ${title} ${id}`);
}

function listRoutineSlots(item: RoutineItem, date: LocalDate): TaskDetails[] {
  if (!isDueOn(item, date)) return [];
  return item.slots.map((slot) => ({
    kind: item.kind,
    title: item.title,
    dose: item.dose,
    sourceId: item.id,
    slotId: slot.id,
    assignmentId: null,
    scheduledTime: slot.time,
    durationMin: item.durationMin,
  }));
}

function listAssignmentSlots(assignment: Assignment, date: LocalDate): TaskDetails[] {
  const { active, daysOfWeek, startDate, endDate } = assignment;
  if (!active || !isDueOn({ recurrence: { type: "weekdays", daysOfWeek }, startDate, endDate }, date))
    return [];
  return Array.from({ length: assignment.frequencyPerDay }, (_, index) => ({
    kind: assignment.kind,
    title: assignment.title,
    dose: null,
    sourceId: assignment.id,
    // Repeats are interchangeable and only the last can be removed, so the ordinal is a permanent id.
    slotId: String(index + 1),
    assignmentId: assignment.id,
    scheduledTime: null,
    durationMin: assignment.kind === "exercise" ? assignment.durationMin : null,
  }));
}

function applyPlacement(task: Task, placements: Placements): Task {
  const placement = placements[getSlotKey(task)];
  if (task.scheduledTime !== null || !placement) return task;
  return {
    ...task,
    scheduledTime: placement.time,
    hasNoFreeTime: placement.time === null && !placement.isHandPlaced,
  };
}

/** Turns a plan into one date's pending tasks, in display order. Every consumer of a plan calls this. */
export function planTasks(plan: Plan, date: LocalDate): Task[] {
  const isRestDay = plan.schedule.restDates.includes(date);
  const placements = getPlacements(plan.schedule, date);
  const tasks = [
    ...plan.routineItems.flatMap((item) => listRoutineSlots(item, date)),
    ...plan.assignments.flatMap((assignment) => listAssignmentSlots(assignment, date)),
  ]
    .filter((details) => !(isRestDay && details.kind === "exercise"))
    .map((details) => applyPlacement(createPendingTask(date, details), placements));
  return sortTasks(tasks);
}
