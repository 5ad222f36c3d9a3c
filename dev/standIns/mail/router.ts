import escapeHtml from "escape-html";
import { json, Router } from "express";
import type { MailMessage } from "../../../functions/src/services";
import { renderPage } from "../page";

function renderMessage({ to, subject, text }: MailMessage): string {
  const body = escapeHtml(text).replace(/^http:\/\/\S+$/gm, (url) => `<a href="${url}">${url}</a>`);
  return `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${body}</pre></article>`;
}

function renderInbox(messages: MailMessage[]): string {
  return renderPage(
    "Test inbox",
    messages.map(renderMessage).join("") || "<p>No mail yet. Reload after sending some.</p>",
  );
}

export function createMailRouter(): Router {
  const messages: MailMessage[] = [];
  return Router()
    .get("/", (_, response) => response.send(renderInbox(messages)))
    .get("/messages", (request, response) =>
      response.json(messages.filter(({ to }) => to === request.query.to)),
    )
    .post("/messages", json(), (request, response) => {
      messages.unshift(request.body);
      response.json({});
    });
}
