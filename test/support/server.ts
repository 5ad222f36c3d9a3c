import type { z } from "zod";
import { SHARED_FUNCTION_NAME, type Callable } from "@/domain/callable";
import { parseErrorDetails } from "@/domain/errors";
import { createDevServices } from "../../dev/functions/services";
import { API_KEY, getFunctionsUrl, getLoopbackUrl, PORTS } from "../../dev/ports";
import type { SeededUser } from "../../dev/seed/users";
import type { Identity } from "../../functions/src/core/guards";
import type { Handler, RequestContext } from "../../functions/src/core/handler";

async function postJson(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

export async function fetchTokens({
  email,
  password,
}: Pick<SeededUser, "email" | "password">): Promise<{ idToken: string; refreshToken: string }> {
  const url = `${getLoopbackUrl(PORTS.test.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${API_KEY}`;
  const result = await postJson(url, { email, password, returnSecureToken: true });
  if (result.error) throw new Error(`Sign-in failed for ${email}: ${result.error.message}`);
  return result;
}

/** Calls the Functions emulator over HTTP, as the app does. A null `user` is signed out. */
export async function callAs<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
  user: SeededUser | { idToken: string } | null,
  { name, dedicated }: Callable<InputSchema, OutputSchema>,
  input: z.input<InputSchema>,
): Promise<z.output<OutputSchema>> {
  const tokens = user && ("idToken" in user ? user : await fetchTokens(user));
  const { result, error } = await postJson(
    `${getFunctionsUrl(PORTS.test)}/${dedicated ? name : SHARED_FUNCTION_NAME}`,
    { data: dedicated ? input : { name, input } },
    tokens ? { authorization: `Bearer ${tokens.idToken}` } : {},
  );
  if (!error) return result;
  throw parseErrorDetails(error.details) ?? new Error(`${name} failed with status ${error.status}`);
}

/** Runs a handler in this process, for a test that needs its own services or clock. */
export function runHandlerAs(
  user: SeededUser | null,
  handler: Handler,
  input: unknown,
  context: Partial<RequestContext> = {},
) {
  const identity =
    user &&
    ({ userId: user.id, token: { email: user.email, auth_time: Math.floor(Date.now() / 1000) } } as Identity);
  return handler.handleRequest(identity, input, {
    services: createDevServices(),
    nowMs: Date.now(),
    ...context,
  });
}
