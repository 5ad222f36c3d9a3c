import { useEffect } from "react";
import { useAuthState } from "@/data/auth/authState";
import { reminderScheduler } from "@/device/reminders";
import { EMPTY_REMINDER_PLAN } from "@/domain/reminders/planReminders";

/** Follows the auth state and not an unmount, because Android also unmounts the app when its activity closes. */
export function useCancelRemindersOnSignOut(): void {
  const isSignedOut = useAuthState().status === "signedOut";
  useEffect(() => {
    if (isSignedOut) reminderScheduler.applyPlan(EMPTY_REMINDER_PLAN).catch(console.error);
  }, [isSignedOut]);
}
