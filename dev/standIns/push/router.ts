import escapeHtml from "escape-html";
import { json, Router } from "express";
import type { PushMessage } from "../../../functions/src/services";
import { getAppUrl, getProcessPorts } from "../../ports";
import { renderPage } from "../page";

function renderMessage({ userId, title, body }: PushMessage): string {
  return `<article><h2>${escapeHtml(title)}</h2><p>${escapeHtml(body)}</p><p>To user ${escapeHtml(userId)}</p></article>`;
}

export function createPushRouter(): Router {
  const messages: PushMessage[] = [];
  return Router()
    .get("/", (_, response) => {
      const listHtml = messages.map(renderMessage).reverse().join("");
      response.send(renderPage("Test push messages", listHtml || "<p>None yet.</p>"));
    })
    .get("/messages", (request, response) =>
      response
        .set("Access-Control-Allow-Origin", getAppUrl(getProcessPorts()))
        .json(messages.filter(({ userId }) => userId === request.query.userId)),
    )
    .post("/messages", json(), (request, response) => {
      messages.push(request.body);
      response.json({});
    });
}
