import { useDeferredValue, useEffect, useMemo } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { useNowMs } from "@/device/clock";
import { reminderScheduler } from "@/device/reminders";
import { EMPTY_REMINDER_PLAN, planReminders, selectInAppReminders } from "@/domain/reminders/planReminders";
import { useCurrentUser } from "../account/CurrentUserContext";
import { inAppReminders } from "./ReminderBanner";
import { useReminderPermission } from "./reminderPermission";
import { useReminderSources } from "./useReminderSources";

/** Keeps the user's reminders equal to their dogs' pending tasks, as notifications or else in the app. */
export function useReminders(): void {
  const kinds = useCurrentUser().profile.reminderKinds;
  const formatter = useFormatter();
  const permission = useReminderPermission();
  const nowMs = useNowMs();
  const sources = useReminderSources(nowMs);
  // Deferred, so that a new log is painted before its reminders are planned again.
  const input = useDeferredValue(useMemo(() => sources && { sources, nowMs }, [sources, nowMs]));

  useEffect(() => {
    if (input === null || permission === null) return;
    const plan = planReminders(input.sources, { kinds, formatter, nowMs: input.nowMs });
    const isGranted = permission === "granted";
    inAppReminders.setValue(isGranted ? [] : selectInAppReminders(plan, input.nowMs));
    // A failure is retried when this effect runs again, within a minute.
    reminderScheduler.applyPlan(isGranted ? plan : EMPTY_REMINDER_PLAN).catch(console.error);
  }, [input, permission, kinds, formatter]);

  useEffect(() => () => inAppReminders.setValue([]), []);
}
