import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getAccountData } from "@/data/accountData";
import { localSlice } from "@/data/localSlice";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test("the profile form sends the trimmed name", async () => {
  const { userId } = signInWithDog();
  await renderApp("/settings");

  fireEvent.press(await screen.findByRole("button", { name: /Profile/ }));
  fireEvent.changeText(await screen.findByLabelText("Your name"), " Samira ");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([{ documentId: userId, fields: { displayName: "Samira" } }]),
  );
});

test("signing out warns about a voice note", async () => {
  signInWithDog("trainer");
  await renderApp("/settings");
  act(() => {
    getAccountData().store.dispatch(
      localSlice.actions.setValue({ name: "voiceNoteDurationMs:session1", value: 5_000 }),
    );
  });

  fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));

  expect(screen.getByText("1 voice note will be erased")).toBeVisible();
});
