import { configureStore, type Store } from "@reduxjs/toolkit";
import { createTransform, persistReducer, persistStore, type Persistor } from "redux-persist";
import { cacheSlice, type CacheState } from "./cache/cacheSlice";
import { selectPersistedEntries } from "./cache/persistedEntries";
import { listKeysWithPrefix, type KeyValueStorage } from "./keyValueStorage";
import { localSlice, type LocalState } from "./localSlice";
import { outboxSlice, type OutboxState } from "./outbox/outboxSlice";
import { createOutboxStorage } from "./outbox/outboxStorage";

/** Part of every key. A release that changes a stored shape raises it and migrates the older keys. */
const STORAGE_FORMAT_VERSION = 1;
const CACHE_SAVE_INTERVAL_MS = 250;

export type AccountState = { cache: CacheState; outbox: OutboxState; local: LocalState };
export type AccountStore = Store<AccountState>;

export type PersistedStore = {
  store: AccountStore;
  persistor: Persistor;
  isWriteSaved: (writeId: string) => boolean;
  /** Stops saving and removes what the store has saved: one slice or, by default, all of them. */
  erase: (sliceName?: keyof AccountState) => Promise<void>;
};

/** Opens one account's store and resolves once its saved state is loaded. */
export async function openPersistedStore(userId: string, storage: KeyValueStorage): Promise<PersistedStore> {
  const keyPrefix = `treatpouch:v${STORAGE_FORMAT_VERSION}:${userId}:`;
  // With redux-persist's default timeout, a slow read replaces the saved state with the initial state.
  const baseConfig = { keyPrefix, storage, timeout: 0 };
  const outboxStorage = createOutboxStorage(storage);
  const outboxConfig = {
    ...baseConfig,
    key: "outbox",
    storage: outboxStorage,
    serialize: false,
    deserialize: false,
  };
  const cacheConfig = {
    ...baseConfig,
    key: "cache",
    whitelist: ["entries"],
    throttle: CACHE_SAVE_INTERVAL_MS,
    transforms: [createTransform(selectPersistedEntries)],
  };

  const store = configureStore({
    reducer: {
      cache: persistReducer<CacheState>(cacheConfig, cacheSlice.reducer),
      outbox: persistReducer<OutboxState>(outboxConfig, outboxSlice.reducer),
      local: persistReducer<LocalState>({ ...baseConfig, key: "local" }, localSlice.reducer),
    },
    // Both development checks walk the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const loadingPersistor = persistStore(store, null, () => resolve(loadingPersistor));
  });

  async function eraseSavedState(sliceName = ""): Promise<void> {
    persistor.pause();
    await persistor.flush();
    const keys = await listKeysWithPrefix(storage, keyPrefix + sliceName);
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  return { store, persistor, isWriteSaved: outboxStorage.isSaved, erase: eraseSavedState };
}
