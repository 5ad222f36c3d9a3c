import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { buildRoutineItem } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test("one tap sends a done log", async () => {
  const { dog, userId } = signInWithDog();
  fakeBackend.addRecord(collections.routineItems(dog.id), buildRoutineItem());
  await renderApp("/today");

  fireEvent.press(await screen.findByRole("button", { name: "Log Breakfast" }));

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([{ fields: { status: "done", authorId: userId } }]),
  );
});
