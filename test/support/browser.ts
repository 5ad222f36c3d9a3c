import type { BrowserContextOptions, CDPSession, Page } from "@playwright/test";
import { API_KEY, getAppUrl, PORTS } from "../../dev/ports";
import { MIDDAY_TIMEZONE, type SeededUser } from "../../dev/seed/users";
import { fetchTokens } from "./server";

const APP_URL = getAppUrl(PORTS.test);

/** A phone with a 24-hour clock and weeks that start on Monday. */
export const PHONE_OPTIONS: BrowserContextOptions = {
  baseURL: APP_URL,
  viewport: { width: 375, height: 812 },
  locale: "en-GB",
  timezoneId: MIDDAY_TIMEZONE,
  reducedMotion: "reduce",
  permissions: ["clipboard-read", "clipboard-write"],
};

/** The browser storage of a device on which `user` has signed in before. */
export async function createSignedInStorage(
  user: SeededUser,
): Promise<BrowserContextOptions["storageState"]> {
  const { idToken, refreshToken } = await fetchTokens(user);
  const authUser = {
    uid: user.id,
    email: user.email,
    emailVerified: false,
    isAnonymous: false,
    providerData: [],
    stsTokenManager: { accessToken: idToken, refreshToken, expirationTime: Date.now() + 3_600_000 },
  };
  const localStorage = [{ name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(authUser) }];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

const cdpSessions = new WeakMap<Page, CDPSession>();

/** One session per page, because a second one resets the first one's network overrides at each navigation. */
export async function getCdpSession(page: Page) {
  if (!cdpSessions.has(page)) cdpSessions.set(page, await page.context().newCDPSession(page));
  return cdpSessions.get(page);
}

/**
 * Sets `navigator.onLine` and blocks or allows the backend. The app's own files stay reachable while offline,
 * as they are on a phone, so a reload is an offline start.
 */
export async function setOnline(page: Page, isOnline: boolean) {
  const session = await getCdpSession(page);
  const conditions = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
  await session.send("Network.enable");
  await session.send("Network.emulateNetworkConditionsByRule", {
    offline: !isOnline,
    matchedNetworkConditions: isOnline
      ? []
      : [{ ...conditions, urlPattern: "http://127.0.0.1:*/*", offline: true }],
  });
  // A machine with only a loopback interface reports itself offline, so the online state is overridden too.
  await session.send("Network.overrideNetworkState", {
    ...conditions,
    latency: 1,
    offline: !isOnline,
    connectionType: isOnline ? "wifi" : "none",
  });
}
