import { fireEvent, screen } from "@testing-library/react-native";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

describe("with no stand-ins handed in", () => {
  beforeEach(async () => {
    signInWithDog("trainer");
    fakeBackend.callServer.mockResolvedValue({
      hasAssistant: false,
      hasMail: false,
      hasGoogleCalendar: false,
    });
    await renderApp("/settings");
    fireEvent.press(await screen.findByRole("button", { name: /Subscription/ }));
    fireEvent.press(await screen.findByRole("button", { name: "See what Pro adds" }));
    await screen.findByText("Unlimited clients");
  });

  test("the paywall says that purchases are unavailable", () => {
    expect(screen.getByText(/Purchases are unavailable/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Get Pro" })).toBeNull();
  });

  test("the paywall promises no assistant credits", () => {
    expect(screen.queryByText(/assistant credits/)).toBeNull();
  });
});
