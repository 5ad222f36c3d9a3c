import { useCallback, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { showErrorToast } from "../forms/useAction";

const SAVE_INTERVAL_MS = 1_500;

export type Autosave<Value> = { value: Value; setValue: (value: Value) => void; flush: () => void };

/**
 * An editable copy of `stored`. Changes are saved at most once per interval, and at once when the component
 * unmounts or the app leaves the foreground. Another device's save replaces a copy that has no unsaved change.
 */
export function useAutosave<Value>(
  stored: { value: Value; updatedAt: number | undefined },
  save: (value: Value, updatedAt: number) => Promise<void>,
): Autosave<Value> {
  const [editedValue, setEditedValue] = useState<Value | null>(null);
  const pendingSaveRef = useRef<(() => Promise<void>) | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const ownSaveTimesRef = useRef(new Set<number>());

  useEffect(() => {
    const isOtherSave = stored.updatedAt !== undefined && !ownSaveTimesRef.current.has(stored.updatedAt);
    if (isOtherSave && !pendingSaveRef.current) setEditedValue(null);
  }, [stored.updatedAt]);

  const flush = useCallback(() => {
    clearTimeout(timerRef.current);
    pendingSaveRef.current?.().catch(showErrorToast);
    pendingSaveRef.current = null;
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", flush);
    return () => {
      subscription.remove();
      flush();
    };
  }, [flush]);

  function setValue(value: Value): void {
    setEditedValue(value);
    if (!pendingSaveRef.current) timerRef.current = setTimeout(flush, SAVE_INTERVAL_MS);
    pendingSaveRef.current = () => {
      const updatedAt = Date.now();
      ownSaveTimesRef.current.add(updatedAt);
      return save(value, updatedAt);
    };
  }

  return { value: editedValue ?? stored.value, setValue, flush };
}
