import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { screen as routerScreen } from "expo-router/testing-library";
import { collections } from "@/domain/collections";
import { DAY_MS, MINUTE_MS } from "@/domain/dates";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";
import { pressButton } from "../../../test/unit/pressButton";

const NOTES = "Bring the long line.";

/** Types each of `texts` into the notes of an unbooked session, then returns to the briefing. */
async function writeUnbookedNotes(texts = [NOTES]) {
  const client = signInWithDog("trainer");
  await renderApp(routes.briefing(client.dog.id));
  await pressButton("Add session notes");
  for (const text of texts) fireEvent.changeText(await screen.findByLabelText("Notes"), text);
  await pressButton("Back");
  return client;
}

test("a booked session takes new notes although unbooked notes exist", async () => {
  const { userId, dog } = await writeUnbookedNotes();
  const session = {
    id: "booked",
    dogId: dog.id,
    dogName: dog.name,
    start: Date.now(),
    end: Date.now() + 60 * MINUTE_MS,
    status: "planned",
    externalEventId: null,
    updatedAt: 0,
  };
  act(() => fakeBackend.addRecord(collections.sessions(userId), session));

  await pressButton("Add session notes");

  expect(routerScreen).toHavePathname(routes.sessionNotes("booked"));
});

test("unbooked notes follow their dog through a merge", async () => {
  const { dog } = await writeUnbookedNotes();
  const summary = fakeBackend.findRecord(collections.summaries, dog.id);
  act(() => {
    fakeBackend.addRecord(collections.dogs, { ...dog, id: "ownDog" });
    fakeBackend.addRecord(collections.summaries, { ...summary, id: "ownDog", mergedDogIds: [dog.id] });
    router.push(routes.briefing("ownDog"));
  });

  await pressButton(/Unfinished notes/);

  expect(await screen.findByDisplayValue(NOTES)).toBeOnTheScreen();
});

test("notes whose text was deleted are not listed", async () => {
  await writeUnbookedNotes([NOTES, ""]);

  await screen.findByRole("button", { name: "Add session notes" });
  expect(screen.queryByText("Unfinished notes")).toBeNull();
});

test("an unbooked session ends when its notes were started, not when they are drafted", async () => {
  await writeUnbookedNotes();
  const writtenAt = Date.now();
  jest.setSystemTime(writtenAt + 3 * DAY_MS);
  await pressButton(/Unfinished notes/);

  await pressButton("Write by hand");

  await waitFor(() =>
    expect(fakeBackend.callServer).toHaveBeenCalledWith(
      "recordUnbookedSession",
      expect.objectContaining({ end: expect.closeTo(writtenAt, -4) }),
    ),
  );
});
