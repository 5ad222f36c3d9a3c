import type { ReminderScheduler } from "./reminderTypes";

/** A browser cannot schedule a notification, so the web build shows reminders in the app. */
export const reminderScheduler: ReminderScheduler = {
  getPermission: async () => "unsupported",
  requestPermission: async () => "unsupported",
  applyPlan: async () => undefined,
  subscribeToTaps: () => () => undefined,
};
