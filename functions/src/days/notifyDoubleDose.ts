import { collections } from "@/domain/collections";
import { listDoubleDoseLogs } from "@/domain/day/doses";
import { formatDoubleDoseWarning, formatTaskTitle } from "@/domain/day/taskText";
import { queryTaskLogs } from "@/domain/queries/day";
import type { Log } from "@/domain/records/task";
import { routes } from "@/domain/routes";
import { findRecord, listRecords } from "../core/database";
import { createNotices } from "../notices/createNotices";

/** Sends the owner one notice per task whose dose several people logged without seeing each other's log. */
export async function notifyDoubleDose(dogId: string, log: Log, nowMs: number): Promise<void> {
  if (log.task.kind !== "medication" || log.undoesLogId !== null) return;
  const doubleDoseLogs = listDoubleDoseLogs(await listRecords(queryTaskLogs(dogId, log.taskId)));
  if (doubleDoseLogs.length === 0) return;
  const dog = await findRecord(collections.dogs, dogId);
  if (!dog || dog.archived) return;
  await createNotices(
    {
      eventKey: `doubleDose:${dogId}:${log.taskId}`,
      recipientIds: [dog.ownerId],
      kind: "doubleDose",
      title: `Check ${dog.name}'s ${formatTaskTitle(log.task)}`,
      body: formatDoubleDoseWarning(doubleDoseLogs),
      href: routes.task(dogId, log.taskId),
      dogId,
      actorIds: doubleDoseLogs.map(({ authorId }) => authorId),
    },
    nowMs,
  );
}
