import { SplashScreen } from "expo-router";
import { useEffect } from "react";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen visible until `isReady` is true. */
export function useHideSplashScreen(isReady: boolean): void {
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
}
