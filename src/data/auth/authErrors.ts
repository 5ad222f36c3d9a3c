import { FirebaseError } from "firebase/app";
import { AppError } from "@/domain/errors";
import { assertOnline } from "../connectivity";

/** Messages for the user, by Firebase Auth error code. */
type UserMessages = Record<string, string>;

const WRONG_CREDENTIALS_MESSAGE = "That email and password don't match.";
const INCOMPLETE_LINK_MESSAGE =
  "This link is incomplete. Open it straight from the email, or ask for a new one.";
const WEAK_PASSWORD_MESSAGE = "That password is too easy to guess. Try a longer one.";

const DEFAULT_USER_MESSAGES: UserMessages = {
  "auth/invalid-credential": WRONG_CREDENTIALS_MESSAGE,
  "auth/wrong-password": WRONG_CREDENTIALS_MESSAGE,
  "auth/user-not-found": WRONG_CREDENTIALS_MESSAGE,
  "auth/invalid-email": "That email address doesn't look right.",
  "auth/email-already-in-use": "That email already has an account. Sign in instead.",
  "auth/weak-password": WEAK_PASSWORD_MESSAGE,
  "auth/password-does-not-meet-requirements": WEAK_PASSWORD_MESSAGE,
  "auth/user-disabled": "This account has been suspended.",
  "auth/invalid-action-code": "This link was already used or replaced by a newer one. Ask for a new link.",
  "auth/expired-action-code": "This link has expired. Ask for a new link.",
  "auth/argument-error": INCOMPLETE_LINK_MESSAGE,
  "auth/too-many-requests": "Too many tries. Wait a few minutes and try again.",
  "auth/quota-exceeded": "We can't send more email today. Use a password, or try again tomorrow.",
  "auth/network-request-failed": "We couldn't connect. Check your connection and try again.",
};

export function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseError && error.code === code;
}

/** Throws when a mail client has cut the link short before its `oobCode` parameter. */
export function assertLinkHasCode(oobCode: string | undefined): asserts oobCode is string {
  if (!oobCode) throw new AppError("invalidInput", INCOMPLETE_LINK_MESSAGE);
}

/** Runs a Firebase Auth request and converts its known failures to AppErrors. */
export async function runAuthRequest<Result>(
  sendRequest: () => Promise<Result>,
  messageOverrides: UserMessages = {},
): Promise<Result> {
  assertOnline();
  try {
    return await sendRequest();
  } catch (error) {
    const userMessages = { ...DEFAULT_USER_MESSAGES, ...messageOverrides };
    const userMessage = error instanceof FirebaseError ? userMessages[error.code] : undefined;
    throw userMessage ? new AppError("unauthenticated", userMessage) : error;
  }
}
