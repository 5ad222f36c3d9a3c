import escapeHtml from "escape-html";
import { Router, urlencoded } from "express";
import { MINUTE_MS } from "@/domain/dates";
import { renderPage } from "../page";
import {
  findOrCreateAccount,
  revokeTokens,
  storeEvent,
  type EventFields,
  type GoogleAccount,
  type StoredCalendar,
  type StoredEvent,
} from "./accounts";

function renderEvent({ id, summary = "", start }: StoredEvent): string {
  return `<p>${escapeHtml(summary)}, ${escapeHtml(start.dateTime ?? start.date ?? "")}<br>
<button name="movedEventId" value="${id}">Move an hour later</button>
<button name="deletedEventId" value="${id}">Delete</button></p>`;
}

function renderCalendar({ summary, events }: StoredCalendar): string {
  const eventsHtml = events
    .filter(({ status }) => status !== "cancelled")
    .map(renderEvent)
    .join("");
  return `<h3>${escapeHtml(summary)}</h3>${eventsHtml || "<p>No events.</p>"}`;
}

function renderAccount({ email, calendars, refreshTokens }: GoogleAccount): string {
  const revokeButton = `<button name="revoke" value="true">Remove Treatpouch's access</button>`;
  return `<form method="post"><h2>${escapeHtml(email)}</h2><input type="hidden" name="email" value="${escapeHtml(email)}">
${calendars.map(renderCalendar).join("")}${refreshTokens.length > 0 ? revokeButton : ""}</form>`;
}

function addHour({ dateTime }: EventFields["start"]): EventFields["start"] {
  return { dateTime: new Date(Date.parse(dateTime ?? "") + 60 * MINUTE_MS).toISOString() };
}

/** A page on which a developer does what a trainer would do in Google Calendar. */
export function createPageRouter(accounts: GoogleAccount[]): Router {
  return Router()
    .get("/", (_, response) => {
      const accountsHtml = accounts.map(renderAccount).join("");
      response.send(
        renderPage(
          "Test calendar",
          accountsHtml || "<p>Connect Google Calendar in a trainer's Settings first.</p>",
        ),
      );
    })
    .post("/", urlencoded(), ({ body, originalUrl }, response) => {
      const account = findOrCreateAccount(accounts, body.email);
      if (body.revoke) revokeTokens(account);
      for (const calendar of account.calendars) {
        const moved = calendar.events.find(({ id }) => id === body.movedEventId);
        const deleted = calendar.events.find(({ id }) => id === body.deletedEventId);
        if (moved)
          storeEvent(calendar, moved.id, { ...moved, start: addHour(moved.start), end: addHour(moved.end) });
        if (deleted) storeEvent(calendar, deleted.id, { ...deleted, status: "cancelled" });
      }
      response.redirect(303, originalUrl);
    });
}
