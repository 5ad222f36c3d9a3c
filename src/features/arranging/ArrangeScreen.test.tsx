import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { buildAssignment } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const FUTURE_MONDAY = "2099-01-05";

test("an exercise moves to another window without dragging, for one day only", async () => {
  const { dog } = signInWithDog();
  const windows = [
    { weekday: 1, start: "07:00", end: "08:00" },
    { weekday: 1, start: "18:00", end: "19:00" },
  ];
  fakeBackend.addRecord(collections.availability, { id: dog.householdId, windows, isManual: false });
  fakeBackend.addRecord(collections.assignments(dog.id), buildAssignment());
  await renderApp(routes.arrangeDay(dog.id, FUTURE_MONDAY));

  fireEvent.press(await screen.findByRole("button", { name: "Move Settle on mat" }));
  fireEvent.press(screen.getByRole("button", { name: /Move to 18:00–19:00/ }));
  fireEvent.press(screen.getByRole("radio", { name: "This day" }));
  fireEvent.press(screen.getByRole("button", { name: "Use this plan" }));

  await waitFor(() =>
    expect(fakeBackend.sentWrites[0]?.fields).toEqual({
      placementsByWeekday: {},
      placementsByDate: { [FUTURE_MONDAY]: { settle_1: { time: "18:00", isHandPlaced: true } } },
      restDates: [],
    }),
  );
});
