import {
  bookSessionCallable,
  cancelSessionCallable,
  moveSessionCallable,
  recordUnbookedSessionCallable,
} from "@/domain/callables/sessions";
import { DEFAULT_SESSION_DURATION_MIN } from "@/domain/coaching/sessionTimes";
import { MINUTE_MS } from "@/domain/dates";
import { requireDogTrainer, requirePro, requireSessionAuthor, requireSessionTrainer } from "../core/guards";
import { defineHandler } from "../core/handler";
import { assertPlanned } from "./assertPlanned";
import { changeSession } from "./changeSession";
import { createSession } from "./createSession";

export const bookSession = defineHandler(
  bookSessionCallable,
  requirePro(requireDogTrainer),
  async ({ sessionId, start, end }, { userId, dog, nowMs }) => {
    const isCreated = await createSession(userId, dog, { id: sessionId, start, end }, nowMs);
    // After a lost response, the trainer may have corrected the time before sending the form again.
    if (!isCreated) await changeSession(userId, sessionId, { start, end }, nowMs);
    return null;
  },
);

export const recordUnbookedSession = defineHandler(
  recordUnbookedSessionCallable,
  requirePro(requireDogTrainer),
  async (input, { userId, dog, nowMs }) => {
    const end = Math.min(input.end, nowMs);
    const start = end - DEFAULT_SESSION_DURATION_MIN * MINUTE_MS;
    await createSession(userId, dog, { id: input.sessionId, start, end }, nowMs);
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
