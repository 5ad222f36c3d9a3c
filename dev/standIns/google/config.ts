import type { GoogleCalendarConfig, GoogleOAuthClient } from "../../../functions/src/googleCalendar/config";
import { getStandInUrl } from "../request";

export const STAND_IN_CLIENT: GoogleOAuthClient = { clientId: "test-client", clientSecret: "test-secret" };

/** Points every address of the real adapter at the stand-in server. */
export const googleStandInConfig: GoogleCalendarConfig = {
  getClient: () => STAND_IN_CLIENT,
  getEndpoints: () => ({
    oauth2AuthBaseUrl: getStandInUrl("/google/oauth/auth"),
    oauth2TokenUrl: getStandInUrl("/google/oauth/token"),
    oauth2RevokeUrl: getStandInUrl("/google/oauth/revoke"),
    apiOrigin: getStandInUrl(""),
  }),
};
