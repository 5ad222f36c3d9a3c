import type { ReminderPlan, ReminderTarget } from "@/domain/reminders/planReminders";

/** "requestable" means that the system prompt can still be shown; "unsupported" is the web. */
export type ReminderPermission = "granted" | "requestable" | "denied" | "unsupported";

export type ReminderScheduler = {
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<ReminderPermission>;
  /** Makes the system's scheduled and displayed reminders match `plan`. */
  applyPlan: (plan: ReminderPlan) => Promise<void>;
  /** Reports each tapped reminder, including the one that started the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => () => void;
};
