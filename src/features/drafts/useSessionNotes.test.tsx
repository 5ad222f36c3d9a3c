import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const TABLET_NOTES = { id: "visit", text: "From the tablet.", updatedAt: 1 };

async function typeNotes(text, { areStoredNotesLoaded }) {
  const { userId, dog } = signInWithDog("trainer");
  const collection = collections.sessionNotes(userId);
  if (!areStoredNotesLoaded) fakeBackend.pauseCollection(collection);
  await renderApp(`${routes.sessionNotes("visit")}?dogId=${dog.id}`);
  fireEvent.changeText(await screen.findByLabelText("Notes"), text);
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  return collection;
}

test("held text is appended to another device's notes after its screen has closed", async () => {
  const collection = await typeNotes("Typed offline.", { areStoredNotesLoaded: false });
  await pressButton("Back");

  act(() => {
    fakeBackend.addRecord(collection, TABLET_NOTES);
    fakeBackend.resumeCollection(collection);
  });

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([
      { fields: { text: "From the tablet.\n\nTyped offline." } },
    ]),
  );
});

test("an open screen shows the notes that another device saved later", async () => {
  const collection = await typeNotes("From the phone.", { areStoredNotesLoaded: true });

  act(() => fakeBackend.addRecord(collection, TABLET_NOTES));

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("From the tablet.");
});

test("this device's own save leaves a trailing space in the field", async () => {
  await typeNotes("Growled at ", { areStoredNotesLoaded: true });

  expect(screen.getByLabelText("Notes").props.value).toBe("Growled at ");
});

test.each([
  [false, "1 change hasn't synced"],
  [true, "You have unfinished notes"],
])(
  "with areStoredNotesLoaded %s, signing out first warns: %s",
  async (areStoredNotesLoaded, expectedTitle) => {
    await typeNotes("Growled.", { areStoredNotesLoaded });
    await act(async () => router.push(routes.settings));

    await pressButton("Sign out");

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);
