import { addDays, getLocalDate, type LocalDate } from "../dates";
import type { DogAccess } from "../records/dog";
import { EMPTY_SCHEDULE, type RoutineItem } from "../records/plan";
import type { Log, Task } from "../records/task";
import { isCompleted, listActiveLogs, type FoldedTask } from "./foldLogs";
import { planTasks } from "./planTasks";
import { isDueOn, type RecurringItem } from "./recurrence";

/** `isCarriedOver` marks an earlier date's dose that is shown on Today. */
export type DayTask = FoldedTask & { isCarriedOver?: boolean };

function areIndependentLogs(first: Log, second: Log): boolean {
  return (
    first.authorId !== second.authorId &&
    !first.seenLogIds.includes(second.id) &&
    !second.seenLogIds.includes(first.id)
  );
}

/**
 * Of one task's `logs`, those in which different people gave the dose without seeing each other's log,
 * oldest first. Empty when there is no double dose.
 */
export function listDoubleDoseLogs(logs: Log[]): Log[] {
  const givenLogs = listActiveLogs(logs).filter((log) => log.task.kind === "medication" && isCompleted(log));
  return givenLogs.filter((log) => givenLogs.some((other) => areIndependentLogs(log, other)));
}

/** True for a medication that is due weekly or less often. Only its missed doses carry over. */
export function isInfrequentMedication({ kind, recurrence }: RoutineItem): boolean {
  if (kind !== "medication") return false;
  switch (recurrence.type) {
    case "daily":
      return false;
    case "weekdays":
      return recurrence.daysOfWeek.length === 1;
    case "interval":
      return recurrence.intervalDays >= 7;
    case "monthly":
    case "once":
      return true;
  }
}

function findLatestDueDate(item: RecurringItem, today: LocalDate): LocalDate | null {
  for (let date = today; date >= item.startDate; date = addDays(date, -1)) {
    if (isDueOn(item, date)) return date;
  }
  return null;
}

/** After a course has ended, its last dose stays current only until the next one would have been due. */
export function findCurrentDoseDate(medication: RoutineItem, today: LocalDate): LocalDate | null {
  const date = findLatestDueDate({ ...medication, endDate: null }, today);
  return date !== null && isDueOn(medication, date) ? date : null;
}

/**
 * Selects the doses of the latest date in `storedDoses`, unless a later dose has come due. Stored tasks decide
 * up to `storedThrough`, so that editing the recurrence never hides a dose that was missed before the edit.
 * A dose that came due after `storedThrough`, while the device was offline, is built from the plan.
 */
export function selectLatestDoses(
  medication: RoutineItem,
  storedDoses: Task[],
  { today, storedThrough }: { today: LocalDate; storedThrough: LocalDate },
): Task[] {
  const latestDate = storedDoses
    .map(({ date }) => date)
    .sort()
    .at(-1);
  const dueDate = findLatestDueDate({ ...medication, endDate: null }, today);
  if (dueDate !== null && (latestDate === undefined || dueDate > latestDate)) {
    const isAfterCourse = medication.endDate !== null && dueDate > medication.endDate;
    if (dueDate === today || isAfterCourse) return [];
    if (dueDate > storedThrough)
      return planTasks({ routineItems: [medication], assignments: [], schedule: EMPTY_SCHEDULE }, dueDate);
  }
  return storedDoses.filter(({ date }) => date === latestDate);
}

/**
 * Selects the earlier doses that Today shows: those still pending, and those given or skipped today, so that
 * the household sees the result. `latestDoses` has to come from stored tasks, which exist only for dates on
 * which the medication was in the app.
 */
export function selectCarriedOverDoses(
  latestDoses: FoldedTask[],
  { joinedOn, timezone }: Pick<DogAccess, "joinedOn" | "timezone">,
  today: LocalDate,
): DayTask[] {
  return latestDoses
    .filter(({ date }) => joinedOn !== null && date >= joinedOn && date < today)
    .filter(({ effectiveLog }) => !effectiveLog || getLocalDate(effectiveLog.doneAt, timezone) === today)
    .map((task) => ({ ...task, isCarriedOver: true }));
}
