import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
  type HttpsFunction,
} from "firebase-functions/https";
import { z } from "zod";
import { DEFAULT_CALLABLE_TIMEOUT_SECONDS, SHARED_FUNCTION_NAME } from "@/domain/callable";
import { AppError, type ErrorCode } from "@/domain/errors";
import type { ServerServices } from "../services";
import type { Handler } from "./handler";

const STATUS_BY_ERROR_CODE: Record<ErrorCode, FunctionsErrorCode> = {
  offline: "unavailable",
  unavailable: "unavailable",
  storageFailed: "unavailable",
  unauthenticated: "unauthenticated",
  recentSignInRequired: "unauthenticated",
  forbidden: "permission-denied",
  notFound: "not-found",
  invalidInput: "invalid-argument",
  conflict: "failed-precondition",
  proRequired: "failed-precondition",
  limitExceeded: "resource-exhausted",
};

const sharedRequestSchema = z.object({ name: z.string(), input: z.unknown() });

async function runHandler(
  handler: Handler,
  { auth, rawRequest }: CallableRequest,
  input: unknown,
  services: ServerServices,
): Promise<unknown> {
  const identity = auth ? { userId: auth.uid, token: auth.token } : null;
  // Google's front end appends the last entry; a caller can forge the earlier ones.
  const ipAddress = rawRequest.get("x-forwarded-for")?.split(",").at(-1)?.trim();
  try {
    return await handler.handleRequest(identity, input, { services, nowMs: Date.now(), ipAddress });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const { code, userMessage } = error;
    throw new HttpsError(STATUS_BY_ERROR_CODE[code], error.message, { code, userMessage });
  }
}

/** Creates a Cloud Function for each dedicated callable, and one shared function for all the others. */
export function createCallableFunctions(
  handlers: Handler[],
  services: ServerServices,
): Record<string, HttpsFunction> {
  const functions: Record<string, HttpsFunction> = {};
  const sharedHandlers = new Map<string, Handler>();
  for (const handler of handlers) {
    const { name, dedicated } = handler.callable;
    if (dedicated)
      functions[name] = onCall(dedicated, (request) => runHandler(handler, request, request.data, services));
    else sharedHandlers.set(name, handler);
  }
  functions[SHARED_FUNCTION_NAME] = onCall(
    { timeoutSeconds: DEFAULT_CALLABLE_TIMEOUT_SECONDS, memory: "512MiB" },
    (request) => {
      const { data } = sharedRequestSchema.safeParse(request.data);
      const handler = data && sharedHandlers.get(data.name);
      if (!handler) throw new HttpsError("not-found", "The request's name field matches no callable");
      return runHandler(handler, request, data.input, services);
    },
  );
  return functions;
}
