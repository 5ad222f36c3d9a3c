export type GoogleOAuthClient = { clientId: string; clientSecret: string };

/** Every address that the adapter uses. None has a default, so an entry point has to name them all. */
export type GoogleEndpoints = {
  oauth2AuthBaseUrl: string;
  oauth2TokenUrl: string;
  oauth2RevokeUrl: string;
  /** The origin that serves `/calendar/v3`. */
  apiOrigin: string;
};

export type GoogleCalendarConfig = {
  /** Returns null when the operator has configured no OAuth client. */
  getClient: () => GoogleOAuthClient | null;
  getEndpoints: () => GoogleEndpoints;
};

export const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  oauth2AuthBaseUrl: "https://accounts.google.com/o/oauth2/v2/auth",
  oauth2TokenUrl: "https://oauth2.googleapis.com/token",
  oauth2RevokeUrl: "https://oauth2.googleapis.com/revoke",
  apiOrigin: "https://www.googleapis.com",
};
