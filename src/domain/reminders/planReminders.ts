import { addDays, DAY_MS, getEpochMs, getLocalDate, listDates, MINUTE_MS, type LocalDate } from "../dates";
import { isInfrequentMedication } from "../day/doses";
import { listActiveLogs } from "../day/foldLogs";
import { planTasks } from "../day/planTasks";
import { formatTaskTitle } from "../day/taskText";
import type { Formatter } from "../formatter";
import type { Dog } from "../records/dog";
import type { Plan } from "../records/plan";
import type { Log, Task, TaskKind } from "../records/task";

/** iOS keeps at most 64 pending notifications. */
const MAX_UPCOMING_REMINDER_COUNT = 60;
const WINDOW_DAYS = 7;
/** Longer than a month, so that a monthly dose has its reminder even if the app stays closed until then. */
const INFREQUENT_MEDICATION_WINDOW_DAYS = 35;
/** A reminder is shown in the app for this long after its time. */
const IN_APP_LIFETIME_MS = 60 * MINUTE_MS;

export type ReminderTarget = { dogId: string; taskId: string };

export type Reminder = ReminderTarget & {
  /** Changes when the task moves to another time. */
  id: string;
  kind: TaskKind;
  dueAt: number;
  title: string;
  body: string;
};

/** The reminders of pending tasks. Each list is ordered by priority, then by time. */
export type ReminderPlan = { upcoming: Reminder[]; due: Reminder[] };

export const EMPTY_REMINDER_PLAN: ReminderPlan = { upcoming: [], due: [] };

/** `logs` has to cover the dates of `listReminderLogDates`. */
export type ReminderSource = { dog: Pick<Dog, "id" | "name" | "timezone">; plan: Plan; logs: Log[] };

type ReminderOptions = { kinds: TaskKind[]; nowMs: number; formatter: Formatter };

/** Today and, just after midnight, yesterday: the only dates whose reminders a log can cancel. */
export function listReminderLogDates(nowMs: number, timezone: string): LocalDate[] {
  return listDates(getLocalDate(nowMs - IN_APP_LIFETIME_MS, timezone), getLocalDate(nowMs, timezone));
}

function listWindowTasks({ dog, plan }: ReminderSource, nowMs: number): Task[] {
  const today = getLocalDate(nowMs, dog.timezone);
  const [startDate = today] = listReminderLogDates(nowMs, dog.timezone);
  const windowEnd = addDays(today, WINDOW_DAYS);
  const infrequentMedicationPlan = {
    ...plan,
    routineItems: plan.routineItems.filter(isInfrequentMedication),
    assignments: [],
  };
  return listDates(startDate, addDays(today, INFREQUENT_MEDICATION_WINDOW_DAYS)).flatMap((date) =>
    planTasks(date <= windowEnd ? plan : infrequentMedicationPlan, date),
  );
}

/** A closed app cannot learn that someone gave a dose, so the text asks to check it and never to give it. */
function createReminderText(dogName: string, task: Task, timeText: string): Pick<Reminder, "title" | "body"> {
  if (task.kind !== "medication")
    return { title: `${dogName}: ${task.title}`, body: `Planned for ${timeText}.` };
  return {
    title: `Check ${dogName}'s ${timeText} dose`,
    body: `See if anyone has logged ${formatTaskTitle(task)}.`,
  };
}

function listDogReminders(source: ReminderSource, { kinds, nowMs, formatter }: ReminderOptions): Reminder[] {
  const { dog, logs } = source;
  const loggedTaskIds = new Set(listActiveLogs(logs).map((log) => log.taskId));
  return listWindowTasks(source, nowMs).flatMap((task) => {
    if (task.scheduledTime === null || !kinds.includes(task.kind) || loggedTaskIds.has(task.id)) return [];
    const dueAt = getEpochMs(task.date, task.scheduledTime, dog.timezone);
    return {
      id: `${dog.id}_${task.id}_${dueAt}`,
      dogId: dog.id,
      taskId: task.id,
      kind: task.kind,
      dueAt,
      ...createReminderText(dog.name, task, formatter.formatTime(task.scheduledTime)),
    };
  });
}

/** Lower values are scheduled first. Medication leads, but next week's doses must not displace today's walk. */
function getPriority({ kind, dueAt }: Reminder, nowMs: number): number {
  if (kind === "medication") return dueAt <= nowMs + 2 * DAY_MS ? 0 : 2;
  return dueAt <= nowMs + DAY_MS ? 1 : 3;
}

/** Plans one person's reminders for the timed, unlogged tasks of all their dogs. */
export function planReminders(sources: ReminderSource[], options: ReminderOptions): ReminderPlan {
  const { nowMs } = options;
  const reminders = sources
    .flatMap((source) => listDogReminders(source, options))
    .sort(
      (first, second) => getPriority(first, nowMs) - getPriority(second, nowMs) || first.dueAt - second.dueAt,
    );
  return {
    upcoming: reminders.filter(({ dueAt }) => dueAt > nowMs).slice(0, MAX_UPCOMING_REMINDER_COUNT),
    due: reminders.filter(({ dueAt }) => dueAt <= nowMs),
  };
}

export function selectInAppReminders({ due }: ReminderPlan, nowMs: number): Reminder[] {
  return due.filter(({ dueAt }) => nowMs - dueAt < IN_APP_LIFETIME_MS);
}
