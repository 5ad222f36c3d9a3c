import type { Assistant } from "./assistant/assistant";
import type { GoogleCalendarConfig } from "./googleCalendar/config";

export type MailMessage = { to: string; subject: string; text: string; replyTo?: string };

export type Mail = {
  /** Where feedback from Settings is sent. */
  feedbackAddress: string;
  /** Sends plain text, so that users' words never become markup. */
  send: (message: MailMessage) => Promise<void>;
};

export type PushMessage = {
  id: string;
  userId: string;
  title: string;
  body: string;
  href: string;
  dogId: string | null;
};

/** The server half of the gateway; the device half has `register`. */
export type PushGateway = { send: (message: PushMessage) => Promise<void> };

/** What an entry point hands to `createFunctions`. */
export type ServerServices = {
  /** The origin of the web build. A function, because deployment parameters are readable only at run time. */
  getPublicUrl: () => string;
  /** The address that a function's name is appended to, for the calendar feed and the OAuth redirect. */
  getFunctionsUrl: () => string;
  assistant?: Assistant;
  mail?: Mail;
  pushGateway?: PushGateway;
  googleCalendar?: GoogleCalendarConfig;
};
