import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { buildAssignment } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const assignment = buildAssignment({ steps: ["Lure.", "Mark.", "Feed."] });

async function renderTailorScreen(overrides = {}) {
  const { dog } = signInWithDog("trainer");
  fakeBackend.addRecord(collections.assignments(dog.id), { ...assignment, ...overrides });
  await renderApp(`/dogs/${dog.id}/assignments/${assignment.id}`);
  return dog;
}

async function expectSavedChanges(changes) {
  await pressButton("Save changes");
  await waitFor(() =>
    expect(fakeBackend.callServer).toHaveBeenCalledWith(
      "updateAssignment",
      expect.objectContaining({ changes }),
    ),
  );
}

test("an untouched form shows a newer version of the assignment", async () => {
  const dog = await renderTailorScreen();

  const newerAssignment = { ...assignment, currentStepIndex: 2, updatedAt: assignment.updatedAt + 1 };
  await act(async () => fakeBackend.addRecord(collections.assignments(dog.id), newerAssignment));

  expect(screen.getByText("Step 3 of 3")).toBeOnTheScreen();
});

test("only the edited fields are sent", async () => {
  await renderTailorScreen();

  fireEvent.changeText(await screen.findByLabelText("Note (optional)"), "Use chicken.");

  await expectSavedChanges({ note: "Use chicken." });
});

test.each([1, 2])("retyping the current step at index %i keeps the dog on it", async (currentStepIndex) => {
  await renderTailorScreen({ currentStepIndex });

  for (const text of ["", "Wait."])
    await act(async () => fireEvent.changeText(screen.getByLabelText(`Step ${currentStepIndex + 1}`), text));

  await expectSavedChanges({ steps: assignment.steps.with(currentStepIndex, "Wait.") });
});
