import { screen } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";
import { buildAssignment, buildRoutineItem } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const NO_TRAINER = { trainerId: null, trainerName: null };

async function renderPlan(dogChanges: Partial<Dog> = {}) {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.dogs, { ...dog, ...dogChanges });
  fakeBackend.addRecord(collections.routineItems(dog.id), buildRoutineItem());
  fakeBackend.addRecord(collections.assignments(dog.id), buildAssignment());
  await renderApp("/plan");
  await screen.findByText("Breakfast");
}

test("a helper sees no control that changes the plan", async () => {
  await renderPlan({ ...NO_TRAINER, ownerId: "someoneElse" });

  expect(screen.getByRole("button", { name: /Settle on mat/ })).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /Add|Arrange|Breakfast|yourself|library|recaps/ })).toEqual(
    [],
  );
});

test("an owner without a trainer is offered self-training", async () => {
  await renderPlan(NO_TRAINER);

  expect(screen.getByRole("button", { name: /Train Biscuit yourself/ })).toBeOnTheScreen();
});

test("an owner with a trainer is offered the recaps in place of self-training", async () => {
  await renderPlan();

  expect(screen.getByRole("button", { name: /Session recaps/ })).toBeOnTheScreen();
  expect(screen.queryByText("Train Biscuit yourself")).toBeNull();
});
