import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { buildAssignment, buildElement } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";
import { trainingRoutes } from "./trainingRoutes";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("react-native-sortables", () => jest.requireActual("../../../test/unit/sortablesMock"));

test("assigning sends the chosen element with its schedule", async () => {
  const { dog, userId } = signInWithDog("trainer");
  fakeBackend.addRecord(collections.elements(userId), buildElement());
  await renderApp(routes.dogTraining(dog.id));

  await pressButton("Assign exercises");
  fireEvent.press(await screen.findByRole("checkbox", { name: /Settle on mat/ }));
  await pressButton("Continue with 1");
  await pressButton("How often: more");
  await pressButton("Add to the plan");

  await waitFor(() =>
    expect(fakeBackend.callServer).toHaveBeenCalledWith("assignElements", {
      dogId: dog.id,
      assignments: [expect.objectContaining({ elementId: "settle", frequencyPerDay: 2 })],
    }),
  );
});

test("a search finds an element beyond the first page", async () => {
  const { dog, userId } = signInWithDog("trainer");
  for (let index = 10; index < 50; index += 1) {
    fakeBackend.addRecord(
      collections.elements(userId),
      buildElement({ id: `element${index}`, title: `Game ${index}` }),
    );
  }
  await renderApp(routes.assignElement(dog.id));

  fireEvent.changeText(await screen.findByLabelText("Search your methodology"), "game 49");

  expect(await screen.findByRole("checkbox", { name: /Game 49/ })).toBeOnTheScreen();
});

test("removing an earlier step keeps the dog on its current step", async () => {
  const { dog } = signInWithDog("trainer");
  fakeBackend.addRecord(collections.assignments(dog.id), buildAssignment({ currentStepIndex: 1 }));
  await renderApp(trainingRoutes.assignment(dog.id, "settle"));

  await pressButton("Remove step 1");

  expect(await screen.findByText("Step 1 of 2")).toBeOnTheScreen();
});

test("printing hands the plan to the system's print dialog", async () => {
  const { dog } = signInWithDog("trainer");
  fakeBackend.addRecord(collections.assignments(dog.id), buildAssignment({ startDate: "2020-01-01" }));
  await renderApp(routes.dogTraining(dog.id));

  await pressButton("Print plan");
  await pressButton("Print");

  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining("Count to three between treats.") }),
    ),
  );
});
