import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the button, presses it and flushes the state updates that follow without a timer. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
