import { onDocumentWritten } from "firebase-functions/firestore";
import { onRequest } from "firebase-functions/https";
import { logger } from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/scheduler";
import type { Area } from "../core/area";
import { REDIRECT_FUNCTION_NAME } from "./adapter/oauth";
import { runWithConnection } from "./connection";
import { findReturnUrl, STALE_CONSENT_MESSAGE } from "./consent";
import { googleCalendarHandlers } from "./handlers";
import { sweepCalendars } from "./sweepCalendars";
import { syncSession } from "./syncSession";

export const googleCalendarArea: Area = {
  handlers: googleCalendarHandlers,
  createFunctions: (services) => ({
    [REDIRECT_FUNCTION_NAME]: onRequest(async (request, response) => {
      const returnUrl = await findReturnUrl(request.query);
      if (returnUrl) response.redirect(returnUrl);
      else response.status(400).type("text/plain").send(STALE_CONSENT_MESSAGE);
    }),
    // Not retried by the platform: `syncGoogleCalendars` sends whatever fails here.
    exportSessionToGoogle: onDocumentWritten(
      "accounts/{trainerId}/sessions/{sessionId}",
      async ({ data, params }) => {
        // Storing `externalEventId` leaves `updatedAt` unchanged.
        if (data?.before.get("updatedAt") === data?.after.get("updatedAt") || !data?.after.exists) return;
        await runWithConnection(params.trainerId, services, (connection) =>
          syncSession(connection, params.sessionId),
        ).catch((error: unknown) =>
          logger.warn(`syncSession failed for sessionId ${params.sessionId}`, error),
        );
      },
    ),
    syncGoogleCalendars: onSchedule({ schedule: "*/5 * * * *", timeoutSeconds: 290, memory: "512MiB" }, () =>
      sweepCalendars(services, Date.now()),
    ),
  }),
};
