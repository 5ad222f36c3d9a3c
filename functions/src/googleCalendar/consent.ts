import {
  consentResultSchema,
  type ConsentRequest,
  type ReturnTarget,
} from "@/domain/callables/googleCalendar";
import { MINUTE_MS } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { queryGoogleAuthRequests } from "@/domain/queries/googleCalendar";
import { googleCollections, type GoogleAuthRequest } from "@/domain/records/googleCalendar";
import { routes } from "@/domain/routes";
import {
  commitWrites,
  deleteRecord,
  findRecord,
  listRecords,
  runTransaction,
  setRecord,
} from "../core/database";
import type { RequestContext } from "../core/handler";
import { createToken, hashText } from "../core/tokens";
import { createConsentUrl, getGoogleSettings } from "./adapter/oauth";

export const CONSENT_LIFETIME_MS = 15 * MINUTE_MS;
export const STALE_CONSENT_MESSAGE =
  "That Google link has expired or wasn't made for you. Connect again from Settings in Treatpouch.";

const APP_URL_PREFIX = "treatpouch:/";

export async function startConsent(
  userId: string,
  returnTarget: ReturnTarget,
  { services, nowMs }: RequestContext,
): Promise<ConsentRequest> {
  const state = createToken();
  const { consentUrl, codeVerifier } = await createConsentUrl(services, state);
  // The caller never supplies this address, since the authorization code is sent to it.
  const returnUrl = `${returnTarget === "app" ? APP_URL_PREFIX : services.getPublicUrl()}${routes.googleCalendarSettings}`;
  await commitWrites((writer) =>
    setRecord(writer, googleCollections.authRequests, {
      id: userId,
      stateHash: hashText(state),
      codeVerifier,
      returnUrl,
      expiresAt: nowMs + CONSENT_LIFETIME_MS,
    }),
  );
  return { consentUrl, returnUrl, state, clientId: getGoogleSettings(services).clientId };
}

/**
 * Resolves to the app address that receives Google's redirect `query`, or to null for an unknown state.
 * The redirect is anonymous, so it only passes the code on: redeeming it here would attach the calendar of
 * whoever opened a forwarded consent link to the account that made the link.
 */
export async function findReturnUrl(query: unknown): Promise<string | null> {
  const { data: result } = consentResultSchema.safeParse(query);
  if (!result) return null;
  const [authRequest] = await listRecords(queryGoogleAuthRequests(hashText(result.state)));
  return authRequest ? `${authRequest.returnUrl}?${new URLSearchParams(result)}` : null;
}

/** Deletes and returns the user's own unexpired request for `state`, and throws when they have none. */
export function consumeAuthRequest(userId: string, state: string, nowMs: number): Promise<GoogleAuthRequest> {
  return runTransaction(async (transaction) => {
    const authRequest = await findRecord(googleCollections.authRequests, userId, transaction);
    if (authRequest?.stateHash !== hashText(state) || authRequest.expiresAt <= nowMs)
      throw new AppError("conflict", STALE_CONSENT_MESSAGE);
    deleteRecord(transaction, googleCollections.authRequests, userId);
    return authRequest;
  });
}
