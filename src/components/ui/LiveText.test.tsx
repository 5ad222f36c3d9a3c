import { render, renderAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { ErrorBanner } from "./Banner";
import { FieldError } from "./FieldFrame";
import { LiveText } from "./LiveText";
import { IsScreenFocusedContext } from "./ShellContext";

const announceSpy = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

beforeEach(() => announceSpy.mockClear());

test.each([ErrorBanner, FieldError])("%p announces its message when it appears", async (ErrorComponent) => {
  await renderAsync(<ErrorComponent message="Wrong password." />);
  expect(announceSpy.mock.calls).toEqual([["Wrong password."]]);
});

test("a value is announced only when it changes", () => {
  render(<LiveText>Once a day</LiveText>);
  screen.rerender(<LiveText>Twice a day</LiveText>);
  expect(announceSpy.mock.calls).toEqual([["Twice a day"]]);
});

test("a screen in the background announces nothing", () => {
  render(
    <IsScreenFocusedContext value={false}>
      <FieldError message="Wrong password." />
    </IsScreenFocusedContext>,
  );
  expect(announceSpy).not.toHaveBeenCalled();
});
