import { FirebaseError } from "firebase/app";
import { AppError } from "@/domain/errors";
import { assertOnline } from "../connectivity";

const WRONG_CREDENTIALS_MESSAGE = "That email and password don't match.";

const USER_MESSAGES: Record<string, string> = {
  "auth/invalid-credential": WRONG_CREDENTIALS_MESSAGE,
  "auth/wrong-password": WRONG_CREDENTIALS_MESSAGE,
  "auth/user-not-found": WRONG_CREDENTIALS_MESSAGE,
  "auth/email-already-in-use": "That email already has an account. Sign in instead.",
  "auth/too-many-requests": "Too many tries. Wait a few minutes and try again.",
  "auth/network-request-failed": "We couldn't connect. Check your connection and try again.",
};

/** Runs a Firebase Auth request and converts its known failures to AppErrors. */
export async function runAuthRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  assertOnline();
  try {
    return await sendRequest();
  } catch (error) {
    const userMessage = error instanceof FirebaseError ? USER_MESSAGES[error.code] : undefined;
    throw userMessage ? new AppError("unauthenticated", userMessage) : error;
  }
}
