import { reloadAppAsync } from "expo";
import { clearInitialURL } from "expo-linking";

/** Restarts at the start route, not at the link that launched the app. */
export function restartApp(): void {
  clearInitialURL();
  void reloadAppAsync();
}
