import { FunctionsError, httpsCallable } from "firebase/functions";
import type { z } from "zod";
import { DEFAULT_CALLABLE_TIMEOUT_SECONDS, SHARED_FUNCTION_NAME, type Callable } from "@/domain/callable";
import { AppError, parseErrorDetails } from "@/domain/errors";
import { findAccountData } from "./accountData";
import { assertOnline, isOnlineObservable } from "./connectivity";
import { getFirebase } from "./firebase";

const OUTBOX_DRAIN_TIMEOUT_MS = 10_000;
const RESPONSE_MARGIN_SECONDS = 10;

function convertToAppError(error: unknown): AppError {
  const serverError = error instanceof FunctionsError ? parseErrorDetails(error.details) : null;
  if (serverError) return serverError;
  // The SDK reports a lost connection and a server crash with the same code.
  return new AppError(isOnlineObservable.getValue() ? "unavailable" : "offline");
}

/** Calls a server operation. Rejects only with an AppError. */
export async function callServer<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
  callable: Callable<InputSchema, OutputSchema>,
  input: z.input<InputSchema>,
): Promise<z.output<OutputSchema>> {
  assertOnline();
  // The operation may read a record that this device has only just written.
  await findAccountData()?.outbox.waitUntilDrained(OUTBOX_DRAIN_TIMEOUT_MS);
  const { name, dedicated } = callable;
  const timeoutSeconds =
    (dedicated?.timeoutSeconds ?? DEFAULT_CALLABLE_TIMEOUT_SECONDS) + RESPONSE_MARGIN_SECONDS;
  const callFunction = httpsCallable(getFirebase().functions, dedicated ? name : SHARED_FUNCTION_NAME, {
    timeout: timeoutSeconds * 1_000,
  });
  try {
    const response = await callFunction(dedicated ? input : { name, input });
    // A screen may be waiting for a document that this call created.
    findAccountData()?.listeners.recheckMissingDocuments();
    return callable.output.parse(response.data);
  } catch (error) {
    throw convertToAppError(error);
  }
}
