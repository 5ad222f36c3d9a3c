import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test.each([
  ["Meal", { title: "Breakfast", slots: [{ time: "07:30" }], durationMin: null }],
  ["Walk", { title: "Walk", slots: [{ time: null }], durationMin: 30 }],
])("a daily item of the kind %s is saved with nothing typed", async (kindLabel, expectedFields) => {
  await renderApp(routes.newRoutineItem(signInWithDog().dog.id, "meal"));

  fireEvent.press(await screen.findByRole("radio", { name: kindLabel }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([
      { fields: { ...expectedFields, recurrence: { type: "daily" } } },
    ]),
  );
});
