import { fireEvent, screen } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test("search reaches a client beyond the rendered rows of a list of 250", async () => {
  const { household } = signInWithDog("trainer");
  for (let index = 101; index < 350; index += 1)
    fakeBackend.addRecord(collections.households, {
      ...household,
      id: `client${index}`,
      name: `Family ${index}`,
    });
  await renderApp("/clients");
  await screen.findByText("250 families");
  expect(screen.queryByText("Family 349")).toBeNull();

  fireEvent.changeText(screen.getByLabelText("Search families and dogs"), "349");

  expect(await screen.findByText("Family 349")).toBeOnTheScreen();
});
