import AsyncStorage from "@react-native-async-storage/async-storage";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { AppState } from "react-native";
import { createListenerRegistry, type ListenerRegistry } from "./cache/listenerRegistry";
import { isOnlineObservable } from "./connectivity";
import { getFirebase } from "./firebase";
import { createFirestoreSender } from "./outbox/firestoreSender";
import { createOutbox, type Outbox } from "./outbox/outbox";
import { openPersistedStore, type PersistedStore } from "./store";

/** The signed-in account's store, listeners and outbox. */
export type AccountData = PersistedStore & {
  listeners: ListenerRegistry;
  outbox: Outbox;
  stopSync: () => void;
};

let activeData: AccountData | null = null;

export function findAccountData(): AccountData | null {
  return activeData;
}

export function getAccountData(): AccountData {
  if (!activeData) throw new Error("getAccountData was called with no signed-in account");
  return activeData;
}

/** Restarts failed listeners and sends queued writes without waiting for their backoff delays. */
export function retrySync(): void {
  activeData?.listeners.retryFailed();
  activeData?.outbox.flush();
}

/** On phones the SDK gets no network events and would wait up to a minute before it reconnects. */
async function applyConnectivity(): Promise<void> {
  const { firestore } = getFirebase();
  if (!isOnlineObservable.getValue()) return disableNetwork(firestore);
  await enableNetwork(firestore);
  retrySync();
}

export async function openAccountData(userId: string): Promise<void> {
  const persistedStore = await openPersistedStore(userId, AsyncStorage);
  const listeners = createListenerRegistry(persistedStore.store);
  const outbox = createOutbox(persistedStore, createFirestoreSender(userId));
  const stopWatchingConnectivity = isOnlineObservable.subscribe(() => void applyConnectivity());
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    listeners.setIsInForeground(state === "active");
    if (state === "active") retrySync();
    else void persistedStore.persistor.flush();
  });

  function stopSync(): void {
    stopWatchingConnectivity();
    appStateSubscription.remove();
    outbox.stop();
    listeners.closeAll();
  }

  activeData = { ...persistedStore, listeners, outbox, stopSync };
  void applyConnectivity();
}

export function closeAccountData(): void {
  activeData?.stopSync();
  activeData = null;
}

export async function eraseAccountData(): Promise<void> {
  activeData?.outbox.stop();
  await activeData?.erase();
}
