import { useEffect, useEffectEvent, useState } from "react";
import { useIsOnline } from "@/data/connectivity";
import { getUserMessage } from "@/domain/errors";

export type RequestState<Data> = {
  /** Null while loading and after a failure. */
  data: Data | null;
  error: string | null;
  retry: () => void;
};

type Settled<Data> = { key: string; attempt: number; data: Data | null; error: string | null };

/** Runs `load` on mount, when `key` changes and, after a failure, when connectivity changes. */
export function useRequest<Data>(key: string, load: () => Promise<Data>): RequestState<Data> {
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<Settled<Data> | null>(null);
  const current = settled?.key === key && settled.attempt === attempt ? settled : null;
  const startLoading = useEffectEvent(() => (current?.error === null ? null : load()));

  useEffect(() => {
    let isCurrent = true;
    startLoading()?.then(
      (data) => isCurrent && setSettled({ key, attempt, data, error: null }),
      (error: unknown) => isCurrent && setSettled({ key, attempt, data: null, error: getUserMessage(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, attempt, isOnline]);

  return { data: current?.data ?? null, error: current?.error ?? null, retry: () => setAttempt(attempt + 1) };
}
