import { onAuthStateChanged, signOut } from "firebase/auth";
import { useSyncExternalStore } from "react";
import { z } from "zod";
import { createObservable } from "@/domain/observable";
import { closeAccountData, eraseAccountData, findAccountData, openAccountData } from "../accountData";
import { defineDeviceValue } from "../deviceValue";
import { getFirebase } from "../firebase";

export type AuthState =
  { status: "loading" } | { status: "signedOut" } | { status: "signedIn"; userId: string };

const authState = createObservable<AuthState>({ status: "loading" });
const lastUserId = defineDeviceValue("lastUserId", z.string());
let latestTransition: Promise<void> = Promise.resolve();

async function applyUser(userId: string | null): Promise<void> {
  const current = authState.getValue();
  if (current.status === "signedIn" && current.userId === userId) return;
  // A session can end without a sign-out. Its cache goes; its unsent writes wait for the user's return.
  await findAccountData()?.erase("cache");
  closeAccountData();
  if (userId !== null) await openAccountData(userId);
  authState.setValue(userId === null ? { status: "signedOut" } : { status: "signedIn", userId });
}

/** Transitions run in sequence, so that two accounts' data is never open at once. */
function queueTransition(transition: () => Promise<void>): void {
  latestTransition = latestTransition.then(transition, transition);
}

/**
 * Opens the last user's cache before Firebase Auth answers, because its first answer waits for a network
 * request. Returns the function that stops watching.
 */
export function watchAuthState(): () => void {
  queueTransition(async () => {
    const userId = await lastUserId.read();
    if (userId !== null) await applyUser(userId);
  });
  return onAuthStateChanged(getFirebase().auth, (user) =>
    queueTransition(async () => {
      await applyUser(user?.uid ?? null);
      await (user ? lastUserId.write(user.uid) : lastUserId.clear());
    }),
  );
}

export function useAuthState(): AuthState {
  return useSyncExternalStore(authState.subscribe, authState.getValue);
}

/** Erases the account's cache and unsent writes from this device. */
export async function signOutAndErase(): Promise<void> {
  await eraseAccountData();
  await signOut(getFirebase().auth);
}
