import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { buildAssignment } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

async function renderExercise(assignment) {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.assignments(dog.id), assignment);
  await renderApp(routes.exercise(dog.id, assignment.id));
}

test("a practice logs its outcome and the current step", async () => {
  await renderExercise(buildAssignment({ currentStepIndex: 1 }));

  await pressButtons([
    "Practice",
    "Got it",
    "Got it",
    "Not yet",
    "Got it",
    "Not yet",
    "Finish and log",
    "Save",
  ]);

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([
      { fields: { outcome: "ok", stepIndex: 1, note: "Got it in 3 of 5 tries." } },
    ]),
  );
});

test("a practice on a day without the task is saved as extra practice", async () => {
  await renderExercise(buildAssignment({ startDate: "2020-01-01", endDate: "2020-01-02" }));

  await pressButtons(["Practice", "Finish and log", "Save"]);

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([
      { fields: { kind: "practice", note: "Settle on mat, 1 min." } },
    ]),
  );
});

test("a second practice logs the second repeat", async () => {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.assignments(dog.id), buildAssignment({ frequencyPerDay: 2 }));
  await renderApp(routes.today);
  fireEvent.press((await screen.findAllByText("Settle on mat"))[0]);
  await pressButtons(["Practice", "Finish and log", "Save"]);

  await pressButtons(["Practice", "Finish and log", "Save"]);

  await waitFor(() =>
    expect(fakeBackend.sentWrites.map(({ fields }) => fields.task?.slotId)).toEqual(["1", "2"]),
  );
});
