import { z } from "zod";

type GoogleErrorKind =
  /** The grant was revoked or has expired, or an authorization code was refused. */
  | "invalidGrant"
  /** Status 404. */
  | "notFound"
  /** Status 409 (the event id is taken) or 412 (the event changed since it was read). */
  | "conflict"
  /** Status 410: the sync token has expired, or the event is already deleted. */
  | "gone"
  /** A rate limit or a server error, after which a retry may succeed. */
  | "transient"
  /** Any other failure, including a request without a response. */
  | "failed";

/** Replaces the library's error, whose request configuration holds tokens that must not reach a log. */
export class GoogleError extends Error {
  readonly kind: GoogleErrorKind;

  constructor(kind: GoogleErrorKind, detail: string) {
    super(`Google request failed with kind "${kind}": ${detail}`);
    this.kind = kind;
  }
}

const RATE_LIMIT_REASONS = ["rateLimitExceeded", "userRateLimitExceeded"];

// The OAuth endpoints give the reason as a string, and the Calendar API as a list.
const reasonSchema = z.union([
  z.string(),
  z
    .object({ errors: z.array(z.object({ reason: z.string() })) })
    .transform(({ errors }) => errors[0]?.reason ?? ""),
]);

const libraryErrorSchema = z.object({
  response: z.object({ status: z.number(), data: z.object({ error: reasonSchema }).catch({ error: "" }) }),
});

export function classifyLibraryError(error: unknown): GoogleErrorKind {
  const response = libraryErrorSchema.safeParse(error).data?.response;
  if (!response) return "failed";
  const { status, data } = response;
  if (data.error === "invalid_grant") return "invalidGrant";
  if (status === 404) return "notFound";
  if (status === 409 || status === 412) return "conflict";
  if (status === 410) return "gone";
  return status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(data.error) ? "transient" : "failed";
}

/** A rejection handler for the library's promises. */
export function throwGoogleError(error: unknown): never {
  throw new GoogleError(classifyLibraryError(error), String(error));
}

export function isGoogleError(error: unknown, ...kinds: GoogleErrorKind[]): boolean {
  return error instanceof GoogleError && kinds.includes(error.kind);
}

/** Creates a rejection handler that resolves to null for `kinds` and rethrows any other error. */
export function ignoreGoogleErrors(...kinds: GoogleErrorKind[]): (error: unknown) => null {
  return (error) => {
    if (isGoogleError(error, ...kinds)) return null;
    throw error;
  };
}
