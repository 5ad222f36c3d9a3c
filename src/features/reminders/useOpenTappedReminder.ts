import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { reminderScheduler } from "@/device/reminders";
import type { ReminderTarget } from "@/domain/reminders/planReminders";
import { routes } from "@/domain/routes";
import { useOpenNotice } from "../notices/useOpenNotice";

/** Opens the task of a tapped notification, including the one that started the app. */
export function useOpenTappedReminder(): void {
  const openNotice = useOpenNotice();
  const openTask = useEffectEvent(({ dogId, taskId }: ReminderTarget) =>
    openNotice({ dogId, href: routes.task(dogId, taskId) }),
  );
  // The start route is about to redirect, which would replace the task's screen.
  const hasLeftStartRoute = usePathname() !== routes.start;
  useEffect(() => {
    if (!hasLeftStartRoute) return;
    return reminderScheduler.subscribeToTaps((target) => openTask(target));
  }, [hasLeftStartRoute]);
}
