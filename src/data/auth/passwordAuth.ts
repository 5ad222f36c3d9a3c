import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from "firebase/auth";
import { z } from "zod";
import { emailSchema, nameSchema } from "@/domain/records/fields";
import { roleSchema } from "@/domain/records/user";
import { defineDeviceValue } from "../deviceValue";
import { getFirebase } from "../firebase";
import { runAuthRequest } from "./authErrors";

export const signUpDetailsSchema = z.object({
  role: roleSchema,
  displayName: nameSchema,
  email: emailSchema,
});
export type SignUpDetails = z.infer<typeof signUpDetailsSchema>;

/** Saved before the Auth user is created, so that an interrupted sign-up finishes at the next start. */
export const pendingSignUp = defineDeviceValue("pendingSignUp", signUpDetailsSchema);

export async function signUpWithPassword(details: SignUpDetails, password: string): Promise<void> {
  await pendingSignUp.write(details);
  await runAuthRequest(() => createUserWithEmailAndPassword(getFirebase().auth, details.email, password));
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await runAuthRequest(() => signInWithEmailAndPassword(getFirebase().auth, email, password));
}

/** Returns the saved details only when they belong to the signed-in user. */
export async function findOwnPendingSignUp(): Promise<SignUpDetails | null> {
  const { auth } = getFirebase();
  const [details] = await Promise.all([pendingSignUp.read(), auth.authStateReady()]);
  return details && details.email === auth.currentUser?.email ? details : null;
}
