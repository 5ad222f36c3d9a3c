import { useDocument, useQueries, type QueryResult } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { collections } from "@/domain/collections";
import { getLocalDate, type LocalDate } from "@/domain/dates";
import { foldDay, type FoldedTask } from "@/domain/day/foldLogs";
import { planTasks } from "@/domain/day/planTasks";
import type { LoadStatus } from "@/domain/loadStatus";
import { queryLogs, queryTasks } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import type { Plan } from "@/domain/records/plan";
import type { Summary } from "@/domain/records/progress";
import type { Log, Task } from "@/domain/records/task";
import { usePlan } from "../dogs/usePlan";

const OFFLINE = { keepOffline: true };

export type Day = {
  date: LocalDate;
  tasks: FoldedTask[];
  status: LoadStatus;
  isRestDay: boolean;
  /** False until this device has received the date's logs; `tasks` then reflect only its own unsent logs. */
  hasSyncedLogs: boolean;
  /** When the day was last in sync; null while it is live. */
  staleSince: number | null;
};

type DaySources = {
  dog: Dog;
  plan: QueryResult<Plan>;
  summary: QueryResult<Summary | null>;
  logs: QueryResult<Log[]>;
};

function buildPlannedDay(date: LocalDate, { plan, logs }: DaySources): Day {
  const hasSyncedLogs = logs.status === "ready";
  return {
    date,
    tasks: foldDay(planTasks(plan.data, date), logs.data),
    status: plan.status,
    isRestDay: plan.data.schedule.restDates.includes(date),
    hasSyncedLogs,
    staleSince: hasSyncedLogs ? logs.staleSince : plan.staleSince,
  };
}

/** Falls back to the plan when the stored tasks are not cached offline or not generated yet. */
function buildPastDay(date: LocalDate, sources: DaySources, storedTasks: QueryResult<Task[]>): Day {
  const { dog, summary, logs } = sources;
  const plannedDay = buildPlannedDay(date, sources);
  if (date < getLocalDate(dog.createdAt, dog.timezone) && storedTasks.data.length === 0)
    return { ...plannedDay, tasks: [] };
  if ([storedTasks, logs, summary].some(({ status }) => status === "loading")) {
    // At midnight the day's logs are already loaded, and an open screen must not lose its task.
    return { ...plannedDay, tasks: plannedDay.hasSyncedLogs ? plannedDay.tasks : [], status: "loading" };
  }
  if (storedTasks.status === "failed" || !summary.data || date > summary.data.generatedThrough)
    return plannedDay;
  return {
    ...plannedDay,
    tasks: foldDay(storedTasks.data, logs.data),
    status: "ready",
    isRestDay: summary.data.countsByDate[date]?.isRestDay ?? plannedDay.isRestDay,
  };
}

/** A dog's tasks on each of `dates`, with their logs folded in. Stored tasks are read only for past dates. */
export function useDays(dog: Dog, dates: LocalDate[]): Day[] {
  const today = useToday(dog.timezone);
  const plan = usePlan(dog.id);
  const summary = useDocument(collections.summaries, dog.id, OFFLINE);
  const pastDates = dates.filter((date) => date < today);
  const logResults = useQueries(
    dates.map((date) => queryLogs(dog.id, date)),
    OFFLINE,
  );
  const storedTaskResults = useQueries(
    pastDates.map((date) => queryTasks(dog.id, date)),
    OFFLINE,
  );
  return dates.flatMap((date, index) => {
    const logs = logResults[index];
    if (!logs) return [];
    const sources = { dog, plan, summary, logs };
    const storedTasks = storedTaskResults[pastDates.indexOf(date)];
    return storedTasks ? buildPastDay(date, sources, storedTasks) : buildPlannedDay(date, sources);
  });
}

export function useDay(dog: Dog, date: LocalDate): Day {
  const [day] = useDays(dog, [date]);
  if (!day) throw new Error(`useDays returned no day for date ${date}`);
  return day;
}
