import { AuthRequest } from "expo-auth-session";
import type { ConsentBrowser } from "./consentTypes";

export const consentBrowser: ConsentBrowser = {
  returnTarget: "app",
  async openConsentPage({ consentUrl, returnUrl, clientId, state }) {
    // The server built `consentUrl` and holds the PKCE verifier; `redirectUri` only ends the browser session.
    const request = new AuthRequest({ clientId, state, redirectUri: returnUrl, usePKCE: false });
    const result = await request.promptAsync({}, { url: consentUrl });
    return result.type === "success" || result.type === "error" ? result.params : null;
  },
};
