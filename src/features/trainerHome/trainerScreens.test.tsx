import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { getEpochMs, getLocalDate, MINUTE_MS } from "@/domain/dates";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

function signInDuringSession() {
  const { userId, dog } = signInWithDog("trainer");
  const start = Date.now();
  fakeBackend.addRecord(collections.sessions(userId), {
    id: "visit",
    dogId: dog.id,
    dogName: dog.name,
    start,
    end: start + 60 * MINUTE_MS,
    status: "planned",
    externalEventId: null,
    updatedAt: start,
  });
}

test("Home leads through the briefing to the current session's notes", async () => {
  signInDuringSession();
  await renderApp(routes.trainerHome);

  fireEvent.press(await screen.findByRole("button", { name: "Read the briefing" }));
  fireEvent.press(await screen.findByRole("button", { name: "Add session notes", disabled: false }));
  const notesField = await screen.findByLabelText("Notes");
  fireEvent.changeText(notesField, "Lovely focus.");
  fireEvent(notesField, "blur");

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([
      { documentId: "visit", fields: { text: "Lovely focus." } },
    ]),
  );
});

test("the Sessions tab books an hour in the trainer's time zone", async () => {
  const { dog } = signInWithDog("trainer");
  await renderApp(routes.sessions);

  fireEvent.press(await screen.findByRole("button", { name: "Book a session" }));
  fireEvent.changeText(await screen.findByLabelText("Start time"), "2.30 pm");
  fireEvent.press(screen.getByRole("button", { name: "Book session" }));

  const start = getEpochMs(getLocalDate(Date.now(), "Europe/London"), "14:30", "Europe/London");
  const expectedInput = expect.objectContaining({ dogId: dog.id, start, end: start + 60 * MINUTE_MS });
  await waitFor(() => expect(fakeBackend.callServer).toHaveBeenCalledWith("bookSession", expectedInput));
});

test("without an assistant, notes offer only writing by hand", async () => {
  signInDuringSession();
  fakeBackend.callServer.mockResolvedValue({ hasAssistant: false, hasMail: false, hasGoogleCalendar: false });
  await renderApp(routes.sessionNotes("visit"));

  expect(await screen.findByRole("button", { name: "Write by hand" })).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Draft with assistant" })).toBeNull();
});
