import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { Sheet } from "./Sheet";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("./Icon", () => ({ Icon: () => null }));

function renderNestedSheets() {
  const handlers = { closeOuter: jest.fn(), closeInner: jest.fn() };
  render(
    <Sheet title="Outer" onClose={handlers.closeOuter}>
      <Sheet title="Inner" onClose={handlers.closeInner} />
    </Sheet>,
  );
  return handlers;
}

test("nested sheets share one native modal", () => {
  renderNestedSheets();
  expect(screen.getByText("Inner")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("the back button closes only the top sheet", () => {
  const { closeOuter, closeInner } = renderNestedSheets();
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect([closeOuter.mock.calls.length, closeInner.mock.calls.length]).toEqual([0, 1]);
});
