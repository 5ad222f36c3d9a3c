import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

async function pressSubscribe() {
  signInWithDog();
  fakeBackend.callServer.mockResolvedValue({ url: "https://example.com/feed.ics" });
  await renderApp("/calendar-link");
  const button = await screen.findByRole("button", { name: "Add to my calendar" });
  await act(async () => fireEvent.press(button));
}

test("subscribing opens the link with the webcal scheme", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
  await pressSubscribe();
  expect(openUrl).toHaveBeenCalledWith("webcal://example.com/feed.ics");
});

test("a phone with no webcal app is told to copy the link", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No Activity found to handle Intent"));
  await pressSubscribe();
  expect(await screen.findByText(/Copy the link and add it on a computer/)).toBeOnTheScreen();
});
