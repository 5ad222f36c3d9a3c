import { expect, test } from "vitest";
import { convertActionLinkToHref, createContinueUrl } from "./authLinks";

const PUBLIC_URL = "https://app.example.com";

function createActionLink(mode: string, continueUrl: string) {
  const params = new URLSearchParams({ apiKey: "key", mode, oobCode: "code", continueUrl });
  return `https://project.firebaseapp.com/__/auth/action?${params}`;
}

test("a continue URL omits the absent parts of the intent", () => {
  expect(createContinueUrl(PUBLIC_URL, "signIn", { role: "trainer", inviteToken: undefined })).toBe(
    "https://app.example.com/email-link?role=trainer",
  );
});

test("a sign-in link keeps its code, the role and the invite", () => {
  const continueUrl = createContinueUrl(PUBLIC_URL, "signIn", { role: "family", inviteToken: "abc" });
  expect(convertActionLinkToHref(createActionLink("signIn", continueUrl))).toBe(
    "/email-link?role=family&inviteToken=abc&apiKey=key&mode=signIn&oobCode=code",
  );
});

test("the route comes from the mode, never from the continue URL", () => {
  expect(convertActionLinkToHref(createActionLink("resetPassword", "https://other.example.com/page"))).toBe(
    "/reset-password?apiKey=key&mode=resetPassword&oobCode=code",
  );
});

test.each(["", "not a link", createActionLink("verifyEmail", PUBLIC_URL)])("%j has no route", (link) => {
  expect(convertActionLinkToHref(link)).toBeNull();
});
