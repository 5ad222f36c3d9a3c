import { onDocumentUpdated, onDocumentWritten } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { collections } from "@/domain/collections";
import { scheduleSchema } from "@/domain/records/plan";
import type { Area } from "../core/area";
import { findRecord, runTransaction, updateRecord } from "../core/database";
import { onDogRecordCreated } from "../core/triggers";
import { applyPastRestDays } from "./applyPastRestDays";
import { generateDogTasks } from "./generateDogTasks";
import { handleNewLog } from "./handleNewLog";
import { sweepDogs } from "./sweepDogs";

function createPlanTrigger(collectionId: "routineItems" | "assignments"): unknown {
  return onDocumentWritten({ document: `dogs/{dogId}/${collectionId}/{documentId}`, retry: true }, (event) =>
    generateDogTasks([event.params.dogId], Date.now()),
  );
}

/** Reads the current name, because events can arrive out of order. */
function copyDogNameToSummary(dogId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const dog = await findRecord(collections.dogs, dogId, transaction);
    const summary = await findRecord(collections.summaries, dogId, transaction);
    if (dog && summary) updateRecord(transaction, collections.summaries, dogId, { dogName: dog.name });
  });
}

export const daysArea: Area = {
  createFunctions: () => ({
    // Every zone's offset is a multiple of 15 minutes, so each midnight falls on a run.
    generateDailyTasks: onSchedule({ schedule: "*/15 * * * *", timeoutSeconds: 840, memory: "1GiB" }, () =>
      sweepDogs(Date.now()),
    ),
    onRoutineItemWritten: createPlanTrigger("routineItems"),
    onAssignmentWritten: createPlanTrigger("assignments"),
    onScheduleWritten: onDocumentWritten(
      { document: "dogs/{dogId}/schedules/{documentId}", retry: true },
      async ({ data, params }) => {
        await generateDogTasks([params.dogId], Date.now());
        // The event's own dates are used, because the next write of the schedule prunes past ones.
        const restDates = scheduleSchema.safeParse(data?.after.data()).data?.restDates ?? [];
        await applyPastRestDays(params.dogId, restDates, Date.now());
      },
    ),
    onLogCreated: onDogRecordCreated(collections.logs, (dogId, log) => handleNewLog(dogId, log, Date.now())),
    onDogUpdated: onDocumentUpdated({ document: "dogs/{dogId}", retry: true }, async ({ data, params }) => {
      const hasChanged = (field: string): boolean => data?.before.get(field) !== data?.after.get(field);
      if (hasChanged("name")) await copyDogNameToSummary(params.dogId);
      if (hasChanged("timezone") || hasChanged("joinedOn"))
        await generateDogTasks([params.dogId], Date.now());
    }),
  }),
};
