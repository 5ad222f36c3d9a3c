import type { User } from "firebase/auth";
import { findAccountData } from "../accountData";
import { getFirebase } from "../firebase";
import { hasAuthErrorCode, runAuthRequest } from "./authErrors";

/** Waits for Firebase Auth's first answer, which the rest of the app does not. */
export async function findAuthUser(): Promise<User | null> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  return auth.currentUser;
}

export async function findSignedInEmail(): Promise<string | null> {
  return (await findAuthUser())?.email ?? null;
}

/**
 * Erases the store of an account that was deleted on another device, and resolves to true if it did.
 * The SDK signs such a user out by itself.
 */
export function eraseIfAccountDeleted(): Promise<boolean> {
  const accountData = findAccountData();
  return runAuthRequest(async () => {
    try {
      await (await findAuthUser())?.reload();
      return false;
    } catch (error) {
      if (!hasAuthErrorCode(error, "auth/user-token-expired")) throw error;
      await accountData?.erase();
      return true;
    }
  });
}
