import { logger } from "firebase-functions/logger";
import { queryGrantsSweptBefore } from "@/domain/queries/googleCalendar";
import { googleCollections, type GoogleGrant } from "@/domain/records/googleCalendar";
import { listRecords, runTransaction, updateRecord } from "../core/database";
import type { ServerServices } from "../services";
import { syncCalendar } from "./syncCalendar";

const CONCURRENT_TRAINER_COUNT = 25;

/** Claimed grants leave the query, so a run that times out starts with the remaining ones next time. */
function claimNextGrants(nowMs: number): Promise<GoogleGrant[]> {
  return runTransaction(async (transaction) => {
    const grants = await listRecords(queryGrantsSweptBefore(nowMs, CONCURRENT_TRAINER_COUNT), transaction);
    for (const { id } of grants)
      updateRecord(transaction, googleCollections.grants, id, { lastSweptAt: nowMs });
    return grants;
  });
}

/** Syncs every connected trainer's calendar. One trainer's failure does not stop the others. */
export async function sweepCalendars(services: ServerServices, nowMs: number): Promise<void> {
  let grants = await claimNextGrants(nowMs);
  while (grants.length > 0) {
    await Promise.all(
      grants.map(({ id: trainerId }) =>
        syncCalendar(trainerId, services, nowMs).catch((error: unknown) =>
          logger.error(`syncCalendar failed for trainerId ${trainerId}`, error),
        ),
      ),
    );
    grants = await claimNextGrants(nowMs);
  }
}
