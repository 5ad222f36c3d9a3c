import { logger } from "firebase-functions/logger";
import {
  connectGoogleCalendarCallable,
  disconnectGoogleCalendarCallable,
  startGoogleConsentCallable,
  syncGoogleCalendarCallable,
} from "@/domain/callables/googleCalendar";
import { MINUTE_MS } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { requireTrainer } from "../core/guards";
import { defineHandler, type Handler } from "../core/handler";
import { tryConsumeRateLimit } from "../core/rateLimit";
import { GoogleError } from "./adapter/googleError";
import { connectGoogleCalendar } from "./connect";
import { startConsent } from "./consent";
import { disconnectGoogleCalendar } from "./disconnect";
import { syncCalendar } from "./syncCalendar";

/** All trainers share the project's quota at Google. */
const MANUAL_SYNC_LIMIT = { maxCount: 10, windowMs: MINUTE_MS };

function throwAppError(error: unknown): never {
  if (!(error instanceof GoogleError)) throw error;
  logger.warn(error.message);
  if (error.kind === "invalidGrant")
    throw new AppError("conflict", "Google didn't give Treatpouch access. Connect again and allow it.");
  throw new AppError("unavailable", "We couldn't reach Google Calendar. Try again in a moment.");
}

export const googleCalendarHandlers: Handler[] = [
  defineHandler(startGoogleConsentCallable, requireTrainer, ({ returnTarget }, context) =>
    startConsent(context.userId, returnTarget, context),
  ),
  defineHandler(connectGoogleCalendarCallable, requireTrainer, async (input, context) => {
    await connectGoogleCalendar(input, context).catch(throwAppError);
    return null;
  }),
  defineHandler(syncGoogleCalendarCallable, requireTrainer, async (_, { userId, services, nowMs }) => {
    if (!(await tryConsumeRateLimit({ ...MANUAL_SYNC_LIMIT, key: `googleSync:${userId}` }, nowMs)))
      throw new AppError("limitExceeded", "That's a lot of syncing. Try again in a minute.");
    return { isConnected: await syncCalendar(userId, services, nowMs).catch(throwAppError) };
  }),
  defineHandler(disconnectGoogleCalendarCallable, requireTrainer, async (_, { userId, services }) => {
    await disconnectGoogleCalendar(userId, services);
    return null;
  }),
];
