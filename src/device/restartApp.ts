import { reloadAppAsync } from "expo";
import { clearInitialURL } from "expo-linking";

/** On iOS this restarts at the start route. On Android the router reads the launch link from the activity again. */
export function restartApp(): void {
  clearInitialURL();
  void reloadAppAsync();
}
