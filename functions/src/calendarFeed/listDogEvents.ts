import { addDays, getLocalDate, listDates, type LocalDate } from "@/domain/dates";
import { foldDay } from "@/domain/day/foldLogs";
import { getTaskDate, planTasks } from "@/domain/day/planTasks";
import { buildEventContent, type EventContent } from "@/domain/households/feedEvents";
import { queryLogs } from "@/domain/queries/day";
import { FEED_STATE_ID, getFeedStatesCollection, type EventRevision } from "@/domain/records/calendarFeed";
import type { Dog } from "@/domain/records/dog";
import type { Task } from "@/domain/records/task";
import { routes } from "@/domain/routes";
import { findRecord, listRecords, runTransaction, setRecord } from "../core/database";
import { hashText } from "../core/tokens";
import { readPlan } from "../days/readPlan";

const FEED_DAY_COUNT = 7;

export type FeedEvent = EventContent &
  Pick<EventRevision, "sequence" | "revisedAt"> & { id: string; href: string };

async function listUpcomingTasks(dogId: string, today: LocalDate): Promise<Task[]> {
  const [plan, todayLogs] = await Promise.all([readPlan(dogId, today), listRecords(queryLogs(dogId, today))]);
  const laterDates = listDates(addDays(today, 1), addDays(today, FEED_DAY_COUNT - 1));
  // Today is folded with its logs, so that editing a medication does not move a dose that was already given.
  return [
    ...foldDay(planTasks(plan, today), todayLogs),
    ...laterDates.flatMap((date) => planTasks(plan, date)),
  ];
}

/** Lists a dog's events, and raises the sequence of each one whose content differs from what was last served. */
export async function listDogEvents(dog: Dog, nowMs: number): Promise<FeedEvent[]> {
  const today = getLocalDate(nowMs, dog.timezone);
  const tasks = await listUpcomingTasks(dog.id, today);
  const collection = getFeedStatesCollection(dog.id);

  return runTransaction(async (transaction) => {
    const state = await findRecord(collection, FEED_STATE_ID, transaction);
    const revisionsByTaskId = new Map(state?.revisions.map((revision) => [revision.taskId, revision]));
    const events: FeedEvent[] = [];
    let hasChanged = false;
    for (const task of tasks) {
      const content = buildEventContent(task, dog);
      const contentHash = hashText(JSON.stringify(content));
      let revision = revisionsByTaskId.get(task.id);
      if (revision?.contentHash !== contentHash) {
        revision = {
          taskId: task.id,
          contentHash,
          sequence: revision ? revision.sequence + 1 : 0,
          revisedAt: nowMs,
        };
        revisionsByTaskId.set(task.id, revision);
        hasChanged = true;
      }
      events.push({
        ...content,
        ...revision,
        id: `${dog.id}_${task.id}`,
        href: routes.task(dog.id, task.id),
      });
    }
    if (hasChanged) {
      const revisions = [...revisionsByTaskId.values()].filter(({ taskId }) => getTaskDate(taskId) >= today);
      setRecord(transaction, collection, { id: FEED_STATE_ID, revisions });
    }
    return events;
  });
}
