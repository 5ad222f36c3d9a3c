import { useEffect } from "react";
import { hideToast } from "@/components/ui/Toast";
import { useEvictLostDogs } from "../dogs/useEvictLostDogs";

/** Runs the work that continues on every screen while a user is signed in. */
export function AccountEffects(): null {
  useEvictLostDogs();
  // A toast's action belongs to the account that caused it.
  useEffect(() => hideToast, []);
  return null;
}
