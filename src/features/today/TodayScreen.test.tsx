import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { buildRoutineItem } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test("one tap sends a done log", async () => {
  const { dog, userId } = signInWithDog();
  fakeBackend.addRecord(collections.routineItems(dog.id), buildRoutineItem());
  await renderApp(routes.today);

  fireEvent.press(await screen.findByRole("button", { name: "Log Breakfast" }));

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([{ fields: { status: "done", authorId: userId } }]),
  );
});

test("the safety card dials the vet", async () => {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.dogs, { ...dog, safety: { ...dog.safety, vetPhone: "(555) 010-4567" } });
  await renderApp(routes.today);

  fireEvent.press(await screen.findByRole("button", { name: "Safety card" }));
  fireEvent.press(screen.getByRole("button", { name: "Call the vet" }));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith("tel:5550104567"));
});

test("a helper's Add sheet has quick entries and no plan items", async () => {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.dogs, { ...dog, ownerId: "anotherUser" });
  await renderApp(routes.today);

  fireEvent.press(await screen.findByRole("button", { name: "Add" }));

  expect(screen.getByRole("button", { name: "Reaction" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Meal" })).toBeNull();
});
