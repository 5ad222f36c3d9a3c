import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { buildElement } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { pressButton } from "../../../test/unit/pressButton";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

jest.mock("@/device/pickDocument", () => ({
  pickDocument: async () => ({ name: "mat.txt", byteCount: 3, readBase64: async () => "U2l0" }),
}));

test("a new activity is saved with its pasted steps and without blank ones", async () => {
  signInWithDog("trainer");
  await renderApp(routes.methodology);
  await pressButton("New activity");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Sit");
  fireEvent.changeText(screen.getByLabelText("Step 1"), "1. Lure.\n2. Feed.");
  await pressButton("Add a step");
  await pressButton("Save");

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([{ fields: { title: "Sit", steps: ["Lure.", "Feed."] } }]),
  );
});

test("removing an incoming link changes the element that stores it", async () => {
  const elements = collections.elements(signInWithDog("trainer").userId);
  fakeBackend.addRecord(elements, buildElement({ id: "skill", type: "skill" }));
  fakeBackend.addRecord(
    elements,
    buildElement({ id: "game", links: [{ relation: "trains", targetId: "skill" }] }),
  );
  await renderApp(routes.element("skill"));
  await pressButton(/^Remove link: Trained by/);

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([{ documentId: "game", fields: { links: [] } }]),
  );
});

test("a picked handout is sent after the assistant is allowed", async () => {
  signInWithDog("trainer");
  fakeBackend.callServer.mockResolvedValue({ hasAssistant: true, importId: "import1" });
  await renderApp(routes.importHandout);
  await pressButton("Choose a file");
  await pressButton("Allow the assistant");

  const expectedInput = { fileName: "mat.txt", contentBase64: "U2l0", usesAssistant: true };
  await waitFor(() => expect(fakeBackend.callServer).toHaveBeenCalledWith("parseImport", expectedInput));
});

test("nothing is sent when the assistant is declined", async () => {
  signInWithDog("trainer");
  await renderApp(routes.importHandout);
  await pressButton("Choose a file");
  await pressButton("Not now");

  await waitFor(() => expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled());
  expect(fakeBackend.callServer).not.toHaveBeenCalledWith("parseImport", expect.anything());
});
