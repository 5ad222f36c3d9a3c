import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { registerForPush } from "./pushRegistration";

const handlers = { onReceive: vi.fn(), onOpen: vi.fn() };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("retries a failed registration until it succeeds", async () => {
  const register = vi.fn().mockRejectedValueOnce(new Error("offline")).mockResolvedValue(vi.fn());

  registerForPush({ register }, "sam", handlers);
  await vi.runAllTimersAsync();

  expect(register).toHaveBeenCalledTimes(2);
});

test("stops retrying after sign-out", async () => {
  const register = vi.fn().mockRejectedValue(new Error("offline"));
  const stopRegistration = registerForPush({ register }, "sam", handlers);
  await vi.advanceTimersByTimeAsync(0);

  stopRegistration();
  await vi.runAllTimersAsync();

  expect(register).toHaveBeenCalledOnce();
});

test("unregisters a registration that completes after sign-out", async () => {
  const unregister = vi.fn();
  const stopRegistration = registerForPush({ register: async () => unregister }, "sam", handlers);

  stopRegistration();
  await vi.runAllTimersAsync();

  expect(unregister).toHaveBeenCalledOnce();
});
