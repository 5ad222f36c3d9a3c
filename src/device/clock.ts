import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getLocalDate, MINUTE_MS, type LocalDate } from "@/domain/dates";

/** Calls `listener` at each new minute and on return to the foreground, since timers pause in the background. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const appStateSubscription = AppState.addEventListener("change", listener);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute. The component renders again every minute. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);
}

/** The current date in `timezone`. The component renders again at that zone's midnight. */
export function useToday(timezone: string): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(Date.now(), timezone));
}
