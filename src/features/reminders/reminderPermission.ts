import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { reminderScheduler } from "@/device/reminders";
import type { ReminderPermission } from "@/device/reminderTypes";
import { createObservable } from "@/domain/observable";

const currentPermission = createObservable<ReminderPermission | null>(null);

function refreshPermission(): void {
  void reminderScheduler.getPermission().then(currentPermission.setValue);
}

export async function requestReminderPermission(): Promise<void> {
  currentPermission.setValue(await reminderScheduler.requestPermission());
}

/** Null until the system first answers. Read again on return to the app, since system settings can change it. */
export function useReminderPermission(): ReminderPermission | null {
  useEffect(() => {
    refreshPermission();
    const subscription = AppState.addEventListener("change", refreshPermission);
    return () => subscription.remove();
  }, []);
  return useSyncExternalStore(currentPermission.subscribe, currentPermission.getValue);
}
