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

/** Erases this device's copy of an account that was deleted elsewhere. The SDK signs such a user out itself. */
export function eraseIfAccountDeleted(): Promise<void> {
  const accountData = findAccountData();
  return runAuthRequest(async () => {
    try {
      await (await findAuthUser())?.reload();
    } catch (error) {
      if (!hasAuthErrorCode(error, "auth/user-token-expired")) throw error;
      await accountData?.erase();
    }
  });
}
