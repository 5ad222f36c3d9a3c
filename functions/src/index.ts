import { initializeApp } from "firebase-admin/app";
import { defineString, projectID } from "firebase-functions/params";
import { createFunctions } from "./createFunctions";
import { GOOGLE_ENDPOINTS, type GoogleOAuthClient } from "./googleCalendar/config";

const publicUrl = defineString("TREATPOUCH_PUBLIC_URL", {
  description: "The origin where the web build is served, such as https://app.example.com",
});
const googleClientId = defineString("TREATPOUCH_GOOGLE_CLIENT_ID", {
  description: "The id of a Google OAuth client of type Web. Leave it empty to turn Google Calendar off.",
  default: "",
});
// Not a `defineSecret`, which would fail every deployment that has no OAuth client.
const googleClientSecret = defineString("TREATPOUCH_GOOGLE_CLIENT_SECRET", {
  description: "The secret of that OAuth client",
  default: "",
});

function getGoogleClient(): GoogleOAuthClient | null {
  const clientId = googleClientId.value();
  const clientSecret = googleClientSecret.value();
  return clientId && clientSecret ? { clientId, clientSecret } : null;
}

initializeApp();

module.exports = createFunctions({
  getPublicUrl: () => new URL(publicUrl.value()).origin,
  getFunctionsUrl: () => `https://us-central1-${projectID.value()}.cloudfunctions.net`,
  googleCalendar: { getClient: getGoogleClient, getEndpoints: () => GOOGLE_ENDPOINTS },
});
