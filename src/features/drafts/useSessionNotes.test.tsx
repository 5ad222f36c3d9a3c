import { act, renderHook } from "@testing-library/react-native";
import { useDocument } from "@/data/useQuery";
import { saveRecord } from "@/data/writes";
import { useSessionNotes } from "./useSessionNotes";

jest.mock("@/data/useQuery", () => ({ useDocument: jest.fn() }));
jest.mock("@/data/writes", () => ({ saveRecord: jest.fn() }));
jest.mock("@/data/useLocalValue", () => ({ useLocalValue: () => jest.requireActual("react").useState() }));
jest.mock("../account/CurrentUserContext", () => ({ useCurrentUser: () => ({ userId: "dana" }) }));

test("text typed before another device's notes have loaded is appended to them", async () => {
  jest.mocked(useDocument).mockReturnValue({ data: null, status: "failed", staleSince: null });
  const { result, rerender } = renderHook(() => useSessionNotes("session1"));
  act(() => result.current.setValue("Typed offline."));
  act(() => result.current.flush());

  jest.mocked(useDocument).mockReturnValue({
    data: { id: "session1", text: "From the tablet." },
    status: "ready",
    staleSince: null,
  });
  await act(async () => rerender({}));

  expect(jest.mocked(saveRecord).mock.calls.map(([, record]) => record.text)).toEqual([
    "From the tablet.\n\nTyped offline.",
  ]);
});
