import { useEffect } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { useNowMs } from "@/device/clock";
import { reminderScheduler } from "@/device/reminders";
import { EMPTY_REMINDER_PLAN, planReminders, selectInAppReminders } from "@/domain/reminders/planReminders";
import { useCurrentUser } from "../account/CurrentUserContext";
import { inAppReminders } from "./ReminderBanner";
import { useReminderPermission } from "./reminderPermission";
import { useReminderSources } from "./useReminderSources";

/** Lets a new log paint first, and merges the updates that follow it into one plan. */
const DEBOUNCE_MS = 150;

/** Keeps the user's reminders equal to their dogs' pending tasks, as notifications or else in the app. */
export function useReminders(): void {
  const kinds = useCurrentUser().profile.reminderKinds;
  const formatter = useFormatter();
  const permission = useReminderPermission();
  const nowMs = useNowMs();
  const sources = useReminderSources(nowMs);

  useEffect(() => {
    if (sources === null || permission === null) return;
    const timer = setTimeout(() => {
      const plan = planReminders(sources, { kinds, formatter, nowMs });
      const isGranted = permission === "granted";
      inAppReminders.setValue(isGranted ? [] : selectInAppReminders(plan, nowMs));
      // A failure is retried when this effect runs again, within a minute.
      reminderScheduler.applyPlan(isGranted ? plan : EMPTY_REMINDER_PLAN).catch(console.error);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [sources, nowMs, permission, kinds, formatter]);

  useEffect(() => () => inAppReminders.setValue([]), []);
}
