import { act, fireEvent, screen } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";
import type { BadgeCode } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

function storeBadgeCodes(dog: Dog, badgeCodes: BadgeCode[]) {
  return fakeBackend.sendWrite({
    id: "badges",
    operation: "update",
    path: collections.summaries.path,
    documentId: dog.id,
    fields: { badgeCodes },
    description: "",
  });
}

test("a skill opens its history", async () => {
  const { dog } = signInWithDog();
  const history = [{ level: 2, comment: "Steady in the kitchen.", setAt: Date.now() }];
  fakeBackend.addRecord(collections.skillLevels(dog.id), {
    id: "sit",
    title: "Sit",
    level: 2,
    history,
    updatedAt: 0,
  });
  await renderApp(routes.progress);

  fireEvent.press(await screen.findByRole("button", { name: "Sit, level 2 of 5, On cue at home" }));

  expect(await screen.findByText("Steady in the kitchen.")).toBeOnTheScreen();
});

test("a badge that the dog had before this device saw it is not celebrated", async () => {
  await storeBadgeCodes(signInWithDog().dog, ["firstLog"]);
  await renderApp(routes.progress);

  expect(await screen.findByRole("button", { name: "First log badge, earned" })).toBeOnTheScreen();
  expect(screen.queryByText("New badge")).toBeNull();
});

test("a new badge is celebrated once, for a few seconds", async () => {
  const { dog } = signInWithDog();
  await renderApp(routes.progress);
  await screen.findByRole("button", { name: "First log badge, still to come" });

  await act(() => storeBadgeCodes(dog, ["firstLog"]));
  expect(await screen.findByText("New badge")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(screen.queryByText("New badge")).toBeNull();
});
