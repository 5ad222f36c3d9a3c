type EventTime = { dateTime?: string | null; date?: string | null };

export type EventFields = {
  status: "confirmed" | "cancelled";
  summary?: string;
  description?: string;
  start: EventTime;
  end: EventTime;
};

/** `version` rises with each write to the calendar, and serves as ETag, page token and sync token. */
export type StoredEvent = EventFields & { id: string; version: number };

export type StoredCalendar = { id: string; summary: string; events: StoredEvent[] };

/** Fails the next `count` Calendar API requests that use `method`, or any method when it is omitted. */
export type Fault = { method?: string; status: number; reason: string; count: number };

export type GoogleAccount = {
  email: string;
  refreshTokens: string[];
  accessTokens: string[];
  calendars: StoredCalendar[];
  faults: Fault[];
  /** The Calendar API requests that carried a valid access token. */
  requests: { method: string; status: number }[];
};

export function findOrCreateAccount(accounts: GoogleAccount[], email: string): GoogleAccount {
  const existingAccount = accounts.find((account) => account.email === email);
  if (existingAccount) return existingAccount;
  const account = { email, refreshTokens: [], accessTokens: [], calendars: [], faults: [], requests: [] };
  accounts.push(account);
  return account;
}

export function revokeTokens(account: GoogleAccount): void {
  account.refreshTokens = [];
  account.accessTokens = [];
}

export function getLatestVersion(calendar: StoredCalendar): number {
  return calendar.events.at(-1)?.version ?? 0;
}

/** Google stores whole seconds. */
export function truncateTime({ dateTime, date }: EventTime): EventTime {
  return dateTime ? { dateTime: dateTime.replace(/\.\d+/, "") } : { date };
}

/** Creates or replaces an event, keeping `calendar.events` in the order of their versions. */
export function storeEvent(calendar: StoredCalendar, id: string, fields: EventFields): StoredEvent {
  const times = { start: truncateTime(fields.start), end: truncateTime(fields.end) };
  const event = { ...fields, ...times, id, version: getLatestVersion(calendar) + 1 };
  calendar.events = [...calendar.events.filter((other) => other.id !== id), event];
  return event;
}
