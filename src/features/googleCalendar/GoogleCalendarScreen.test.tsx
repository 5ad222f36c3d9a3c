import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

// expo-auth-session itself runs; only the system browser beneath it is mocked.
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const openAuthSession = openAuthSessionAsync as jest.Mock;
const CONSENT_REQUEST = {
  consentUrl: "https://google.test/auth?state=abc",
  returnUrl: "treatpouch://settings/google-calendar",
  clientId: "client",
  state: "abc",
};
const RESULT_QUERY = "?state=abc&code=4%2Fxyz";
const EXPECTED_REDEMPTION = ["connectGoogleCalendar", { state: "abc", code: "4/xyz" }];

async function renderScreen({ hasGoogleCalendar = true } = {}) {
  signInWithDog("trainer");
  const responsesByName: Record<string, unknown> = {
    getCapabilities: { hasAssistant: false, hasMail: false, hasGoogleCalendar },
    startGoogleConsent: CONSENT_REQUEST,
    syncGoogleCalendar: { isConnected: true },
  };
  fakeBackend.callServer.mockImplementation(async (name) => responsesByName[name] ?? null);
  await renderApp(routes.googleCalendarSettings);
}

async function pressConnect() {
  fireEvent.press(await screen.findByRole("button", { name: "Connect Google Calendar" }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

function listRedemptions() {
  return fakeBackend.callServer.mock.calls.filter(([name]) => name === "connectGoogleCalendar");
}

test("redeems the code that the auth session returns", async () => {
  openAuthSession.mockResolvedValue({ type: "success", url: `${CONSENT_REQUEST.returnUrl}${RESULT_QUERY}` });
  await renderScreen();

  await pressConnect();

  expect(openAuthSession).toHaveBeenLastCalledWith(CONSENT_REQUEST.consentUrl, CONSENT_REQUEST.returnUrl, {});
  expect(listRedemptions()).toEqual([EXPECTED_REDEMPTION]);
});

test("redeems the code of a deep link after the auth session reports a dismissal", async () => {
  openAuthSession.mockResolvedValue({ type: "dismiss" });
  await renderScreen();
  await pressConnect();

  await act(async () => router.navigate(`${routes.googleCalendarSettings}${RESULT_QUERY}`));

  expect(listRedemptions()).toEqual([EXPECTED_REDEMPTION]);
});

test("closing the consent page redeems nothing and allows another attempt", async () => {
  openAuthSession.mockResolvedValue({ type: "cancel" });
  await renderScreen();

  await pressConnect();

  expect(listRedemptions()).toEqual([]);
  expect(screen.getByRole("button", { name: "Connect Google Calendar" })).toBeEnabled();
});

test("without an OAuth client, the screen says so and offers no button", async () => {
  await renderScreen({ hasGoogleCalendar: false });

  expect(
    await screen.findByText("Google Calendar isn't available in this version of Treatpouch."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Connect Google Calendar" })).toBeNull();
});
