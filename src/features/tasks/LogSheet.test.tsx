import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { getNextMidnightMs, MINUTE_MS } from "@/domain/dates";
import { planTasks } from "@/domain/day/planTasks";
import { routes } from "@/domain/routes";
import { buildAssignment, buildPlan } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test("a log sheet that is open at midnight keeps its note and its date", async () => {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.assignments(dog.id), buildAssignment());
  const [task] = planTasks(buildPlan({ assignments: [buildAssignment()] }), dog.joinedOn);
  fakeBackend.addRecord(collections.tasks(dog.id), task);
  await renderApp(routes.exercise(dog.id, "settle"));
  await pressButton("Log it");
  fireEvent.changeText(screen.getByLabelText(/^Note/), "Fell asleep on the mat.");

  jest.setSystemTime(getNextMidnightMs(Date.now(), dog.timezone));
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
  await pressButton("Save");

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([
      { fields: { date: dog.joinedOn, note: "Fell asleep on the mat." } },
    ]),
  );
});
