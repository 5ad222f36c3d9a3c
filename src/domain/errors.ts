import { z } from "zod";

const DEFAULT_USER_MESSAGES = {
  offline: "You're offline. Connect and try again.",
  unavailable: "We couldn't reach Treatpouch. Try again in a moment.",
  unauthenticated: "Please sign in and try again.",
  forbidden: "You don't have access to this.",
  notFound: "We couldn't find that. It may have been deleted.",
  invalidInput: "Something here doesn't look right. Check it and try again.",
  conflict: "This changed in the meantime. Take another look and try again.",
  limitExceeded: "That's over the limit.",
  proRequired: "This needs Treatpouch Pro.",
  recentSignInRequired: "Please sign in again to do this.",
  storageFailed: "We couldn't save that on this device. Free up some space and try again.",
} as const;

export type ErrorCode = keyof typeof DEFAULT_USER_MESSAGES;

/** An expected failure. `userMessage` is shown on screen and crosses the callable boundary with `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly userMessage: string;

  constructor(code: ErrorCode, userMessage: string = DEFAULT_USER_MESSAGES[code]) {
    super(`Operation failed with code "${code}": ${userMessage}`);
    this.code = code;
    this.userMessage = userMessage;
  }
}

const errorDetailsSchema = z.object({
  code: z.enum(Object.keys(DEFAULT_USER_MESSAGES) as ErrorCode[]),
  userMessage: z.string(),
});

/** Restores an AppError from a callable error's `details`; null when the failure was not an AppError. */
export function parseErrorDetails(details: unknown): AppError | null {
  const { data } = errorDetailsSchema.safeParse(details);
  return data ? new AppError(data.code, data.userMessage) : null;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

export function getUserMessage(error: unknown): string {
  return error instanceof AppError ? error.userMessage : "Something went wrong. Please try again.";
}
