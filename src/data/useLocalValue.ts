import { useCallback } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { localSlice } from "./localSlice";
import type { AccountState } from "./store";

/** JSON state that is shared between screens, survives a restart and is erased on sign-out. */
export function useLocalValue<Value>(name: string): [Value | undefined, (value: Value | undefined) => void] {
  const dispatch = useDispatch();
  const value = useSelector((state: AccountState) => state.local.values[name] as Value | undefined);
  const setValue = useCallback(
    (nextValue: Value | undefined) => {
      dispatch(localSlice.actions.setValue({ name, value: nextValue }));
    },
    [dispatch, name],
  );
  return [value, setValue];
}

/** The ids of the values that are stored under the name `namePrefix` + id. */
export function useLocalValueIds(namePrefix: string): string[] {
  return useSelector(
    ({ local }: AccountState) =>
      Object.keys(local.values)
        .filter((name) => name.startsWith(namePrefix) && local.values[name] !== undefined)
        .map((name) => name.slice(namePrefix.length)),
    shallowEqual,
  );
}
