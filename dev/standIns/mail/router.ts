import escapeHtml from "escape-html";
import { json, Router } from "express";
import type { MailMessage } from "../../../functions/src/services";

function renderMessage({ to, subject, text }: MailMessage): string {
  const body = escapeHtml(text).replace(/^http:\/\/\S+$/gm, (url) => `<a href="${url}">${url}</a>`);
  return `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${body}</pre></article>`;
}

function renderInbox(messages: MailMessage[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Treatpouch test inbox</title><link rel="icon" href="data:,">
<style>body{font-family:sans-serif;max-width:40rem;margin:auto;padding:1rem}pre{white-space:pre-wrap;overflow-wrap:anywhere}</style>
<h1>Test inbox</h1>${messages.map(renderMessage).join("") || "<p>No mail yet. Reload after sending some.</p>"}</html>`;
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
