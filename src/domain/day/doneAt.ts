import { getEpochMs, getLocalDate, MINUTE_MS } from "../dates";
import type { DayTask } from "./doses";

/** A late-evening task that is logged this soon after its time was probably done just now. */
const RECENT_TASK_WINDOW_MS = 4 * 60 * MINUTE_MS;
const UNTIMED_TASK_TIME = "12:00";

/** When a task was done, unless its author says otherwise: now, or for a late log the task's own time. */
export function getDefaultDoneAt(task: DayTask, nowMs: number, timezone: string): number {
  if (task.isCarriedOver || task.date >= getLocalDate(nowMs, timezone)) return nowMs;
  const scheduledMs = getEpochMs(task.date, task.scheduledTime ?? UNTIMED_TASK_TIME, timezone);
  return nowMs - scheduledMs <= RECENT_TASK_WINDOW_MS ? nowMs : scheduledMs;
}
