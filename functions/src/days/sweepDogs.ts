import { logger } from "firebase-functions/logger";
import pLimit from "p-limit";
import { querySummariesDueForSweep } from "@/domain/queries/dogs";
import { buildQuery } from "../core/database";
import { generateDogTasks } from "./generateDogTasks";

const PAGE_SIZE = 200;
const CONCURRENT_DOG_COUNT = 25;

/** Dogs that fail in the concurrent pass, typically on a lock timeout, are tried again one at a time. */
async function sweepPage(dogIds: string[], nowMs: number): Promise<void> {
  const limitConcurrency = pLimit(CONCURRENT_DOG_COUNT);
  const results = await Promise.allSettled(
    dogIds.map((dogId) => limitConcurrency(generateDogTasks, dogId, nowMs)),
  );
  for (const dogId of dogIds.filter((_, index) => results[index]?.status === "rejected")) {
    await generateDogTasks(dogId, nowMs).catch((error: unknown) =>
      logger.error(`generateDogTasks failed for dogId ${dogId}`, error),
    );
  }
}

/**
 * Generates tasks for every dog whose day has turned, and resolves to how many it found. A finished dog
 * leaves the query, so an interrupted sweep resumes at the next run, as does a dog that failed.
 */
export async function sweepDogs(nowMs: number): Promise<number> {
  const firstPage = buildQuery(querySummariesDueForSweep(nowMs)).select("nextSweepAt").limit(PAGE_SIZE);
  let dogCount = 0;
  let page = await firstPage.get();
  while (!page.empty) {
    await sweepPage(
      page.docs.map(({ id }) => id),
      nowMs,
    );
    dogCount += page.size;
    page = await firstPage.startAfter(page.docs.at(-1)).get();
  }
  return dogCount;
}
