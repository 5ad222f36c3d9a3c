import type { auth } from "@googleapis/calendar";
import { AppError } from "@/domain/errors";
import type { ServerServices } from "../../services";
import type { GoogleEndpoints, GoogleOAuthClient } from "../config";
import { GoogleError, throwGoogleError } from "./googleError";

/** Covers only the calendars that this app creates, and none of the user's own. */
export const CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.app.created";
export const REDIRECT_FUNCTION_NAME = "googleCalendarRedirect";

const REQUEST_TIMEOUT_MS = 15_000;

type OAuth2Client = InstanceType<typeof auth.OAuth2>;
type CodeChallengeMethod = NonNullable<
  Parameters<OAuth2Client["generateAuthUrl"]>[0]
>["code_challenge_method"];

export function getGoogleSettings({
  googleCalendar,
}: ServerServices): GoogleOAuthClient & { endpoints: GoogleEndpoints } {
  const client = googleCalendar?.getClient();
  if (!googleCalendar || !client)
    throw new AppError("unavailable", "Google Calendar isn't available in this version of Treatpouch.");
  return { ...client, endpoints: googleCalendar.getEndpoints() };
}

export async function createOAuthClient(services: ServerServices): Promise<OAuth2Client> {
  const library = await import("@googleapis/calendar");
  return new library.auth.OAuth2({
    ...getGoogleSettings(services),
    redirectUri: `${services.getFunctionsUrl()}/${REDIRECT_FUNCTION_NAME}`,
    // Refreshes the access token after a 401 even when its expiry date has not passed.
    forceRefreshOnFailure: true,
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
  });
}

export async function createConsentUrl(
  services: ServerServices,
  state: string,
): Promise<{ consentUrl: string; codeVerifier: string }> {
  const client = await createOAuthClient(services);
  const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
  const consentUrl = client.generateAuthUrl({
    scope: CALENDAR_SCOPE,
    state,
    // Without both of these, only an account's first grant yields a refresh token.
    access_type: "offline",
    prompt: "consent",
    code_challenge: codeChallenge,
    code_challenge_method: "S256" as CodeChallengeMethod,
  });
  return { consentUrl, codeVerifier };
}

/** Resolves to the grant's refresh token. */
export async function exchangeCode(
  services: ServerServices,
  code: string,
  codeVerifier: string,
): Promise<string> {
  const client = await createOAuthClient(services);
  const { tokens } = await client.getToken({ code, codeVerifier }).catch(throwGoogleError);
  if (!tokens.refresh_token || !tokens.scope?.includes(CALENDAR_SCOPE))
    throw new GoogleError(
      "invalidGrant",
      `The token response lacks refresh_token or scope ${CALENDAR_SCOPE}`,
    );
  return tokens.refresh_token;
}

export async function revokeGrant(services: ServerServices, refreshToken: string): Promise<void> {
  const client = await createOAuthClient(services);
  await client.revokeToken(refreshToken).catch(throwGoogleError);
}
