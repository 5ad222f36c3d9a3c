import { assertOnline } from "@/data/connectivity";
import type { PushGateway, PushMessage } from "@/data/services";
import { getLoopbackUrl, PORTS } from "../ports";
import { PUSH_OPT_IN_KEY } from "../standIns/push/testOptIn";
import { ports } from "./emulators";

const POLL_INTERVAL_MS = 2_000;

export function isPushEnabled(): boolean {
  return ports !== PORTS.test || localStorage.getItem(PUSH_OPT_IN_KEY) !== null;
}

async function fetchMessages(userId: string): Promise<PushMessage[]> {
  // The browser logs an error for each request that is made offline.
  assertOnline();
  const response = await fetch(`${getLoopbackUrl(ports.standIns)}/push/messages?userId=${userId}`);
  return response.json();
}

/** Polls the stand-in server and delivers the messages that it records after registration. */
export const pushStandIn: PushGateway = {
  async register(userId, { onReceive }) {
    let seenCount = (await fetchMessages(userId)).length;
    const timer = setInterval(async () => {
      const messages = await fetchMessages(userId).catch(() => null);
      if (!messages) return;
      messages.slice(seenCount).forEach((message) => onReceive(message));
      seenCount = messages.length;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
