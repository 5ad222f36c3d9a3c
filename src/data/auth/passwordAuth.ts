import {
  confirmPasswordReset,
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
  verifyPasswordResetCode,
} from "firebase/auth";
import { getFirebase } from "../firebase";
import { assertLinkHasCode, runAuthRequest } from "./authErrors";
import { findSignedInEmail } from "./authUser";
import { pendingSignUp, type SignUpDetails } from "./pendingSignUp";

export type PasswordReset = { email: string; oobCode: string };

export async function signUpWithPassword(details: SignUpDetails, password: string): Promise<void> {
  await pendingSignUp.write(details);
  await runAuthRequest(() => createUserWithEmailAndPassword(getFirebase().auth, details.email, password));
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await runAuthRequest(() => signInWithEmailAndPassword(getFirebase().auth, email, password));
}

/** Checks a reset link's code without using it up. */
export async function verifyPasswordReset(oobCode: string | undefined): Promise<PasswordReset> {
  assertLinkHasCode(oobCode);
  return { oobCode, email: await runAuthRequest(() => verifyPasswordResetCode(getFirebase().auth, oobCode)) };
}

/** Sets the password and signs in with it, unless someone else is signed in on this device. */
export async function resetPassword({ email, oobCode }: PasswordReset, password: string): Promise<void> {
  await runAuthRequest(() => confirmPasswordReset(getFirebase().auth, oobCode, password));
  const signedInEmail = await findSignedInEmail();
  if (signedInEmail === null || signedInEmail === email) await signInWithPassword(email, password);
}
