import type { ConsentBrowser } from "./consentTypes";

export const consentBrowser: ConsentBrowser = {
  returnTarget: "web",
  // Browsers block a popup that opens after a network request, so the page itself navigates.
  async openConsentPage({ consentUrl }) {
    window.location.assign(consentUrl);
    return null;
  },
};
