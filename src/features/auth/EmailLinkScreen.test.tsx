import { fireEvent, screen } from "@testing-library/react-native";
import { FirebaseError } from "firebase/app";
import { isOnlineObservable } from "@/data/connectivity";
import { renderApp } from "../../../test/unit/renderApp";

const LINK_PATH = "/email-link?mode=signIn&oobCode=code&apiKey=key";

const signInWithEmailLink = jest.fn();
Object.assign(jest.requireMock("firebase/auth"), { signInWithEmailLink });

beforeEach(() => {
  signInWithEmailLink.mockReset();
  isOnlineObservable.setValue(true);
});

async function submitLink(path: string) {
  await renderApp(path);
  fireEvent.changeText(await screen.findByLabelText("Email"), "sam@treatpouch.test");
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
}

test("an expired link says so and offers a new one", async () => {
  const code = "auth/expired-action-code";
  signInWithEmailLink.mockRejectedValue(Object.assign(new FirebaseError(code, code), { code }));

  await submitLink(LINK_PATH);

  expect(await screen.findByText(/This link has expired/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Get a new link" })).toBeVisible();
});

test("a link opened offline is not used up", async () => {
  isOnlineObservable.setValue(false);

  await submitLink(LINK_PATH);

  expect(await screen.findByText(/You're offline/)).toBeVisible();
  expect(signInWithEmailLink).not.toHaveBeenCalled();
});

test("a link without its code is reported as incomplete", async () => {
  await submitLink("/email-link?mode=signIn");

  expect(await screen.findByText(/This link is incomplete/)).toBeVisible();
});

test("a link that Firebase mailed to a phone keeps its code, role and invite", async () => {
  const continueUrl = "https://app.treatpouch.test/email-link?role=trainer&inviteToken=abc";
  const params = new URLSearchParams({ apiKey: "key", mode: "signIn", oobCode: "code", continueUrl });
  const actionLink = `https://project.firebaseapp.com/__/auth/action?${params}`;

  await submitLink(`/__/auth/links?link=${encodeURIComponent(actionLink)}`);
  await screen.findByRole("button", { name: "I have a dog" });

  expect(Object.fromEntries(new URL(signInWithEmailLink.mock.calls[0][2]).searchParams)).toEqual({
    apiKey: "key",
    mode: "signIn",
    oobCode: "code",
    role: "trainer",
    inviteToken: "abc",
  });
});
