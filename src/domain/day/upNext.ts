import { convertTimeToMinutes, type LocalTime } from "../dates";
import type { Task } from "../records/task";

/** A pending task stays up next for this long after its time. */
const GRACE_PERIOD_MIN = 60;

/** The first pending task that is untimed or whose time has not long passed. `tasks` are in display order. */
export function findUpNextTask(tasks: Task[], currentTime: LocalTime): Task | null {
  const earliestMinute = convertTimeToMinutes(currentTime) - GRACE_PERIOD_MIN;
  return (
    tasks.find(
      ({ status, scheduledTime }) =>
        status === "pending" &&
        (scheduledTime === null || convertTimeToMinutes(scheduledTime) >= earliestMinute),
    ) ?? null
  );
}
