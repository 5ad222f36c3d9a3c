import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import type { Write } from "../outbox/write";
import { affectsTarget, applyWrites } from "./applyWrites";
import type { CachedRecord, Target } from "./target";

export type CacheEntry = {
  target: Target;
  records: CachedRecord[];
  /** When `records` were last known to match the server; null before the first server snapshot. */
  syncedAt: number | null;
  usedAt: number;
  keepOffline: boolean;
};

export type Connection = "connecting" | "live" | "failed";

export type CacheState = {
  entries: Record<string, CacheEntry>;
  /** The state of each open listener, by cache key. Not persisted. */
  connections: Record<string, Connection>;
};

type KeyedAction<Payload = unknown> = PayloadAction<{ key: string } & Payload>;

const initialState: CacheState = { entries: {}, connections: {} };

export const cacheSlice = createSlice({
  name: "cache",
  initialState,
  reducers: {
    openEntry(state, { payload }: KeyedAction<{ target: Target; keepOffline: boolean; nowMs: number }>) {
      const { key, target, keepOffline, nowMs } = payload;
      const entry = (state.entries[key] ??= {
        target,
        records: [],
        syncedAt: null,
        usedAt: nowMs,
        keepOffline,
      });
      entry.target = target;
      entry.usedAt = nowMs;
      entry.keepOffline ||= keepOffline;
    },
    receiveRecords(state, { payload }: KeyedAction<{ records: CachedRecord[]; nowMs: number }>) {
      const { key, records, nowMs } = payload;
      const entry = state.entries[key];
      // Immer walks every new object unless its container is already frozen.
      if (entry) Object.assign(entry, { records: Object.freeze(records), syncedAt: nowMs, usedAt: nowMs });
      state.connections[key] = "live";
    },
    interruptConnection(
      state,
      { payload }: KeyedAction<{ connection: Exclude<Connection, "live">; lastSyncMs: number }>,
    ) {
      const entry = state.entries[payload.key];
      if (entry && state.connections[payload.key] === "live")
        entry.syncedAt = Math.max(entry.syncedAt ?? 0, payload.lastSyncMs);
      state.connections[payload.key] = payload.connection;
    },
    clearEntry(state, { payload }: KeyedAction) {
      const entry = state.entries[payload.key];
      if (entry) Object.assign(entry, { records: [], syncedAt: null });
    },
    closeEntry(state, { payload }: KeyedAction) {
      delete state.connections[payload.key];
      if (!state.entries[payload.key]?.keepOffline) delete state.entries[payload.key];
    },
    applyAcceptedWrite(state, { payload: write }: PayloadAction<Write>) {
      for (const [key, entry] of Object.entries(current(state).entries)) {
        if (!affectsTarget(write, entry.target)) continue;
        state.entries[key] = { ...entry, records: applyWrites(entry.records, entry.target, [write]) };
      }
    },
  },
});
