import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import type { Dog } from "@/domain/records/dog";
import type { TrainingSession } from "@/domain/records/session";
import { findRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { getClientSummary } from "./getClientSummary";
import { notifyFamily } from "./notifyFamily";
import { computeUpcomingSessions } from "./upcomingSessions";

/** Stores a planned session, updates the summary and notifies the family. Resolves to false if it existed. */
export async function createSession(
  trainerId: string,
  dog: Dog,
  fields: Pick<TrainingSession, "id" | "start" | "end">,
  nowMs: number,
): Promise<boolean> {
  const session: TrainingSession = {
    ...fields,
    dogId: dog.id,
    dogName: dog.name,
    status: "planned",
    externalEventId: null,
    updatedAt: nowMs,
  };
  const event = await runTransaction(async (transaction) => {
    const [existingSession, summary, upcomingSessions] = await Promise.all([
      findRecord(collections.sessions(trainerId), session.id, transaction),
      getClientSummary(transaction, trainerId, dog.id),
      computeUpcomingSessions(transaction, trainerId, session, nowMs),
    ]);
    if (existingSession?.dogId === dog.id) return null;
    if (existingSession)
      throw new AppError("conflict", `This session is already booked for ${existingSession.dogName}.`);
    setRecord(transaction, collections.sessions(trainerId), session);
    updateRecord(transaction, collections.summaries, dog.id, { upcomingSessions });
    return { trainerId, summary, before: null, after: session };
  });
  if (event) await notifyFamily(event, nowMs);
  return event !== null;
}
