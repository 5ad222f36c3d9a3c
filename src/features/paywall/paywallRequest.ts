import { router } from "expo-router";
import { useSyncExternalStore } from "react";
import { getUserMessage, hasErrorCode } from "@/domain/errors";
import { createObservable } from "@/domain/observable";

export type PaywallRequest = {
  /** Says which action needs Pro; null when the user opened the paywall themselves. */
  reason: string | null;
  finish: (hasPro: boolean) => void;
};

const pendingRequest = createObservable<PaywallRequest | null>(null);

export function usePaywallRequest(): PaywallRequest | null {
  return useSyncExternalStore(pendingRequest.subscribe, pendingRequest.getValue);
}

/** Pushes the paywall above the current screen, which keeps its state. Resolves when the paywall closes. */
export function openPaywall(reason: string | null = null): Promise<boolean> {
  if (pendingRequest.getValue()) return Promise.resolve(false);
  return new Promise((resolve) => {
    pendingRequest.setValue({
      reason,
      finish(hasPro) {
        pendingRequest.setValue(null);
        resolve(hasPro);
      },
    });
    router.push("/paywall");
  });
}

/** Runs `perform`, and again after a purchase if it needs Pro. Resolves to false when the user declines. */
export async function runWithPaywall(perform: () => Promise<unknown>): Promise<boolean> {
  try {
    await perform();
  } catch (error) {
    if (!hasErrorCode(error, "proRequired")) throw error;
    if (!(await openPaywall(getUserMessage(error)))) return false;
    await perform();
  }
  return true;
}
