import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { AccountState } from "../store";
import { affectsTarget, applyWrites } from "./applyWrites";
import type { CachedRecord, Target } from "./target";

export type CachedResult = {
  records: CachedRecord[];
  hasSynced: boolean;
  hasFailed: boolean;
  staleSince: number | null;
};

const NO_RECORDS: CachedRecord[] = [];

/** Selects a target's cached records with the unsent writes applied on top. */
export function createQuerySelector(key: string, target: Target): (state: AccountState) => CachedResult {
  const selectUnsentWrites = createSelector(
    [(state: AccountState) => state.outbox.writes],
    (writes) => writes.filter((write) => !write.isRefused && affectsTarget(write, target)),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  const selectRecords = createSelector(
    [(state: AccountState) => state.cache.entries[key]?.records ?? NO_RECORDS, selectUnsentWrites],
    (records, writes) => applyWrites(records, target, writes),
  );
  return createSelector(
    [
      selectRecords,
      ({ cache }: AccountState) => typeof cache.entries[key]?.syncedAt === "number",
      ({ cache }: AccountState) => cache.connections[key] === "failed",
      ({ cache }: AccountState) =>
        cache.connections[key] === "live" ? null : (cache.entries[key]?.syncedAt ?? null),
    ],
    (records, hasSynced, hasFailed, staleSince) => ({ records, hasSynced, hasFailed, staleSince }),
  );
}
