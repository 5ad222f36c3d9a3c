import { bookSessionCallable, cancelSessionCallable, moveSessionCallable } from "@/domain/callables/sessions";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import type { TrainingSession } from "@/domain/records/session";
import { findRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { requireDogTrainer, requirePro, requireSessionAuthor, requireSessionTrainer } from "../core/guards";
import { defineHandler } from "../core/handler";
import { assertPlanned } from "./assertPlanned";
import { changeSession } from "./changeSession";
import { getClientSummary } from "./getClientSummary";
import { notifyFamily } from "./notifyFamily";
import { computeUpcomingSessions } from "./upcomingSessions";

export const bookSession = defineHandler(
  bookSessionCallable,
  requirePro(requireDogTrainer),
  async ({ sessionId, start, end }, { userId, dog, nowMs }) => {
    const session: TrainingSession = {
      id: sessionId,
      dogId: dog.id,
      dogName: dog.name,
      start,
      end,
      status: "planned",
      externalEventId: null,
      updatedAt: nowMs,
    };
    const event = await runTransaction(async (transaction) => {
      const [existingSession, summary, upcomingSessions] = await Promise.all([
        findRecord(collections.sessions(userId), sessionId, transaction),
        getClientSummary(transaction, userId, dog.id),
        computeUpcomingSessions(transaction, userId, session, nowMs),
      ]);
      if (existingSession?.dogId === dog.id) return null;
      if (existingSession)
        throw new AppError("conflict", `This session is already booked for ${existingSession.dogName}.`);
      setRecord(transaction, collections.sessions(userId), session);
      updateRecord(transaction, collections.summaries, dog.id, { upcomingSessions });
      return { trainerId: userId, summary, before: null, after: session };
    });
    if (event) await notifyFamily(event, nowMs);
    // After a lost response, the trainer may have corrected the time before sending the form again.
    else await changeSession(userId, sessionId, { start, end }, nowMs);
    return null;
  },
);

export const moveSession = defineHandler(
  moveSessionCallable,
  requirePro(requireSessionTrainer),
  async ({ start, end }, { userId, session, nowMs }) => {
    assertPlanned(session);
    await changeSession(userId, session.id, { start, end }, nowMs);
    return null;
  },
);

/** Works without Pro, so that a lapsed plan never leaves a family waiting for a visit that is off. */
export const cancelSession = defineHandler(
  cancelSessionCallable,
  requireSessionAuthor,
  async (_, { userId, session, nowMs }) => {
    if (session.status === "cancelled") return null;
    assertPlanned(session);
    await changeSession(userId, session.id, { status: "cancelled" }, nowMs);
    return null;
  },
);
