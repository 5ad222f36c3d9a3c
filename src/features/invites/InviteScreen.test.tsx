import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { heldInviteToken } from "@/data/heldInvite";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const TOKEN = "0123456789abcdef0123456789abcdef";
const RESPONSES = {
  previewInvite: {
    status: "pending",
    kind: "helper",
    inviterName: "Priya Nair",
    dogs: [{ id: "juno", name: "Juno", trainerName: null }],
    createdAt: 0,
  },
  acceptInvite: { householdId: "nair", dogIds: ["juno"], medicationDifferences: [] },
};

beforeEach(() => fakeBackend.callServer.mockImplementation(async (name) => RESPONSES[name]));

test("a link opened while signed out is held for after sign-up", async () => {
  await renderApp(`/invite/${TOKEN}`);
  await screen.findByText("Priya Nair invites you to help with Juno");
  expect(await heldInviteToken.read()).toBe(TOKEN);
});

test("accepting a link that opened over Today returns to it with nothing to go back to", async () => {
  signInWithDog();
  await renderApp("/today");
  act(() => router.navigate(`/invite/${TOKEN}`));

  fireEvent.press(await screen.findByRole("button", { name: "Accept invite" }));

  await waitFor(() => expect(screen.queryByText("Your invite")).toBeNull());
  expect(fakeBackend.callServer).toHaveBeenCalledWith("acceptInvite", { token: TOKEN, merges: [] });
  expect(router.canGoBack()).toBe(false);
});
