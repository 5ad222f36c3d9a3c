import { fireEvent, screen } from "@testing-library/react-native";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

function stallServerCalls() {
  fakeBackend.callServer.mockReturnValue(new Promise(() => {}));
}

test("Back is disabled while a form is being submitted", async () => {
  signInWithDog();
  await renderApp(routes.feedback);
  stallServerCalls();
  fireEvent.changeText(await screen.findByDisplayValue(""), "The timer is great.");

  await pressButton(/^Send/);

  expect(screen.getByRole("button", { name: "Back" })).toBeDisabled();
});

test("a failed validation is reported beside the submit button", async () => {
  signInWithDog();
  await renderApp(routes.feedback);

  await pressButton(/^Send/);

  expect(await screen.findByText("Check the marked fields above.")).toBeOnTheScreen();
});

test("Cancel is disabled while a confirmed action is running", async () => {
  await renderApp(routes.dogProfile(signInWithDog().dog.id));
  stallServerCalls();
  await pressButton(/Delete Biscuit/);

  await pressButton("Delete");

  expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled();
});
