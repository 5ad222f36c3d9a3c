import { initializeApp } from "firebase-admin/app";
import { defineString, projectID } from "firebase-functions/params";
import { createFunctions } from "./createFunctions";

const publicUrl = defineString("TREATPOUCH_PUBLIC_URL", {
  description: "The origin where the web build is served, such as https://app.example.com",
});

initializeApp();

module.exports = createFunctions({
  getPublicUrl: () => new URL(publicUrl.value()).origin,
  getFunctionsUrl: () => `https://us-central1-${projectID.value()}.cloudfunctions.net`,
});
