import { onRequest } from "firebase-functions/https";
import type { Area } from "../core/area";
import { buildFeed } from "./buildFeed";
import { getCalendarLink, rotateCalendarLink, setCalendarLink } from "./calendarLink";

const FEED_PATH_PATTERN = /\/([0-9a-f]{32})\.ics$/;

export const calendarFeedArea: Area = {
  handlers: [getCalendarLink, setCalendarLink, rotateCalendarLink],
  createFunctions: (services) => ({
    calendarFeed: onRequest(async (request, response) => {
      const token = FEED_PATH_PATTERN.exec(request.path)?.[1];
      const feed = token && (await buildFeed(token, { services, nowMs: Date.now() }));
      // No cache may serve a link after it is rotated.
      response.set("Cache-Control", "no-store");
      if (feed) response.type("text/calendar; charset=utf-8").send(feed);
      else response.sendStatus(404);
    }),
  }),
};
