import { logger } from "firebase-functions/logger";
import { querySummariesDueForSweep } from "@/domain/queries/dogs";
import { buildQuery } from "../core/database";
import { generateDogTasks } from "./generateDogTasks";

const DOGS_PER_TRANSACTION = 25;

/** When a batch fails, its dogs are retried one at a time, so that one failing dog does not block the others. */
async function sweepBatch(dogIds: string[], nowMs: number): Promise<void> {
  try {
    await generateDogTasks(dogIds, nowMs);
  } catch (error) {
    if (dogIds.length === 1) logger.error(`generateDogTasks failed for dogId ${dogIds[0]}`, error);
    else for (const dogId of dogIds) await sweepBatch([dogId], nowMs);
  }
}

/**
 * Generates tasks for every dog whose day has turned. A finished dog leaves the query, so an interrupted
 * sweep resumes at the next run, as does a dog that failed.
 */
export async function sweepDogs(nowMs: number): Promise<void> {
  const firstPage = buildQuery(querySummariesDueForSweep(nowMs))
    .select("nextSweepAt")
    .limit(DOGS_PER_TRANSACTION);
  let page = await firstPage.get();
  while (!page.empty) {
    await sweepBatch(
      page.docs.map(({ id }) => id),
      nowMs,
    );
    page = await firstPage.startAfter(page.docs.at(-1)).get();
  }
}
