import { createHash, randomUUID } from "node:crypto";
import { Router, urlencoded, type Request } from "express";
import { CALENDAR_SCOPE, REDIRECT_FUNCTION_NAME } from "../../../functions/src/googleCalendar/adapter/oauth";
import { getFunctionsUrl, getProcessPorts } from "../../ports";
import { renderPage } from "../page";
import { findOrCreateAccount, revokeTokens, type GoogleAccount } from "./accounts";
import { STAND_IN_CLIENT } from "./config";

type Consent = { account: GoogleAccount; query: Request["query"] };
type TokenRequest = Record<string, string | undefined>;

const CONSENT_PAGE = renderPage(
  "Test consent page",
  `<p>This page stands in for Google. Treatpouch wants to make secondary calendars, and to see, create, change
and delete the events on them.</p><form method="post">
<p><label>Google account <input name="email" value="trainer@google.test" required></label></p>
<button name="decision" value="allow">Allow</button> <button name="decision" value="deny">Cancel</button></form>`,
);

function getRegisteredRedirectUri(): string {
  return `${getFunctionsUrl(getProcessPorts())}/${REDIRECT_FUNCTION_NAME}`;
}

function isValidAuthQuery(query: Request["query"]): boolean {
  return (
    query.client_id === STAND_IN_CLIENT.clientId &&
    query.redirect_uri === getRegisteredRedirectUri() &&
    query.response_type === "code" &&
    query.scope === CALENDAR_SCOPE
  );
}

function issueToken(tokens: string[]): string {
  const token = randomUUID();
  tokens.push(token);
  return token;
}

function createTokenResponse(account: GoogleAccount): object {
  return {
    access_token: issueToken(account.accessTokens),
    expires_in: 3599,
    scope: CALENDAR_SCOPE,
    token_type: "Bearer",
  };
}

/** Google's authorization, token and revocation endpoints. */
export function createOAuthRouter(accounts: GoogleAccount[]): Router {
  const consentsByCode = new Map<string, Consent>();

  function findAccountByRefreshToken(token: unknown): GoogleAccount | undefined {
    return accounts.find(({ refreshTokens }) => refreshTokens.includes(String(token)));
  }

  function redeemCode({ code = "", code_verifier = "", redirect_uri }: TokenRequest): object | null {
    const consent = consentsByCode.get(code);
    consentsByCode.delete(code);
    const challenge = createHash("sha256").update(code_verifier).digest("base64url");
    if (consent?.query.code_challenge !== challenge || redirect_uri !== getRegisteredRedirectUri())
      return null;
    const { account, query } = consent;
    const hasOfflineAccess = query.access_type === "offline" && query.prompt === "consent";
    return {
      ...createTokenResponse(account),
      refresh_token: hasOfflineAccess ? issueToken(account.refreshTokens) : undefined,
    };
  }

  function redeemRefreshToken({ refresh_token }: TokenRequest): object | null {
    const account = findAccountByRefreshToken(refresh_token);
    return account ? createTokenResponse(account) : null;
  }

  return Router()
    .use(urlencoded())
    .all("/auth", (request, response, next) =>
      isValidAuthQuery(request.query) ? next() : response.status(400).json({ error: "invalid_request" }),
    )
    .get("/auth", (_, response) => response.send(CONSENT_PAGE))
    .post("/auth", ({ query, body }, response) => {
      const result = new URLSearchParams({ state: String(query.state) });
      if (body.decision === "allow") {
        const code = `4/${randomUUID()}`;
        consentsByCode.set(code, { account: findOrCreateAccount(accounts, body.email), query });
        result.set("code", code);
      } else {
        result.set("error", "access_denied");
      }
      response.redirect(`${getRegisteredRedirectUri()}?${result}`);
    })
    .post("/token", ({ body }, response) => {
      if (body.client_id !== STAND_IN_CLIENT.clientId || body.client_secret !== STAND_IN_CLIENT.clientSecret)
        return response.status(401).json({ error: "invalid_client" });
      const tokens = body.grant_type === "refresh_token" ? redeemRefreshToken(body) : redeemCode(body);
      return tokens ? response.json(tokens) : response.status(400).json({ error: "invalid_grant" });
    })
    .post("/revoke", ({ query }, response) => {
      const account = findAccountByRefreshToken(query.token);
      if (!account) return response.status(400).json({ error: "invalid_token" });
      revokeTokens(account);
      return response.json({});
    });
}
