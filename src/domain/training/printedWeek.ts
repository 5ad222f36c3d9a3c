import { addDays, listDates, type LocalDate } from "../dates";
import { foldDay, type FoldedTask } from "../day/foldLogs";
import { planTasks } from "../day/planTasks";
import type { Assignment, Plan } from "../records/plan";
import type { Log } from "../records/task";
import { sortByTitle } from "./sortByTitle";

const PRINTED_DAY_COUNT = 7;

export type PrintedDay = { date: LocalDate; isRestDay: boolean; tasks: FoldedTask[] };

export type PrintedWeek = {
  startDate: LocalDate;
  endDate: LocalDate;
  days: PrintedDay[];
  /** The assignments that have a task in `days`: exercises, then reminders. */
  assignments: Assignment[];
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
  const assignmentIds = new Set(days.flatMap((day) => day.tasks.map((task) => task.assignmentId)));
  const assignments = sortByTitle(plan.assignments.filter(({ id }) => assignmentIds.has(id)));
  return {
    startDate: today,
    endDate,
    days,
    assignments: [
      ...assignments.filter(({ kind }) => kind === "exercise"),
      ...assignments.filter(({ kind }) => kind !== "exercise"),
    ],
  };
}
