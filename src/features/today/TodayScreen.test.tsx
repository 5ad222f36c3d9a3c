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

function addSecondDog(dog, householdId) {
  fakeBackend.addRecord(collections.dogs, {
    ...dog,
    id: "juno",
    name: "Juno",
    householdId,
    createdAt: dog.createdAt + 1,
  });
  fakeBackend.addRecord(collections.routineItems("juno"), buildRoutineItem({ times: ["07:30", "18:00"] }));
}

test("the row of the household's other dog opens that dog's day", async () => {
  const { dog } = signInWithDog();
  addSecondDog(dog, dog.householdId);
  await renderApp(routes.today);

  fireEvent.press(await screen.findByText("Juno's day"));

  expect(await screen.findByRole("button", { name: "Juno, switch dog" })).toBeOnTheScreen();
});

test("the dog switcher shows the progress of another household's dog", async () => {
  const { dog } = signInWithDog();
  addSecondDog(dog, "anotherHousehold");
  await renderApp(routes.today);

  fireEvent.press(await screen.findByRole("button", { name: "Biscuit, switch dog" }));

  expect(await screen.findByText("0 of 2 done today")).toBeOnTheScreen();
});
