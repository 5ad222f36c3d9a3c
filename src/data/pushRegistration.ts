import { getBackoffDelayMs } from "@/domain/backoff";
import type { PushGateway, PushHandlers } from "./services";

/** Registers `userId`, retrying with backoff, as after an offline start. Returns the function that unregisters. */
export function registerForPush(gateway: PushGateway, userId: string, handlers: PushHandlers): () => void {
  let isStopped = false;
  let unregister: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptRegistration(attemptNumber: number): Promise<void> {
    try {
      unregister = await gateway.register(userId, handlers);
      if (isStopped) unregister();
    } catch {
      if (isStopped) return;
      retryTimer = setTimeout(
        () => void attemptRegistration(attemptNumber + 1),
        getBackoffDelayMs(attemptNumber),
      );
    }
  }

  void attemptRegistration(1);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unregister?.();
  };
}
