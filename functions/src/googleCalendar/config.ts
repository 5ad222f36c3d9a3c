export type GoogleCalendarConfig = {
  /** Returns null when the operator has configured no OAuth client. */
  getClient: () => { clientId: string; clientSecret: string } | null;
};
