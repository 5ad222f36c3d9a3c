import { json, Router } from "express";
import { findOrCreateAccount, storeEvent, type GoogleAccount } from "./accounts";
import { createCalendarRouter } from "./calendarRouter";
import { createOAuthRouter } from "./oauthRouter";
import { createPageRouter } from "./pageRouter";

/** The endpoints behind `control.ts`. */
function createControlRouter(accounts: GoogleAccount[]): Router {
  return Router()
    .use(json())
    .get("/:email", ({ params }, response) => response.json(findOrCreateAccount(accounts, params.email)))
    .post("/:email", ({ params, body }, response) =>
      response.json(Object.assign(findOrCreateAccount(accounts, params.email), body)),
    )
    .post("/:email/events/:eventId", ({ params: { email, eventId }, body }, response) => {
      const [calendar] = findOrCreateAccount(accounts, email).calendars;
      if (!calendar) return response.sendStatus(404);
      const event = calendar.events.find(({ id }) => id === eventId);
      return response.json(storeEvent(calendar, eventId, { status: "confirmed", ...event, ...body }));
    });
}

export function createGoogleRouter(): Router {
  const accounts: GoogleAccount[] = [];
  return Router()
    .use("/calendar/v3", createCalendarRouter(accounts))
    .use("/google/oauth", createOAuthRouter(accounts))
    .use("/google/accounts", createControlRouter(accounts))
    .use("/google", createPageRouter(accounts));
}
