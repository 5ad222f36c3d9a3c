import { useEffect } from "react";
import { hideToast } from "@/components/ui/Toast";
import { useEvictLostDogs } from "../dogs/useEvictLostDogs";
import { useMemberDogs } from "../dogs/useMemberDogs";
import { usePushRegistration } from "../notices/usePushRegistration";
import { useOpenTappedReminder } from "../reminders/useOpenTappedReminder";
import { useReminders } from "../reminders/useReminders";

/** Runs the work that continues on every screen while a user is signed in. */
export function AccountEffects(): null {
  useEvictLostDogs(useMemberDogs().data);
  usePushRegistration();
  useReminders();
  useOpenTappedReminder();
  // A toast's action belongs to the account that caused it.
  useEffect(() => hideToast, []);
  return null;
}
