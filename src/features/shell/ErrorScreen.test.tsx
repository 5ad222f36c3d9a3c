import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../../test/unit/renderApp";

const mockRenderBrandMark = jest.fn();
jest.mock("@/components/BrandMark", () => ({ BrandMark: () => mockRenderBrandMark() }));

test("a render error shows the error screen, and Try again recovers", async () => {
  jest.spyOn(console, "error").mockImplementation();
  mockRenderBrandMark.mockImplementation(() => {
    throw new Error("Simulated render failure");
  });
  await renderApp("/welcome");
  expect(await screen.findByText("Something went wrong")).toBeVisible();

  mockRenderBrandMark.mockImplementation(() => null);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("button", { name: "I have a dog" })).toBeVisible();
});
