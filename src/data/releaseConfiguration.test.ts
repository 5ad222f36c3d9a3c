import { expect, test } from "vitest";
import { parseReleaseConfiguration } from "./releaseConfiguration";

const VARIABLES = {
  TREATPOUCH_PUBLIC_URL: "https://app.example.com/",
  TREATPOUCH_FIREBASE_API_KEY: "key ",
  TREATPOUCH_FIREBASE_PROJECT_ID: "project",
  TREATPOUCH_FIREBASE_APP_ID: "app",
};

test("a complete configuration gives services with no stand-in", () => {
  expect(parseReleaseConfiguration(VARIABLES)).toEqual({
    services: {
      publicUrl: "https://app.example.com",
      firebaseOptions: { apiKey: "key", projectId: "project", appId: "app" },
    },
  });
});

test("an empty configuration names every required variable", () => {
  expect(parseReleaseConfiguration({})).toEqual({ invalidVariableNames: Object.keys(VARIABLES) });
});

test.each(["", "app.example.com", "localhost:8081"])("the public URL %j is named as invalid", (publicUrl) => {
  expect(parseReleaseConfiguration({ ...VARIABLES, TREATPOUCH_PUBLIC_URL: publicUrl })).toEqual({
    invalidVariableNames: ["TREATPOUCH_PUBLIC_URL"],
  });
});
