import { shallowEqual, useSelector } from "react-redux";
import { getAccountData } from "./accountData";
import type { QueuedWrite } from "./outbox/write";
import type { AccountState } from "./store";

export function useHasFailedListener(): boolean {
  return useSelector((state: AccountState) => Object.values(state.cache.connections).includes("failed"));
}

/** Counts the writes that wait to be sent. */
export function useUnsentCount(): number {
  return useSelector((state: AccountState) => state.outbox.writes.filter((write) => !write.isRefused).length);
}

export function useIsUnsent(documentId: string): boolean {
  return useSelector((state: AccountState) =>
    state.outbox.writes.some((write) => write.documentId === documentId),
  );
}

export function useRefusedWrites(): QueuedWrite[] {
  return useSelector(
    (state: AccountState) => state.outbox.writes.filter((write) => write.isRefused),
    shallowEqual,
  );
}

export function retryRefusedWrite(writeId: string): void {
  getAccountData().outbox.retryRefused(writeId);
}

export function discardRefusedWrite(writeId: string): void {
  getAccountData().outbox.discardRefused(writeId);
}
