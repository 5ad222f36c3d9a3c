import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";
import { showErrorToast, useAction } from "../forms/useAction";

type Stoppable = { stop: () => Promise<void> };

export type AudioActivity = { isActive: boolean; error: string | null; start: () => void; stop: () => void };

/**
 * Runs a recording or a playback, and stops it when the screen loses focus or the app goes to the background.
 * `open` resolves to null when it could not start.
 */
export function useAudioActivity(open: (stop: () => void) => Promise<Stoppable | null>): AudioActivity {
  const [isActive, setIsActive] = useState(false);
  const activityRef = useRef<Stoppable | null>(null);
  const isFocusedRef = useRef(true);

  const stop = useCallback(() => {
    const activity = activityRef.current;
    activityRef.current = null;
    void activity
      ?.stop()
      .catch(showErrorToast)
      .finally(() => setIsActive(false));
  }, []);

  const starting = useAction(async () => {
    activityRef.current = await open(stop);
    setIsActive(activityRef.current !== null);
    // The user may have left while the permission prompt was open.
    if (!isFocusedRef.current) stop();
  });

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "background") stop();
      });
      return () => {
        isFocusedRef.current = false;
        subscription.remove();
        stop();
      };
    }, [stop]),
  );

  return { isActive, error: starting.error, start: starting.run, stop };
}
