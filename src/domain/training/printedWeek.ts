import { addDays, listDates, type LocalDate } from "../dates";
import { foldDay, type FoldedTask } from "../day/foldLogs";
import { planTasks } from "../day/planTasks";
import type { Assignment, Plan, RoutineItem } from "../records/plan";
import type { Log } from "../records/task";
import { sortByTitle } from "../sorting";

const PRINTED_DAY_COUNT = 7;

export type PrintedDay = { date: LocalDate; isRestDay: boolean; tasks: FoldedTask[] };

export type PrintedWeek = {
  startDate: LocalDate;
  endDate: LocalDate;
  days: PrintedDay[];
  /** The assignments that have a task in `days`: exercises, then reminders. */
  assignments: Assignment[];
  /** The routine items that have a task in `days` and a note, such as "Give with food". */
  routineItemsWithNotes: RoutineItem[];
};

/** The week from `today`. Logs are folded in, so that a dose already given is not printed as due. */
export function planPrintedWeek(plan: Plan, logs: Log[], today: LocalDate): PrintedWeek {
  const endDate = addDays(today, PRINTED_DAY_COUNT - 1);
  const days = listDates(today, endDate).map((date) => ({
    date,
    isRestDay: plan.schedule.restDates.includes(date),
    tasks: foldDay(
      planTasks(plan, date),
      logs.filter((log) => log.date === date),
    ),
  }));
  const sourceIds = new Set(days.flatMap((day) => day.tasks.map((task) => task.sourceId)));
  const assignments = sortByTitle(plan.assignments.filter(({ id }) => sourceIds.has(id)));
  return {
    startDate: today,
    endDate,
    days,
    assignments: [
      ...assignments.filter(({ kind }) => kind === "exercise"),
      ...assignments.filter(({ kind }) => kind !== "exercise"),
    ],
    routineItemsWithNotes: sortByTitle(
      plan.routineItems.filter(({ id, note }) => sourceIds.has(id) && note !== ""),
    ),
  };
}
