import {
  getCalendarLinkCallable,
  rotateCalendarLinkCallable,
  setCalendarLinkCallable,
} from "@/domain/callables/calendarFeed";
import { feedTokensCollection, type FeedToken } from "@/domain/records/calendarFeed";
import { findRecord, runTransaction, setRecord, type Writer } from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";
import { createToken } from "../core/tokens";
import type { ServerServices } from "../services";
import { eraseFeedToken } from "./eraseFeedToken";

function buildLink(feedToken: FeedToken | null, services: ServerServices): { url: string | null } {
  return { url: feedToken && `${services.getFunctionsUrl()}/calendarFeed/${feedToken.token}.ics` };
}

function writeNewToken(writer: Writer, userId: string, nowMs: number): FeedToken {
  const feedToken = { id: userId, token: createToken(), createdAt: nowMs };
  setRecord(writer, feedTokensCollection, feedToken);
  return feedToken;
}

export const getCalendarLink = defineHandler(
  getCalendarLinkCallable,
  requireAccount,
  async (_, { userId, services }) => buildLink(await findRecord(feedTokensCollection, userId), services),
);

export const setCalendarLink = defineHandler(
  setCalendarLinkCallable,
  requireAccount,
  async ({ isEnabled }, { userId, services, nowMs }) => {
    if (!isEnabled) {
      await eraseFeedToken(userId);
      return { url: null };
    }
    return runTransaction(async (transaction) => {
      const storedToken = await findRecord(feedTokensCollection, userId, transaction);
      return buildLink(storedToken ?? writeNewToken(transaction, userId, nowMs), services);
    });
  },
);

export const rotateCalendarLink = defineHandler(
  rotateCalendarLinkCallable,
  requireAccount,
  (_, { userId, services, nowMs }) =>
    runTransaction(async (transaction) => buildLink(writeNewToken(transaction, userId, nowMs), services)),
);
