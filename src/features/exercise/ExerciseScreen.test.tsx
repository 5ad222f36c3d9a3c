import { fireEvent, screen } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { planTasks } from "@/domain/day/planTasks";
import { routes } from "@/domain/routes";
import { buildLog } from "../../../dev/seed/logs";
import { buildAssignment, buildPlan } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test("the row of a removed exercise opens its task and logs", async () => {
  const { dog } = signInWithDog();
  const [task] = planTasks(buildPlan({ assignments: [buildAssignment()] }), dog.joinedOn);
  fakeBackend.addRecord(collections.logs(dog.id), buildLog(task));
  await renderApp(routes.today);

  fireEvent.press(await screen.findByText("Settle on mat"));

  expect(await screen.findByRole("button", { name: "Add a log" })).toBeOnTheScreen();
});
