import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { AppError } from "@/domain/errors";
import { createObservable } from "@/domain/observable";

export const isOnlineObservable = createObservable(true);

function applyNetworkState(state: NetworkState): void {
  isOnlineObservable.setValue(state.isConnected !== false);
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(applyNetworkState);
}

/** Returns the function that stops watching. */
export function watchConnectivity(): () => void {
  refreshNetworkState();
  // A suspended app misses network events, so the state is read again on each return to the foreground.
  const subscriptions = [
    addNetworkStateListener(applyNetworkState),
    AppState.addEventListener("change", refreshNetworkState),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function assertOnline(): void {
  if (!isOnlineObservable.getValue()) throw new AppError("offline");
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(isOnlineObservable.subscribe, isOnlineObservable.getValue);
}
